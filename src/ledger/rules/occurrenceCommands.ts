import type { Database } from '../../database/tables';
import type { RecurringRule } from '../../domain/recurringRule';
import { getScheduledDateAfter } from '../../domain/schedule';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';
import { deleteTransactionRecords, type TransactionRecord } from '../transactions/transactionRecords';
import { insertOccurrences } from './posting';
import { getRule } from './ruleQueries';
import { writeRuleProgress } from './ruleRecords';

/** Identifies the occurrence that the user saw, so that a repeated call cannot consume the one after it. */
type OccurrenceKey = Pick<RecurringRule, 'id' | 'nextDate'>;

/** What undoRuleAdvance needs. */
export interface RuleAdvance {
  previousRule: RecurringRule;
  postedRecords: TransactionRecord[];
}

/** Moves the rule past the occurrence and returns it as it was, or returns null if that occurrence is not next. */
async function advanceRule(database: Database, { id, nextDate }: OccurrenceKey): Promise<RecurringRule | null> {
  const rule = await getRule(database, id);
  if (!rule.isActive || rule.nextDate !== nextDate) return null;
  await writeRuleProgress(database, { ...rule, nextDate: getScheduledDateAfter(rule, nextDate) });
  return rule;
}

/** Returns null, and changes nothing, if the occurrence has already been posted or skipped. */
export function skipNextOccurrence(context: LedgerContext, key: OccurrenceKey): Promise<RuleAdvance | null> {
  return runCommand(context, async (database) => {
    const rule = await advanceRule(database, key);
    return rule && { previousRule: rule, postedRecords: [] };
  });
}

/** Posts the occurrence early, dated today. Returns null as skipNextOccurrence does. */
export function postNextOccurrence(context: LedgerContext, key: OccurrenceKey): Promise<RuleAdvance | null> {
  return runCommand(context, async (database) => {
    const rule = await advanceRule(database, key);
    if (rule === null) return null;
    const postedRecords = await insertOccurrences(context, database, [{ rule, date: context.clock.getToday() }]);
    return { previousRule: rule, postedRecords };
  });
}

export function undoRuleAdvance(context: LedgerContext, { previousRule, postedRecords }: RuleAdvance): Promise<void> {
  return runCommand(context, async (database) => {
    await deleteTransactionRecords(database, postedRecords);
    await writeRuleProgress(database, previousRule);
  });
}
