import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/tables';
import type { CategoryKind } from '../../domain/category';
import type { DateRange } from '../../domain/dates';

export interface ReportFilter {
  kind: CategoryKind;
  range: DateRange;
  /** Null selects all accounts, archived ones included. */
  accountId: string | null;
}

type TransactionQuery = SelectQueryBuilder<Tables, 'transactions', object>;

function buildRangeCondition({ from, to }: DateRange, accountId: string | null): RawBuilder<boolean> {
  const isInRange = sql<boolean>`date BETWEEN ${from} AND ${to}`;
  // The unary plus keeps SQLite from choosing the register's index, which lacks kind and categoryId.
  return accountId === null ? isInRange : sql`${isInRange} AND +accountId = ${accountId}`;
}

export function selectRowsInRange(database: Database, range: DateRange, accountId: string | null): TransactionQuery {
  return database.selectFrom('transactions').where(buildRangeCondition(range, accountId));
}

/** Matches the rows of reportRows or reportParts that the filter selects. */
export function buildReportCondition({ kind, range, accountId }: ReportFilter): RawBuilder<boolean> {
  return sql`${buildRangeCondition(range, accountId)} AND kind = ${kind}`;
}
