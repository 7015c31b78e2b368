import type { AccountType } from '../domain/account';
import type { IsoDate } from '../domain/dates';
import type { TransactionKind, TransactionStatus } from '../domain/transaction';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;

export interface StatementSplit {
  categoryPath: string | null;
  /** Signed like the row: money out is negative. */
  amountMinor: number;
  memo: string | null;
}

/** One transaction of a file. Its values are within the limits of a register row. */
export interface StatementRow {
  date: IsoDate;
  /** Money out is negative. Zero only for a void row. */
  amountMinor: number;
  /** The running balance as the file prints it, or null. */
  balanceMinor: number | null;
  payeeName: string;
  memo: string | null;
  checkNumber: string | null;
  /** The FITID of an OFX row. Banks reuse these, so it is not unique. */
  bankId: string | null;
  status: TransactionStatus;
  /** Null if the file does not state it. */
  kind: TransactionKind | null;
  /** `Parent` or `Parent:Child`. */
  categoryPath: string | null;
  /** The other account of a transfer, as the file names it. */
  transferAccountName: string | null;
  /** Empty, or at least two parts that sum to amountMinor. */
  splits: readonly StatementSplit[];
}

export interface ClosingBalance {
  statementDate: IsoDate;
  /** Negative if money is owed. */
  statementBalanceMinor: number;
}

export interface StatementAccount {
  name: string | null;
  type: AccountType | null;
  rows: StatementRow[];
  openingBalanceMinor: number | null;
  closingBalance: ClosingBalance | null;
}

export type SkipReason =
  | 'summary'
  | 'pending'
  | 'declined'
  | 'investment'
  | 'other_currency'
  | 'misaligned_cells'
  | 'missing_date'
  | 'invalid_date'
  | 'missing_amount'
  | 'invalid_amount'
  | 'zero_amount'
  | 'amount_too_large';

export interface SkippedLine {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
  reason: SkipReason;
}

export interface Statement {
  /** A register is another app's records or our own export: its payees and categories are the user's own. */
  origin: 'bank' | 'register';
  accounts: StatementAccount[];
  skippedLines: SkippedLine[];
}
