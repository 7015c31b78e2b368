import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';
import type { DateRange, IsoDate } from '../domain/dates';
import type { TransactionKind, TransactionStatus } from '../domain/transaction';

/** Bounds the number of rows that native code holds at once. */
const PAGE_SIZE = 10_000;

export interface ExportFilter {
  /** Null for every account, archived ones included. */
  accountId: string | null;
  /** Null for every date. */
  range: DateRange | null;
}

/** One register row, or one part of a split row. */
export interface ExportRow {
  sequence: number;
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

function buildCondition({ accountId, range }: ExportFilter): RawBuilder<boolean> {
  const accountCondition = accountId === null ? sql`TRUE` : sql`accountId = ${accountId}`;
  const dateCondition = range === null ? sql`TRUE` : sql`date BETWEEN ${range.from} AND ${range.to}`;
  return sql`${accountCondition} AND ${dateCondition}`;
}

/** Counts the register rows, then adds each split part after the first. */
export async function countExportRows(database: Database, filter: ExportFilter): Promise<number> {
  const condition = buildCondition(filter);
  const count = sql<number>`
    (SELECT count(*) FROM transactions WHERE ${condition}) +
    (SELECT count(*) FROM splits CROSS JOIN transactions ON id = transactionId WHERE partIndex > 0 AND ${condition})
  `;
  return (await database.selectNoFrom(count.as('rowCount')).executeTakeFirstOrThrow()).rowCount;
}

/** Returns the rows of the next transactions after cursor, ordered by (date, sequence, partIndex). */
export async function getExportPage(
  database: Database,
  filter: ExportFilter,
  cursor?: ExportRow,
): Promise<ExportRow[]> {
  const { rows } = await sql<ExportRow>`
    SELECT
      sequence, date, accountId, kind, checkNumber, payeeName, status,
      coalesce(splits.categoryId, page.categoryId) AS categoryId,
      concat_ws('; ', page.memo, splits.memo) AS memo,
      coalesce(splits.amountMinor * sign(signedAmountMinor), signedAmountMinor) AS signedAmountMinor
    FROM (
      SELECT * FROM transactions
      WHERE (date, sequence) > (${cursor?.date ?? ''}, ${cursor?.sequence ?? 0}) AND ${buildCondition(filter)}
      ORDER BY date, sequence LIMIT ${PAGE_SIZE}
    ) AS page
    LEFT JOIN splits ON page.categoryId IS NULL AND splits.transactionId = page.id
    ORDER BY date, sequence, partIndex
  `.execute(database);
  return rows;
}
