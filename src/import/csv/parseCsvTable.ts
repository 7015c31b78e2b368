import Papa from 'papaparse';
import type { ColumnRole } from '../csvMapping';
import type { Refusal } from '../readResult';
import { isAmountText } from '../values/parseAmount';
import { isDateText } from '../values/parseDate';
import { HEADER_PATTERNS, toKeywords } from './vocabulary';

export interface CsvLine {
  lineNumber: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
  hasQuoteError: boolean;
}

export interface CsvTable {
  header: CsvLine | null;
  /** The lines below the header. Those above it are a title or an account summary. */
  lines: CsvLine[];
}

/** papaparse recognizes a quote only directly after the delimiter, so a space there must be part of the delimiter. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_LINE_COUNT = 60;
const SAMPLE_LENGTH = 65_536;

/** Unwraps `="0123"`, which keeps a spreadsheet from reading text as a number. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

function hasDateAndAmount(cells: string[]): boolean {
  const dateIndex = cells.findIndex(isDateText);
  return dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && isAmountText(cell));
}

function namesDateAndAmount(cells: string[]): boolean {
  const names = cells.map(toKeywords);
  const findColumn = (role: ColumnRole): number =>
    names.findIndex((name) => HEADER_PATTERNS[role].some((pattern) => pattern.test(name)));
  const dateIndex = findColumn('date');
  const amountIndexes = [findColumn('amount'), findColumn('debit'), findColumn('credit')];
  return dateIndex !== -1 && amountIndexes.some((index) => index !== -1 && index !== dateIndex);
}

function hasOnlyNames(cells: string[]): boolean {
  return !cells.some((cell) => isDateText(cell) || isAmountText(cell));
}

/** Returns the delimiter that yields the most lines that look like a transaction or a header. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_LINE_COUNT,
    });
    return data
      .filter((cells) => !cells.some((cell) => cell.startsWith(' "')))
      .filter((cells) => hasDateAndAmount(cells.map(cleanCell)) || namesDateAndAmount(cells)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function countValues(line: CsvLine): number {
  return line.cells.filter((cell) => cell !== '').length;
}

/** The header names a date and an amount or, in an unknown language, is a full line of text above the data. */
function findHeaderIndex(lines: CsvLine[]): number {
  const namedIndex = lines.findIndex(({ cells }) => namesDateAndAmount(cells) && hasOnlyNames(cells));
  const dataIndex = lines.findIndex(({ cells }, index) => index > namedIndex && hasDateAndAmount(cells));
  const dataLine = lines[dataIndex];
  if (namedIndex !== -1 || dataLine === undefined) return namedIndex;
  return lines
    .slice(0, dataIndex)
    .findLastIndex((line) => hasOnlyNames(line.cells) && countValues(line) >= countValues(dataLine) - 1);
}

/** Splits text, whose lines end in `\n`, into cells and finds its header. */
export function parseCsvTable(text: string): CsvTable | Refusal {
  // Without newline, papaparse guesses it in quadratic time on Hermes.
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: detectDelimiter(text), newline: '\n' });
  const errorCodesByRow = new Map(errors.map((error) => [error.row, error.code]));
  const lines: CsvLine[] = [];
  let lineNumber = 1;
  for (const [rowIndex, cells] of data.entries()) {
    const content = cells.join('');
    const lineCount = content.split('\n').length;
    const errorCode = errorCodesByRow.get(rowIndex);
    const hasQuoteError = errorCode !== undefined;
    // A stray quote that spans lines has swallowed the transactions on them.
    if (errorCode === 'MissingQuotes' || (hasQuoteError && lineCount > 1)) {
      return { kind: 'unclosed_quote', lineNumber };
    }
    if (content.trim() !== '' && !/^sep=.?$/i.test(content)) {
      lines.push({ lineNumber, cells: cells.map(cleanCell), hasQuoteError });
    }
    lineNumber += lineCount;
  }
  const headerIndex = findHeaderIndex(lines.slice(0, SAMPLE_LINE_COUNT));
  return { header: lines[headerIndex] ?? null, lines: lines.slice(headerIndex + 1) };
}
