import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';
import type { DateRange, IsoDate } from '../domain/dates';
import type { TransactionKind, TransactionStatus } from '../domain/transaction';

export interface ExportFilter {
  /** Null for every account, archived ones included. */
  accountId: string | null;
  /** Null for every date. */
  range: DateRange | null;
}

/** One register row, or one part of a split row. */
export interface ExportRow {
  date: IsoDate;
  accountId: string;
  kind: TransactionKind;
  checkNumber: string | null;
  payeeName: string;
  categoryId: string | null;
  /** For a split part, the row's memo and the part's memo. Empty if there is neither. */
  memo: string;
  /** The effect on the balance: negative for an outflow, 0 for a void row. */
  signedAmountMinor: number;
  status: TransactionStatus;
}

function buildRowSource({ accountId, range }: ExportFilter): RawBuilder<unknown> {
  return sql`
    transactions LEFT JOIN splits ON transactions.categoryId IS NULL AND splits.transactionId = transactions.id
    WHERE ${accountId === null ? sql`TRUE` : sql`accountId = ${accountId}`}
      AND ${range === null ? sql`TRUE` : sql`date BETWEEN ${range.from} AND ${range.to}`}
  `;
}

export async function countExportRows(database: Database, filter: ExportFilter): Promise<number> {
  const { rowCount } = await database
    .selectNoFrom(sql<number>`(SELECT count(*) FROM ${buildRowSource(filter)})`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Returns the rows that match filter, ordered by (date, sequence, partIndex). */
export async function getExportRows(database: Database, filter: ExportFilter): Promise<ExportRow[]> {
  const { rows } = await sql<ExportRow>`
    SELECT
      date, accountId, kind, checkNumber, payeeName, status,
      coalesce(splits.categoryId, transactions.categoryId) AS categoryId,
      concat_ws('; ', transactions.memo, splits.memo) AS memo,
      coalesce(splits.amountMinor * sign(signedAmountMinor), signedAmountMinor) AS signedAmountMinor
    FROM ${buildRowSource(filter)}
    ORDER BY date, sequence, partIndex
  `.execute(database);
  return rows;
}
