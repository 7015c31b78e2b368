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

export function selectRowsInRange(database: Database, range: DateRange, accountId: string | null): TransactionQuery {
  const query = database.selectFrom('transactions').where('date', '>=', range.from).where('date', '<=', range.to);
  // The unary plus keeps SQLite from choosing the register's index, which lacks kind and categoryId.
  return accountId === null ? query : query.where(sql<string>`+accountId`, '=', accountId);
}

/** Only a void row has a signedAmountMinor of 0. Unlike status, that column is in the indexes that reports read. */
export const IS_NOT_VOID = sql<boolean>`signedAmountMinor <> 0`;

/** Selects the rows that charts count: transfers, void rows and adjustments are excluded. */
export function selectReportRows(database: Database, { kind, range, accountId }: ReportFilter): TransactionQuery {
  return selectRowsInRange(database, range, accountId)
    .where('kind', '=', kind)
    .where('isAdjustment', '=', 0)
    .where(IS_NOT_VOID);
}

/** Sums signedAmount so that money spent is positive for kind expense, and money received for kind income. */
export function sumForKind(kind: CategoryKind, signedAmount = sql`signedAmountMinor`): RawBuilder<number> {
  return kind === 'expense' ? sql<number>`-sum(${signedAmount})` : sql<number>`sum(${signedAmount})`;
}
