import type { ColumnIndexes, ColumnRole } from '../csvMapping';
import type { RowText } from '../readResult';
import type { CsvLine } from './parseCsvTable';
import { isBlankCell } from './sampleColumns';

/** A line whose cells have roles. */
export interface CsvRecord extends RowText {
  line: CsvLine;
  /** The column that amountText is from. */
  amountRole: 'amount' | 'debit' | 'credit';
  /** Returns an empty string if the file has no column for role. */
  getCell: (role: ColumnRole) => string;
}

/** Prefers a non-zero number, then any other text, so that an unreadable amount is reported and not read as zero. */
function rankAmountCell(cell: string): number {
  if (isBlankCell(cell)) return 0;
  if (/[1-9]/.test(cell)) return 3;
  return cell.includes('0') ? 1 : 2;
}

export function toCsvRecord(line: CsvLine, columns: ColumnIndexes): CsvRecord {
  function getCell(role: ColumnRole): string {
    const index = columns[role];
    return index === undefined ? '' : (line.cells[index] ?? '');
  }
  const pairRole = rankAmountCell(getCell('credit')) > rankAmountCell(getCell('debit')) ? 'credit' : 'debit';
  const amountRole = columns.amount === undefined ? pairRole : 'amount';
  return {
    line,
    amountRole,
    getCell,
    dateText: getCell('date') || getCell('postingDate'),
    amountText: getCell(amountRole),
    payeeName: getCell('payee') || getCell('memo'),
  };
}
