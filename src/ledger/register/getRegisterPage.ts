import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/tables';
import type { IsoDate } from '../../domain/dates';
import type { SearchTerm } from '../../domain/parseSearchTerm';
import { TRANSACTION_SUMMARY_COLUMNS } from '../transactions/transactionSummary';
import { buildEndingBalance, buildRunningBalance, deriveRunningBalances, type RegisterRow } from './runningBalances';
import { buildDayCondition, buildRowCondition } from './searchIndex';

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

type SizedRequest = RegisterPageRequest & { pageSize: number };
type SearchQuery = SelectQueryBuilder<Tables & { days: { matchingDate: IsoDate } }, 'days' | 'transactions', object>;

export interface RegisterPage {
  rows: RegisterRow[];
  /** Null on the last page. */
  nextCursor: RegisterCursor | null;
}

/** Reads only the days that searchIndex matches, newest first. CROSS JOIN makes them SQLite's outer loop. */
function selectMatchingRows(
  database: Database,
  { accountId, cursor }: SizedRequest,
  searchTerm: SearchTerm,
): SearchQuery {
  let days = database
    .selectFrom('searchIndex')
    .select('date as matchingDate')
    .where('accountId', '=', accountId)
    .where(buildDayCondition(searchTerm));
  if (cursor) days = days.where('date', '<=', cursor.date);
  return database
    .selectFrom(days.as('days'))
    .crossJoin('transactions')
    .whereRef('date', '=', 'matchingDate')
    .where(buildRowCondition(searchTerm));
}

/** Returns one row more than pageSize if there is a next page. */
function getRows(database: Database, request: SizedRequest, balance: RawBuilder<number>): Promise<RegisterRow[]> {
  const { accountId, cursor, searchTerm, isUnclearedOnly, pageSize } = request;
  let query = (searchTerm ? selectMatchingRows(database, request, searchTerm) : database.selectFrom('transactions'))
    .select([...TRANSACTION_SUMMARY_COLUMNS, balance.as('runningBalanceMinor')])
    .where('accountId', '=', accountId);
  if (cursor) query = query.where(sql<boolean>`(date, sequence) < (${cursor.date}, ${cursor.sequence})`);
  if (isUnclearedOnly) query = query.where('status', '=', 'uncleared');
  // matchingDate equals date, but ordering by it lets SQLite stop at the limit without a sort.
  return query
    .orderBy(searchTerm ? sql`matchingDate` : 'date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(pageSize + 1)
    .execute();
}

/** Queries the running balance of each row. Its cost depends on the size of a month, not of the ledger. */
function getFilteredRows(database: Database, request: SizedRequest): Promise<RegisterRow[]> {
  const balance = buildRunningBalance(request.accountId, sql`transactions.date`, sql`transactions.sequence`);
  return getRows(database, request, balance);
}

/** Queries one running balance, that of the newest row. */
async function getConsecutiveRows(database: Database, request: SizedRequest): Promise<RegisterRow[]> {
  const { accountId, cursor } = request;
  const balance = cursor
    ? buildRunningBalance(accountId, cursor.date, cursor.sequence - 1)
    : buildEndingBalance(accountId);
  return deriveRunningBalances(await getRows(database, request, balance));
}

/**
 * Returns at most pageSize matching rows that precede cursor, ordered by (date, sequence) descending.
 * One statement reads the rows and their balances, so no write can fall between them.
 */
export async function getRegisterPage(database: Database, request: RegisterPageRequest): Promise<RegisterPage> {
  const { pageSize = DEFAULT_PAGE_SIZE, searchTerm = null, isUnclearedOnly = false } = request;
  const getPageRows = searchTerm !== null || isUnclearedOnly ? getFilteredRows : getConsecutiveRows;
  const rowsWithLookahead = await getPageRows(database, { ...request, pageSize });
  const rows = rowsWithLookahead.slice(0, pageSize);
  const lastRow = rowsWithLookahead.length > pageSize ? rows.at(-1) : undefined;
  return { rows, nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null };
}
