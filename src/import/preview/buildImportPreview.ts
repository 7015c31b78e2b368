import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { DateRange, IsoDate } from '../../domain/dates';
import { sortByDate } from '../../domain/sortByDate';
import { getAccounts } from '../../ledger/accounts/accountQueries';
import { getCategories } from '../../ledger/categories/getCategories';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { getSettings } from '../../ledger/settings';
import { matchRows, type Match } from '../matching/matchRows';
import { getCandidates, getSplitParts } from '../matching/registerCandidates';
import { mapInBatches, scaleProgress, type ReportProgress } from '../progress';
import type { Statement, StatementRow } from '../statement';
import { createPayeeResolver } from './createPayeeResolver';
import { resolveDestinations, type AccountChoice, type Destination } from './destinations';
import type { ImportPreview, PreviewAccount, PreviewRow, RowGroup } from './importPreview';
import { resolveCategories } from './resolveCategories';

interface PreviewInput {
  statement: Statement;
  /** One per account of statement. At least one is not skip. */
  choices: readonly AccountChoice[];
  reportProgress?: ReportProgress;
}

interface RowOptions {
  origin: Statement['origin'];
  getCategoryId: (item: { categoryPath: string | null }) => string | null;
  reportProgress: ReportProgress | undefined;
}

/** rows must be in date order. */
function getDateRange(rows: readonly { date: IsoDate }[]): DateRange {
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!firstRow || !lastRow) throw new Error('rows must not be empty');
  return { from: firstRow.date, to: lastRow.date };
}

function getRowGroup(row: StatementRow, match: Match | undefined): RowGroup {
  if (match === undefined) return 'new';
  if (match.confidence === 'suggested') return 'suggested';
  const { status, signedAmountMinor } = match.candidate;
  const canClear = status === 'uncleared' && row.status !== 'uncleared' && signedAmountMinor === row.amountMinor;
  return canClear ? 'matched' : 'present';
}

/** Returns the rows that repeat one part of a split register row, as our CSV export does. */
async function findSplitPartRows(database: Database, { account, rows }: Destination): Promise<Set<StatementRow>> {
  const parts = await getSplitParts(database, account.id, getDateRange(rows));
  const partsByKey = Map.groupBy(parts, (part) => `${part.date} ${part.signedAmountMinor} ${part.payeeName}`);
  return new Set(
    rows.filter((row) => row.kind !== null && partsByKey.get(`${row.date} ${row.amountMinor} ${row.payeeName}`)?.pop()),
  );
}

async function buildPreviewRows(
  database: Database,
  destination: Destination,
  options: RowOptions,
): Promise<PreviewRow[]> {
  const { origin, getCategoryId, reportProgress } = options;
  const accountId = destination.account.id;
  const splitPartRows = origin === 'register' ? await findSplitPartRows(database, destination) : new Set();
  const resolvePayee = origin === 'bank' ? await createPayeeResolver(database, accountId) : null;
  const matches = await matchRows(
    destination.rows.filter((row) => !splitPartRows.has(row)),
    await getCandidates(database, accountId, getDateRange(destination.rows)),
    scaleProgress(reportProgress, 0, 2),
  );
  return mapInBatches(destination.rows, scaleProgress(reportProgress, 1, 2), (source) => {
    const match = matches.get(source);
    const payee = source.kind === 'transfer' ? undefined : resolvePayee?.(source);
    return {
      source,
      accountId,
      group: splitPartRows.has(source) ? 'present' : getRowGroup(source, match),
      candidate: match?.candidate ?? null,
      payeeName: payee?.payeeName ?? source.payeeName,
      categoryId: payee?.categoryId ?? getCategoryId(source),
      splitCategoryIds: source.splits.map(getCategoryId),
    };
  });
}

/** Includes reconciled rows, and excludes the opening balance. */
async function sumClearedRowsThroughDate(database: Database, accountId: string, date: IsoDate): Promise<number> {
  const totalMinor = sql<number>`
    (SELECT coalesce(sum(clearedMinor), 0) FROM monthlyTotals WHERE accountId = ${accountId} AND month < substr(${date}, 1, 7))
    + (
      SELECT coalesce(sum(signedAmountMinor), 0) FROM transactions
      WHERE accountId = ${accountId} AND status IN ('cleared', 'reconciled') AND date BETWEEN substr(${date}, 1, 7) AND ${date}
    )
  `;
  return (await database.selectNoFrom(totalMinor.as('totalMinor')).executeTakeFirstOrThrow()).totalMinor;
}

/** Matches statement against the register, without writing. */
export async function buildImportPreview(context: LedgerContext, input: PreviewInput): Promise<ImportPreview> {
  const { database, generateId } = context;
  const { origin, skippedLines } = input.statement;
  const destinations = resolveDestinations(input.statement.accounts, input.choices, {
    accounts: await getAccounts(database, context.clock.getToday()),
    exponent: (await getSettings(database)).currency.exponent,
    generateId,
  });
  // A bank's categories are used where the user has one of that name, but are never created.
  const { categories, categoryIdsByPath } = resolveCategories(
    destinations.flatMap((destination) => destination.rows),
    await getCategories(database),
    origin === 'register' ? generateId : null,
  );

  const accounts: PreviewAccount[] = [];
  for (const [index, destination] of destinations.entries()) {
    const { account, isNew, closingBalance } = destination;
    const rows = await buildPreviewRows(database, destination, {
      origin,
      getCategoryId: ({ categoryPath }) => categoryIdsByPath.get(categoryPath) ?? null,
      reportProgress: scaleProgress(input.reportProgress, index, destinations.length),
    });
    const clearedMinor = closingBalance
      ? await sumClearedRowsThroughDate(database, account.id, closingBalance.statementDate)
      : 0;
    const clearedBalanceMinor = account.openingBalanceMinor + clearedMinor;
    accounts.push({
      account,
      isNew,
      rows,
      closingBalance: closingBalance && { ...closingBalance, clearedBalanceMinor },
    });
  }
  const boundaryRows = destinations.flatMap(({ rows }) => [...rows.slice(0, 1), ...rows.slice(-1)]);
  return {
    id: generateId(),
    dateRange: getDateRange(sortByDate(boundaryRows)),
    accounts,
    categoriesById: new Map(categories.map((category) => [category.id, category])),
    skippedLines,
  };
}
