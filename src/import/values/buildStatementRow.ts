import type { IsoDate } from '../../domain/dates';
import { getMaxAmountMinor } from '../../domain/money';
import { normalizeMemo, normalizeName, truncateText } from '../../domain/text';
import { CHECK_NUMBER_PATTERN, MAX_MEMO_LENGTH, MAX_PAYEE_NAME_LENGTH } from '../../domain/transaction';
import type { RowText } from '../readResult';
import type { SkippedLine, SkipReason, StatementRow } from '../statement';
import type { Notation } from './resolveNotation';

const CHECK_DESCRIPTION_PATTERN =
  /^(?:check|cheque|chk|chq|share draft)(?: paid| no\.?| number)?[ #:]*(\d{1,10})(?![\d/.-])/i;
const MAX_SKIPPED_TEXT_LENGTH = 120;

export function toMemo(text: string | null): string | null {
  const memo = normalizeMemo(text);
  return memo && truncateText(memo, MAX_MEMO_LENGTH);
}

/** Banks write 0 for no check and pad with zeros; spreadsheets add a decimal point or digit grouping. */
function parseCheckNumber(text: string): string | null {
  const digits = text
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[#*,.\s]/g, '')
    .replace(/^0+(?=\d{10})/, '');
  return CHECK_NUMBER_PATTERN.test(digits) && Number(digits) > 0 ? digits : null;
}

/** Returns the date and the amount as written, or the reason that row has none. */
export function parseRowText(row: RowText, notation: Notation): { date: IsoDate; amountMinor: number } | SkipReason {
  const date = notation.parseDate(row.dateText);
  if (date === null) return /\d/.test(row.dateText) ? 'invalid_date' : 'missing_date';
  const amountMinor = notation.parseAmount(row.amountText);
  if (amountMinor === null) return row.amountText === '' ? 'missing_amount' : 'invalid_amount';
  return { date, amountMinor };
}

/** Returns the reason that a register row cannot have amountMinor, or null if it can. */
export function findAmountFault(amountMinor: number, exponent: number): SkipReason | null {
  if (amountMinor === 0) return 'zero_amount';
  return Math.abs(amountMinor) > getMaxAmountMinor(exponent) ? 'amount_too_large' : null;
}

export function buildSkippedLine(lineNumber: number, cells: readonly string[], reason: SkipReason): SkippedLine {
  const text = normalizeName(cells.filter((cell) => cell !== '').join(' · '));
  return { lineNumber, text: truncateText(text, MAX_SKIPPED_TEXT_LENGTH), reason };
}

/** Normalizes the text of fields to the limits of a register row. The payee of the result is never empty. */
export function buildStatementRow(
  fields: Pick<StatementRow, 'date' | 'amountMinor' | 'payeeName'> & Partial<StatementRow>,
): StatementRow {
  const memo = toMemo(fields.memo ?? null);
  const transferAccountName = normalizeName(fields.transferAccountName ?? '') || null;
  const description = normalizeName(fields.payeeName) || (transferAccountName ?? normalizeName(memo ?? ''));
  const checkNumber =
    parseCheckNumber(fields.checkNumber ?? '') ??
    parseCheckNumber(CHECK_DESCRIPTION_PATTERN.exec(description)?.[1] ?? '');
  const outflowName = checkNumber === null ? 'Withdrawal' : `Check ${checkNumber}`;
  const payeeName =
    truncateText(description, MAX_PAYEE_NAME_LENGTH) || (fields.amountMinor > 0 ? 'Deposit' : outflowName);
  return {
    date: fields.date,
    amountMinor: fields.amountMinor,
    balanceMinor: fields.balanceMinor ?? null,
    payeeName,
    memo: memo === payeeName ? null : memo,
    checkNumber,
    bankId: fields.bankId ?? null,
    status: fields.status ?? 'cleared',
    kind: transferAccountName === null ? (fields.kind ?? null) : 'transfer',
    categoryPath: normalizeName(fields.categoryPath ?? '') || null,
    transferAccountName,
    splits: fields.splits ?? [],
  };
}
