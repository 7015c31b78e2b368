import type { Database } from '../../database/tables';
import { listOccurrences } from '../../domain/occurrences';
import { getRuleStatus, MAX_CATCH_UP_COUNT, type RecurringRule } from '../../domain/recurringRule';
import { getScheduledDateAfter } from '../../domain/schedule';
import { sortByDate } from '../../domain/sortByDate';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';
import { buildTransactionRecords, getRecordEnvironment } from '../transactions/buildTransactionRecords';
import { insertTransactionRecords, type TransactionRecord } from '../transactions/transactionRecords';
import type { ScheduledOccurrence } from './getScheduledOccurrences';
import { getActiveRules } from './ruleQueries';
import { writeRuleProgress } from './ruleRecords';

/** Inserts an uncleared transaction for each occurrence, in order, and returns the records. */
export async function insertOccurrences(
  context: LedgerContext,
  database: Database,
  occurrences: readonly ScheduledOccurrence[],
): Promise<TransactionRecord[]> {
  if (occurrences.length === 0) return [];
  const environment = await getRecordEnvironment(context, database);
  const records = occurrences.flatMap(({ rule, date }) => {
    const input = { ...rule, id: context.generateId(), date, checkNumber: null, isVoid: false };
    return buildTransactionRecords(input, environment).map((record) => ({ ...record, recurringId: rule.id }));
  });
  await insertTransactionRecords(database, records);
  return records;
}

/** The body of postDueOccurrences, for a command that has its own database transaction. */
export async function writeDueOccurrences(
  context: LedgerContext,
  database: Database,
  activeRules: readonly RecurringRule[],
): Promise<ScheduledOccurrence[]> {
  const today = context.clock.getToday();
  const occurrences: ScheduledOccurrence[] = [];
  for (const rule of activeRules) {
    const dueOccurrences = listOccurrences(rule, MAX_CATCH_UP_COUNT, today);
    const lastOccurrence = dueOccurrences.at(-1);
    const nextDate = lastOccurrence ? getScheduledDateAfter(rule, lastOccurrence.scheduledDate) : rule.nextDate;
    if (lastOccurrence || getRuleStatus(rule) === 'ended') await writeRuleProgress(database, { ...rule, nextDate });
    occurrences.push(...dueOccurrences.map(({ date }) => ({ rule, date })));
  }
  const sortedOccurrences = sortByDate(occurrences);
  await insertOccurrences(context, database, sortedOccurrences);
  return sortedOccurrences;
}

/**
 * Posts the occurrences that are dated today or earlier, at most MAX_CATCH_UP_COUNT per rule, and returns them.
 * The rules are read, posted and advanced in one database transaction, so concurrent calls post nothing twice.
 */
export function postDueOccurrences(context: LedgerContext): Promise<ScheduledOccurrence[]> {
  return runCommand(context, async (database) =>
    writeDueOccurrences(context, database, await getActiveRules(database)),
  );
}
