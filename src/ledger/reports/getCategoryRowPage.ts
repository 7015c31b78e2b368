import { sql, type RawBuilder } from 'kysely';
import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import { getMonthKey, getMonthRange, listDates, type IsoDate } from '../../domain/dates';
import type { RegisterCursor } from '../register/getRegisterPage';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { buildReportCondition, type ReportFilter } from './reportFilter';

const DEFAULT_PAGE_SIZE = 50;
/**
 * Bounds the transactions that one page of a rarely used category scans. It must be at least 3: the first and
 * last months can be partly outside the range, and a page needs one row for its cursor.
 */
const MAX_MONTH_COUNT = 12;

export interface CategoryRow extends TransactionSummary {
  /** The part of signedAmountMinor that is filed under the requested categories. Only a split row's can differ. */
  signedShareMinor: number;
}

interface CategoryRowRequest {
  filter: ReportFilter;
  /** Null selects uncategorized rows and split parts. */
  categoryIds: readonly (string | null)[];
  cursor?: RegisterCursor | null;
  pageSize?: number;
}

export interface CategoryRowPage {
  rows: CategoryRow[];
  /** Null on the last page. A page with fewer than pageSize rows need not be the last. */
  nextCursor: RegisterCursor | null;
}

/** Returns the first days of the latest MAX_MONTH_COUNT months that overlap range and have a row of categoryKeys. */
async function getUsedMonths(
  database: Database,
  { kind, range, accountId }: ReportFilter,
  categoryKeys: RawBuilder<string>,
): Promise<IsoDate[]> {
  const rows = await database
    .selectFrom('categoryTotals')
    .select('month')
    .distinct()
    .where('accountKey', '=', accountId ?? '')
    .where('kind', '=', kind)
    .where((where) => where.between('month', getMonthKey(range.from), getMonthKey(range.to)))
    .where('categoryKey', 'in', categoryKeys)
    .orderBy('month', 'desc')
    .limit(MAX_MONTH_COUNT)
    .execute();
  return rows.map(({ month }) => `${month}-01`);
}

/** Returns at most pageSize rows of categoryIds that precede cursor, ordered by (date, sequence) descending. */
export async function getCategoryRowPage(database: Database, request: CategoryRowRequest): Promise<CategoryRowPage> {
  const { filter, categoryIds, cursor, pageSize = DEFAULT_PAGE_SIZE } = request;
  // The index scan starts at range.to, so a later page does not read the rows of earlier ones.
  const range = { from: filter.range.from, to: cursor?.date ?? filter.range.to };
  const categoryKeys = selectValues(categoryIds.map((id) => id ?? ''));
  const months = await getUsedMonths(database, { ...filter, range }, categoryKeys);
  let shares = database
    .selectFrom('reportParts')
    .select(['sequence as rowSequence', sql<number>`sum(signedAmountMinor)`.as('signedShareMinor')])
    .where(buildReportCondition({ ...filter, range }))
    .where('date', 'in', selectValues(months.map(getMonthRange).flatMap(listDates)))
    .where('categoryKey', 'in', categoryKeys)
    .groupBy(['date', 'sequence'])
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(pageSize);
  if (cursor) shares = shares.where(sql<boolean>`(date, sequence) < (${cursor.date}, ${cursor.sequence})`);

  const rows = await database
    .selectFrom(shares.as('shares'))
    .innerJoin('transactions', 'sequence', 'rowSequence')
    .select([...TRANSACTION_SUMMARY_COLUMNS, 'signedShareMinor'])
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  const mayHaveNextPage = rows.length === pageSize || months.length === MAX_MONTH_COUNT;
  const lastRow = mayHaveNextPage ? rows.at(-1) : undefined;
  return { rows, nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null };
}
