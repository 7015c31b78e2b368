import { sql } from 'kysely';
import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import type { RegisterCursor } from '../register/getRegisterPage';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { buildPartCondition, type ReportFilter } from './reportFilter';

const DEFAULT_PAGE_SIZE = 50;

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
  /** Null on the last page. */
  nextCursor: RegisterCursor | null;
}

/** Returns at most pageSize rows of categoryIds that precede cursor, ordered by (date, sequence) descending. */
export async function getCategoryRowPage(database: Database, request: CategoryRowRequest): Promise<CategoryRowPage> {
  const { filter, categoryIds, cursor, pageSize = DEFAULT_PAGE_SIZE } = request;
  // The index scan starts at range.to, so a later page does not read the rows of earlier ones.
  const range = { from: filter.range.from, to: cursor?.date ?? filter.range.to };
  let shares = database
    .selectFrom('reportParts')
    .select(['sequence as rowSequence', sql<number>`sum(signedAmountMinor)`.as('signedShareMinor')])
    .where(buildPartCondition({ ...filter, range }))
    .where('categoryKey', 'in', selectValues(categoryIds.map((id) => id ?? '')))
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
  const lastRow = rows[pageSize - 1];
  return { rows, nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null };
}
