import { getSplitRemainderMinor, type TransactionStatus } from '../../domain/transaction';
import type { RowText } from '../readResult';
import type { SkipReason, StatementRow, StatementSplit } from '../statement';
import { buildStatementRow, findAmountFault, parseRowText, toMemo } from '../values/buildStatementRow';
import type { Notation } from '../values/resolveNotation';
import { getValue, type QifRecord } from './parseQif';

/** Placeholders that Quicken and banks write in the category field. */
const NON_CATEGORY_PATTERN = /^(--split--|debit|credit|)$/i;

export function getRowText(record: QifRecord): RowText {
  return {
    dateText: getValue(record, 'D'),
    amountText: getValue(record, 'T') || getValue(record, 'U'),
    payeeName: getValue(record, 'P'),
  };
}

/** Parses an L or S field: `Parent:Child` or `[Account]`, with an optional `/Class` that is dropped. */
export function parseCategoryField(value: string): Pick<StatementRow, 'categoryPath' | 'transferAccountName'> {
  const transferAccountName = /^\[(.+)\]/.exec(value)?.[1] ?? null;
  const [path = ''] = value.split('/');
  const isCategory = transferAccountName === null && !NON_CATEGORY_PATTERN.test(path);
  return { categoryPath: isCategory ? path : null, transferAccountName };
}

/** Returns one record per split part. A part ends where one of its codes repeats. */
function getSplitRecords({ lineNumber, fields }: QifRecord): QifRecord[] {
  const parts: QifRecord[] = [];
  for (const field of fields.filter(({ code }) => 'SE$'.includes(code))) {
    const part = parts.at(-1);
    if (part && field.code !== 'S' && part.fields.every(({ code }) => code !== field.code)) part.fields.push(field);
    else parts.push({ lineNumber, fields: [field] });
  }
  return parts;
}

/** A part cannot be a transfer, so its account goes in the memo. An uncategorized part takes any remainder. */
function readSplits(record: QifRecord, totalMinor: number, notation: Notation): StatementSplit[] {
  const parts = getSplitRecords(record).map((part) => {
    const { categoryPath, transferAccountName } = parseCategoryField(getValue(part, 'S'));
    const memo = getValue(part, 'E') || (transferAccountName && `Transfer: ${transferAccountName}`);
    return { categoryPath, amountMinor: notation.parseAmount(getValue(part, '$')) ?? 0, memo: toMemo(memo) };
  });
  const remainder = { categoryPath: null, amountMinor: getSplitRemainderMinor(totalMinor, parts), memo: null };
  const splits = [...parts, remainder].filter((part) => part.amountMinor !== 0);
  const isValid = splits.every((part) => findAmountFault(part.amountMinor, notation.exponent) === null);
  return isValid && splits.length > 1 ? splits : [];
}

function readStatus(record: QifRecord): TransactionStatus | null {
  const mark = getValue(record, 'C');
  if (mark === '') return null;
  return /^[XR]/i.test(mark) ? 'reconciled' : 'cleared';
}

export function readQifRow(
  record: QifRecord,
  notation: Notation,
  defaultStatus: TransactionStatus,
): StatementRow | SkipReason {
  const rowText = getRowText(record);
  const values = parseRowText(rowText, notation);
  if (typeof values === 'string') return values;
  const fault = findAmountFault(values.amountMinor, notation.exponent);
  if (fault !== null) return fault;
  const splits = readSplits(record, values.amountMinor, notation);
  return buildStatementRow({
    ...values,
    ...(splits.length === 0 && parseCategoryField(getValue(record, 'S') || getValue(record, 'L'))),
    payeeName: rowText.payeeName,
    memo: getValue(record, 'M'),
    checkNumber: getValue(record, 'N'),
    status: readStatus(record) ?? defaultStatus,
    splits,
  });
}
