import { sql, type RawBuilder } from 'kysely';
import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import type { RegisterCursor } from '../register/getRegisterPage';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { selectReportRows, type ReportFilter } from './reportFilter';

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

/** Evaluates to NULL for a row that has nothing filed under categoryIds. */
function buildShareExpression(categoryIds: readonly (string | null)[]): RawBuilder<number> {
  // IN never matches NULL, so the empty string stands for it.
  const isInCategories = sql`coalesce(categoryId, '') IN ${selectValues(categoryIds.map((id) => id ?? ''))}`;
  const parts = sql`splits WHERE transactionId = transactions.id`;
  return sql<number>`CASE
    WHEN categoryId IS NULL AND EXISTS (SELECT 1 FROM ${parts})
      THEN sign(signedAmountMinor) * (SELECT sum(amountMinor) FROM ${parts} AND ${isInCategories})
    WHEN ${isInCategories} THEN signedAmountMinor
  END`;
}

/** Returns at most pageSize rows of categoryIds that precede cursor, ordered by (date, sequence) descending. */
export async function getCategoryRowPage(database: Database, request: CategoryRowRequest): Promise<CategoryRowPage> {
  const { filter, categoryIds, cursor, pageSize = DEFAULT_PAGE_SIZE } = request;
  const signedShareMinor = buildShareExpression(categoryIds);
  // The index scan starts at range.to, so a later page does not read the rows of earlier ones.
  const range = { from: filter.range.from, to: cursor?.date ?? filter.range.to };
  let query = selectReportRows(database, { ...filter, range })
    .select([...TRANSACTION_SUMMARY_COLUMNS, signedShareMinor.as('signedShareMinor')])
    .where(signedShareMinor, 'is not', null)
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc');
  if (cursor) query = query.where(sql<boolean>`(date, sequence) < (${cursor.date}, ${cursor.sequence})`);

  const rows = await query.limit(pageSize).execute();
  const lastRow = rows[pageSize - 1];
  return { rows, nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null };
}
