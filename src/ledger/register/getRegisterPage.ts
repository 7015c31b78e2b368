import { sql, type RawBuilder } from 'kysely';
import { runReadTransaction } from '../../database/runReadTransaction';
import type { Database } from '../../database/tables';
import type { IsoDate } from '../../domain/dates';
import type { SearchTerm } from '../../domain/parseSearchTerm';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { addBalancesToAdjacentRows, addBalancesToNonAdjacentRows, type RegisterRow } from './runningBalances';

const DEFAULT_PAGE_SIZE = 50;

export interface RegisterCursor {
  date: IsoDate;
  sequence: number;
}

export interface RegisterFilter {
  searchTerm?: SearchTerm | null;
  isUnclearedOnly?: boolean;
}

export interface RegisterPageRequest extends RegisterFilter {
  accountId: string;
  cursor?: RegisterCursor | null;
  pageSize?: number;
}

export interface RegisterPage {
  rows: RegisterRow[];
  /** Null on the last page. */
  nextCursor: RegisterCursor | null;
}

function buildSearchCondition({ text, amountRange }: SearchTerm): RawBuilder<boolean> {
  const matchesText = sql`instr(payeeSearchText, ${text}) OR instr(detailSearchText, ${text})`;
  if (amountRange === null) return sql<boolean>`(${matchesText})`;
  const isInRange = sql`BETWEEN ${amountRange.minMinor} AND ${amountRange.maxMinor}`;
  return sql<boolean>`(${matchesText} OR amountMinor ${isInRange} OR sequence IN (
    SELECT sequence FROM splits CROSS JOIN transactions ON id = transactionId WHERE abs(splits.amountMinor) ${isInRange}
  ))`;
}

function selectRows(database: Database, request: RegisterPageRequest, limit: number): Promise<TransactionSummary[]> {
  const { accountId, cursor, searchTerm, isUnclearedOnly } = request;
  let query = database
    .selectFrom('transactions')
    .select(TRANSACTION_SUMMARY_COLUMNS)
    .where('accountId', '=', accountId);
  if (cursor) query = query.where(sql<boolean>`(date, sequence) < (${cursor.date}, ${cursor.sequence})`);
  if (searchTerm) query = query.where(buildSearchCondition(searchTerm));
  if (isUnclearedOnly) query = query.where('status', '=', 'uncleared');
  return query.orderBy('date', 'desc').orderBy('sequence', 'desc').limit(limit).execute();
}

/** Returns at most pageSize matching rows that precede cursor, ordered by (date, sequence) descending. */
export function getRegisterPage(database: Database, request: RegisterPageRequest): Promise<RegisterPage> {
  const { pageSize = DEFAULT_PAGE_SIZE, searchTerm = null, isUnclearedOnly = false } = request;
  const addBalances = searchTerm !== null || isUnclearedOnly ? addBalancesToNonAdjacentRows : addBalancesToAdjacentRows;
  return runReadTransaction(database, async (snapshot) => {
    const rowsWithLookahead = await selectRows(snapshot, request, pageSize + 1);
    const rows = await addBalances(snapshot, request.accountId, rowsWithLookahead.slice(0, pageSize));
    const lastRow = rowsWithLookahead.length > pageSize ? rows.at(-1) : undefined;
    return { rows, nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null };
  });
}
