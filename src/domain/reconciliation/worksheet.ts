import type { IsoDate } from '../dates';
import { sumAmounts } from '../money';

export interface Statement {
  accountId: string;
  statementDate: IsoDate;
  /** Signed as a stored balance: negative if money is owed. */
  statementBalanceMinor: number;
}

/** An uncleared or cleared row, as one statement sees it. */
export interface WorksheetEntry {
  id: string;
  signedAmountMinor: number;
  isChecked: boolean;
  /** The row is dated after the statement. */
  isLater: boolean;
  /** An import added or matched the row. */
  isImported: boolean;
}

export interface Worksheet<Row extends WorksheetEntry = WorksheetEntry> {
  statement: Statement;
  /** The opening balance plus the reconciled rows. */
  reconciledBalanceMinor: number;
  /** In ascending (date, sequence) order. */
  rows: Row[];
}

export function sumCheckedRows(rows: readonly WorksheetEntry[]): number {
  return sumAmounts(rows.filter((row) => row.isChecked).map((row) => row.signedAmountMinor));
}

export function getClearedTotalMinor(worksheet: Worksheet): number {
  return worksheet.reconciledBalanceMinor + sumCheckedRows(worksheet.rows);
}

/** Returns the signed amount that must be added to the cleared total to reach the statement balance. */
export function getDifferenceMinor(worksheet: Worksheet): number {
  return worksheet.statement.statementBalanceMinor - getClearedTotalMinor(worksheet);
}
