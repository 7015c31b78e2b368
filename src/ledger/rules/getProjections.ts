import { runReadTransaction } from '../../database/runReadTransaction';
import type { Database } from '../../database/tables';
import { addDays, type DateRange, type IsoDate } from '../../domain/dates';
import { listOccurrences } from '../../domain/occurrences';
import { getRuleEffectMinor, isRuleOfAccount } from '../../domain/recurringRule';
import { getAccounts } from '../accounts/accountQueries';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { buildProjection, type Projection, type UpcomingEntry } from './buildProjection';
import { getActiveRules } from './ruleQueries';

/** Excludes range.from, because todayBalanceMinor already counts the rows of that date. */
function getFutureRows(database: Database, range: DateRange): Promise<TransactionSummary[]> {
  return database
    .selectFrom('transactions')
    .select(TRANSACTION_SUMMARY_COLUMNS)
    .where('date', '>', range.from)
    .where('date', '<=', range.to)
    .where('status', '<>', 'void')
    .orderBy('date')
    .orderBy('sequence')
    .execute();
}

/** Returns the projection of every account from today through dayCount days later. It writes nothing. */
export function getProjections(database: Database, today: IsoDate, dayCount: number): Promise<Projection[]> {
  const range = { from: today, to: addDays(today, dayCount) };
  return runReadTransaction(database, async (snapshot) => {
    const accounts = await getAccounts(snapshot, today);
    const futureRows = await getFutureRows(snapshot, range);
    const occurrences = (await getActiveRules(snapshot)).flatMap((rule) =>
      listOccurrences(rule, Infinity, range.to).map((occurrence) => ({ ...occurrence, rule })),
    );
    return accounts.map((account) => {
      const rowEntries = futureRows
        .filter((row) => row.accountId === account.id)
        .map((row): UpcomingEntry => ({
          type: 'transaction',
          row,
          date: row.date,
          effectMinor: row.signedAmountMinor,
        }));
      const occurrenceEntries = occurrences
        .filter(({ rule }) => isRuleOfAccount(rule, account.id))
        .map((occurrence): UpcomingEntry => ({
          ...occurrence,
          type: 'occurrence',
          effectMinor: getRuleEffectMinor(occurrence.rule, account.id),
        }));
      // Within a day, stored rows precede occurrences, as they will in the register.
      return buildProjection(account, range, [...rowEntries, ...occurrenceEntries]);
    });
  });
}
