import { isDateText } from '../values/parseDate';
import { sampleEvenly } from '../values/sampleEvenly';
import type { CsvTable } from './parseCsvTable';
import { toKeywords } from './vocabulary';

export interface ColumnSample {
  index: number;
  /** Empty if the file has no header. */
  name: string;
  keywords: string;
  /** One per sampled line. */
  cells: string[];
  /** The cells that are not blank. */
  values: string[];
}

const MAX_LINE_COUNT = 200;
const MAX_COLUMN_COUNT = 100;

/** Some banks fill an unused cell with a dash. */
export function isBlankCell(cell: string): boolean {
  return /^[-–—\s\p{Sc}]*$/u.test(cell);
}

/** Returns whether more than half of the values of column satisfy isMatch. */
export function hasMostly(column: ColumnSample, isMatch: (value: string) => boolean): boolean {
  return column.values.filter(isMatch).length * 2 > column.values.length;
}

/** Returns the columns of a sample of the lines that have a date or, if none has, of all lines. */
export function sampleColumns({ header, lines }: CsvTable): ColumnSample[] {
  // The first lines are consecutive, so that a running balance shows in them.
  const firstLines = lines.slice(0, MAX_LINE_COUNT / 2);
  const sampledLines = [...firstLines, ...sampleEvenly(lines.slice(firstLines.length), MAX_LINE_COUNT / 2)];
  const datedLines = sampledLines.filter((line) => line.cells.some(isDateText));
  const rows = (datedLines.length > 0 ? datedLines : sampledLines).map((line) => line.cells);
  const columnCount = Math.max(header?.cells.length ?? 0, ...rows.map((row) => row.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const name = header?.cells[index] ?? '';
    const cells = rows.map((row) => row[index] ?? '');
    return { index, name, keywords: toKeywords(name), cells, values: cells.filter((cell) => !isBlankCell(cell)) };
  });
}
