import { COLUMN_ROLES, type ColumnIndexes, type ColumnRole } from '../csvMapping';
import { isCurrencyLabel, isOtherCurrency } from '../values/currencyLabels';
import { isAmountText } from '../values/parseAmount';
import { DATE_ORDERS, isDateText, parseDate } from '../values/parseDate';
import { inferAmountColumns } from './inferAmountColumns';
import { hasMostly, type ColumnSample } from './sampleColumns';
import {
  HEADER_PATTERNS,
  isDirectionMark,
  parseDirectionWord,
  PENDING_PATTERN,
  POSTED_PATTERN,
  toKeywords,
} from './vocabulary';

/** A column with more distinct accounts than this lists counterparties. */
const MAX_ACCOUNT_COUNT = 40;
const TYPE_HEADER_PATTERN = /type|indicator|direction/;
/** These ISO 4217 codes are also words, as in `AMOUNT ALL` and `TOP UP AMOUNT`, so they count only in brackets. */
const CODE_AS_WORD_PATTERN = /\b(ALL|TOP)\b(?![)\]])/g;

/** Returns the currency in a header such as `Amount (EUR)`, or an empty string. */
export function getHeaderCurrency(name: string): string {
  return (
    name
      .replace(CODE_AS_WORD_PATTERN, '')
      .match(/\b[A-Z]{3}\b|\p{Sc}/gu)
      ?.find(isCurrencyLabel) ?? ''
  );
}

/** Counts the cells that state a direction, an indicator twice. Outside a type column, only one word can. */
function scoreDirections({ keywords, cells }: ColumnSample): number {
  const isTypeColumn = TYPE_HEADER_PATTERN.test(keywords);
  const words = cells.filter((cell) => (isTypeColumn || !cell.includes(' ')) && parseDirectionWord(cell) !== null);
  const isPlaceholder = words.every((word) => word === '-');
  const isMajority = words.length * 2 >= cells.filter((cell) => cell !== '').length;
  const isSignificant = isTypeColumn || isMajority || new Set(words.map(parseDirectionWord)).size > 1;
  return isSignificant && !isPlaceholder ? words.length + words.filter(isDirectionMark).length : 0;
}

function hasOnlyStatuses({ values }: ColumnSample): boolean {
  const isStatus = (value: string): boolean =>
    [PENDING_PATTERN, POSTED_PATTERN].some((pattern) => pattern.test(toKeywords(value)));
  return values.length > 0 && values.every(isStatus);
}

/** Favors long and varied text. */
function countDistinctLetters({ values }: ColumnSample): number {
  return [...new Set(values)].join('').replace(/\P{L}/gu, '').length;
}

function findBestColumn(columns: ColumnSample[], getScore: (column: ColumnSample) => number): ColumnSample | undefined {
  const scores = columns.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? columns[scores.indexOf(bestScore)] : undefined;
}

function canHoldRole(column: ColumnSample, role: ColumnRole): boolean {
  switch (role) {
    case 'date':
      return column.values.some((value) => DATE_ORDERS.some((dateOrder) => parseDate(value, dateOrder)));
    case 'amount':
    case 'balance':
    case 'fee':
      return column.values.some(isAmountText);
    case 'debit':
    case 'credit':
      return (
        !/\b(card|number|date)\b/.test(column.keywords) &&
        (column.values.length === 0 || column.values.some(isAmountText))
      );
    case 'payee':
      return column.values.length > 0 && !/\b(member|holder|account|iban)\b/.test(column.keywords);
    case 'account':
      return new Set(column.values).size <= MAX_ACCOUNT_COUNT;
    default:
      return true;
  }
}

function findNamedColumn(columns: ColumnSample[], role: ColumnRole, currencyCode: string): ColumnSample | undefined {
  const matches = HEADER_PATTERNS[role].flatMap((pattern) =>
    columns.filter((column) => pattern.test(column.keywords) && canHoldRole(column, role)),
  );
  return matches.find(({ name }) => !isOtherCurrency(getHeaderCurrency(name), currencyCode)) ?? matches[0];
}

/** Keeps either the debit and credit pair or the single amount, and infers what the header leaves open. */
function resolveAmountColumns(named: ColumnIndexes, columns: ColumnSample[], unnamed: ColumnSample[]): ColumnIndexes {
  const { amount, debit, credit, fee, ...others } = named;
  if (debit !== undefined && credit !== undefined) return { ...others, debit, credit };
  if (amount !== undefined) {
    const isNetOfFee = columns[amount]?.keywords.startsWith('net');
    return { ...others, amount, ...(fee !== undefined && !isNetOfFee && { fee }) };
  }
  const inferred = inferAmountColumns(
    columns.filter((column) => unnamed.includes(column) || column.index === (debit ?? credit)),
  );
  const isReversed = inferred.debit !== undefined && (inferred.debit === credit || inferred.credit === debit);
  return { ...inferred, ...others, ...(isReversed && { debit: inferred.credit, credit: inferred.debit }) };
}

/** Assigns roles by header name where the values agree, and otherwise by the values alone. */
export function detectColumns(columns: ColumnSample[], currencyCode: string): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  let unassignedColumns = columns;
  function assignRole(role: ColumnRole, column: ColumnSample | undefined): void {
    if (column === undefined || indexes[role] !== undefined) return;
    indexes[role] = column.index;
    unassignedColumns = unassignedColumns.filter((candidate) => candidate !== column);
  }

  // A description can read `Deposit`, so a column that is certainly the payee is not a direction column.
  const isPayeeColumn = ({ keywords }: ColumnSample): boolean => /payee|descri|merchant|memo/.test(keywords);
  for (const role of COLUMN_ROLES) {
    const column =
      role === 'direction'
        ? findBestColumn(
            unassignedColumns.filter((candidate) => !isPayeeColumn(candidate)),
            scoreDirections,
          )
        : findNamedColumn(unassignedColumns, role, currencyCode);
    assignRole(role, column);
  }

  assignRole('status', unassignedColumns.find(hasOnlyStatuses));
  const dateColumns = unassignedColumns.filter((column) => hasMostly(column, isDateText));
  assignRole('date', dateColumns[0]);
  unassignedColumns = unassignedColumns.filter((column) => !dateColumns.includes(column));
  // A row without a payee takes its memo as one.
  if (indexes.memo === undefined || columns[indexes.memo]?.values.length === 0) {
    const textColumns = unassignedColumns.filter(
      (column) => canHoldRole(column, 'payee') && !hasMostly(column, isAmountText),
    );
    assignRole('payee', findBestColumn(textColumns, countDistinctLetters));
  }
  return resolveAmountColumns(indexes, columns, unassignedColumns);
}
