import type { Currency } from '../domain/currency';
import type { IsoDate } from '../domain/dates';
import type { CsvLayout, CsvMapping, ReadAnswers } from './csvMapping';
import type { ReportProgress } from './progress';
import type { SkippedLine, Statement } from './statement';
import type { DecimalMark } from './values/parseAmount';
import type { DateOrder } from './values/parseDate';

export interface ReadOptions {
  currency: Currency;
  answers?: ReadAnswers;
  /** The first one that has the signature of a CSV file supplies what answers omits. */
  savedMappings?: readonly CsvMapping[];
  reportProgress?: ReportProgress;
}

/** A row as the file writes it. */
export interface RowText {
  dateText: string;
  amountText: string;
  payeeName: string;
}

/** The choices of a question give each reading of its first sample row. */
export type Question =
  | { kind: 'dateOrder'; sampleRows: RowText[]; choices: { dateOrder: DateOrder; date: IsoDate | null }[] }
  | { kind: 'decimalMark'; sampleRows: RowText[]; choices: { decimalMark: DecimalMark; amountMinor: number | null }[] }
  | { kind: 'sign'; sampleRows: RowText[]; areSamplesPositive: boolean }
  | { kind: 'columns' };

export const SAMPLE_ROW_COUNT = 3;

export type Refusal =
  | { kind: 'empty' | 'not_text' | 'too_large' | 'too_many_rows' | 'truncated' | 'investment' }
  | { kind: 'no_statement'; bankMessage: string | null }
  | { kind: 'missing_column'; role: 'date' | 'amount' }
  | { kind: 'unclosed_quote'; lineNumber: number }
  | { kind: 'other_currency'; fileCurrency: string; ledgerCurrency: string }
  | { kind: 'no_rows'; firstSkippedLine: SkippedLine | null };

export type ReadResult = (
  | { outcome: 'import'; statement: Statement }
  | { outcome: 'ask'; question: Question }
  | { outcome: 'refuse'; refusal: Refusal }
) & {
  /** Present once the columns of a CSV file are known, so that the user can correct them. */
  csvLayout?: CsvLayout;
};

export function refuseFile(refusal: Refusal): ReadResult {
  return { outcome: 'refuse', refusal };
}

export function askQuestion(question: Question): ReadResult {
  return { outcome: 'ask', question };
}
