import type { Database } from '../../database/tables';
import { getNextDateAfterSave, getNextDateAfterTransaction } from '../../domain/nextDate';
import type { RecurringRule, RuleInput } from '../../domain/recurringRule';
import type { Schedule } from '../../domain/schedule';
import type { TransactionInput } from '../../domain/transaction';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';
import { recordPayee, writeTransaction } from '../transactions/transactionCommands';
import { getTransaction } from '../transactions/transactionQueries';
import type { ScheduledOccurrence } from './getScheduledOccurrences';
import { writeDueOccurrences } from './posting';
import { findRule, getRule } from './ruleQueries';
import { linkTransactionToRule, writeRule } from './ruleRecords';

interface RuleSaveResult {
  /** As stored after posting. */
  rule: RecurringRule;
  postedOccurrences: ScheduledOccurrence[];
}

async function writeAndPostRule(
  context: LedgerContext,
  database: Database,
  rule: RecurringRule,
): Promise<RuleSaveResult> {
  await writeRule(database, rule);
  const postedOccurrences = rule.isActive ? await writeDueOccurrences(context, database, [rule]) : [];
  return { rule: await getRule(database, rule.id), postedOccurrences };
}

/** Inserts the rule, or updates it if input.id exists, and posts its due occurrences. Posted rows never change. */
export function saveRule(context: LedgerContext, input: RuleInput): Promise<RuleSaveResult> {
  return runCommand(context, async (database) => {
    const nextDate = getNextDateAfterSave(input, await findRule(database, input.id), context.clock.getToday());
    await recordPayee(context, database, input);
    return writeAndPostRule(context, database, { ...input, nextDate });
  });
}

/**
 * Saves input as the first occurrence of a new rule, and posts the later ones that are due. schedule must start on
 * input.date. A row that already belongs to a rule gets no second one, so a repeated call adds nothing.
 */
export function saveRecurringTransaction(
  context: LedgerContext,
  { schedule, ...input }: TransactionInput & { schedule: Schedule },
): Promise<RuleSaveResult> {
  return runCommand(context, async (database) => {
    await writeTransaction(context, database, input);
    const { recurringId } = await getTransaction(database, input.id);
    if (recurringId !== null) return { rule: await getRule(database, recurringId), postedOccurrences: [] };

    const nextDate = getNextDateAfterTransaction(schedule);
    const rule = { ...input, ...schedule, id: context.generateId(), isActive: true, nextDate };
    const result = await writeAndPostRule(context, database, rule);
    await linkTransactionToRule(database, input.id, rule.id);
    return result;
  });
}

export async function pauseRule(context: LedgerContext, ruleId: string): Promise<void> {
  await runCommand(context, (database) =>
    database.updateTable('recurringRules').set({ isActive: 0 }).where('id', '=', ruleId).execute(),
  );
}

/** Continues from today: the dates that passed during the pause never post. */
export function resumeRule(context: LedgerContext, ruleId: string): Promise<RuleSaveResult> {
  return runCommand(context, async (database) => {
    const rule = await getRule(database, ruleId);
    const nextDate = getNextDateAfterSave(rule, rule, context.clock.getToday());
    return writeAndPostRule(context, database, { ...rule, isActive: true, nextDate });
  });
}

/** Foreign keys delete the rule's split parts, and unlink the rows that it posted. */
export async function deleteRule(context: LedgerContext, ruleId: string): Promise<void> {
  await runCommand(context, (database) => database.deleteFrom('recurringRules').where('id', '=', ruleId).execute());
}
