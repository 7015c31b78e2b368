import type { IsoDate } from '../../domain/dates';
import type { SkipReason } from '../statement';
import { parseRowText } from '../values/buildStatementRow';
import { isOtherCurrency } from '../values/currencyLabels';
import { splitAmountText } from '../values/parseAmount';
import type { Notation } from '../values/resolveNotation';
import type { CsvRecord } from './csvRecords';
import { getHeaderCurrency } from './detectColumns';
import type { BalanceStep } from './runningBalance';
import {
  CLOSING_BALANCE_PATTERN,
  DECLINED_PATTERN,
  OPENING_BALANCE_PATTERN,
  PENDING_PATTERN,
  toKeywords,
  TOTAL_PATTERN,
  TRUE_PATTERN,
} from './vocabulary';

/** The numbers of a record. amountMinor has the sign as written until resolveSigns returns it. */
export interface CsvEntry extends BalanceStep {
  record: CsvRecord;
  date: IsoDate;
  feeMinor: number;
  payeeKeywords: string;
}

export interface EntryOptions {
  notation: Notation;
  currencyCode: string;
  /** The header as a record, or null if the file has none. */
  header: CsvRecord | null;
  /** The usual number of cells in a line. */
  cellCount: number;
  /** In our own export, a void line and a payee such as `Opening balance` are transactions. */
  isOwnExport: boolean;
}

/** Returns the upper-case code or symbol that the file gives for the amount of record, or an empty string. */
export function getRecordCurrency(record: CsvRecord, header: CsvRecord | null): string {
  return (
    getHeaderCurrency(header?.getCell(record.amountRole) ?? '') ||
    record.getCell('currency').toUpperCase() ||
    (splitAmountText(record.amountText)?.currencyLabel ?? '')
  );
}

/** An unquoted separator adds a cell and a stray quote removes one. Either can move a number to another column. */
function isMisaligned({ line }: CsvRecord, { header, cellCount }: EntryOptions): boolean {
  if (line.hasQuoteError && line.cells.length < cellCount) return true;
  return header !== null && line.cells.length > Math.max(cellCount, header.line.cells.length);
}

function findStatusFault({ getCell }: CsvRecord): SkipReason | null {
  const status = toKeywords(getCell('status'));
  if (PENDING_PATTERN.test(status) || TRUE_PATTERN.test(toKeywords(getCell('pending')))) return 'pending';
  return DECLINED_PATTERN.test(status) ? 'declined' : null;
}

function isSummary(keywords: string): boolean {
  return [OPENING_BALANCE_PATTERN, CLOSING_BALANCE_PATTERN, TOTAL_PATTERN].some((pattern) => pattern.test(keywords));
}

export function parseCsvEntry(record: CsvRecord, options: EntryOptions): CsvEntry | SkipReason {
  const { notation } = options;
  if (isMisaligned(record, options)) return 'misaligned_cells';
  const statusFault = options.isOwnExport ? null : findStatusFault(record);
  if (statusFault !== null) return statusFault;
  const payeeKeywords = toKeywords(record.payeeName);
  // A dated row that reads only `Total` is a purchase from the fuel company of that name.
  if (isSummary(payeeKeywords) && payeeKeywords !== 'total' && !options.isOwnExport) return 'summary';

  const values = parseRowText(record, notation);
  if (typeof values === 'string') {
    if (PENDING_PATTERN.test(toKeywords(record.dateText))) return 'pending';
    return record.line.cells.map(toKeywords).some(isSummary) ? 'summary' : values;
  }
  if (isOtherCurrency(getRecordCurrency(record, options.header), options.currencyCode)) return 'other_currency';

  // A line that fills both columns of the pair has the debit as its amount, less the credit.
  const creditMinor = record.amountRole === 'debit' ? (notation.parseAmount(record.getCell('credit')) ?? 0) : 0;
  const balanceText = record.getCell('balance');
  const balanceMinor = notation.parseAmount(balanceText);
  const isOverdrawn = balanceMinor !== null && splitAmountText(balanceText)?.markedDirection === 'outflow';
  return {
    record,
    payeeKeywords,
    date: values.date,
    amountMinor: values.amountMinor - Math.sign(values.amountMinor) * Math.abs(creditMinor),
    feeMinor: Math.abs(notation.parseAmount(record.getCell('fee')) ?? 0),
    balanceMinor: isOverdrawn ? -Math.abs(balanceMinor) : balanceMinor,
  };
}
