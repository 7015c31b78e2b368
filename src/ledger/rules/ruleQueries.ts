import { runReadTransaction } from '../../database/runReadTransaction';
import type { Database } from '../../database/tables';
import type { IsoDate } from '../../domain/dates';
import { getNextPostingDate, type RecurringRule } from '../../domain/recurringRule';

/** Returns every rule with its split parts. Inflows come first, which is the order of posting within a day. */
export function getRules(database: Database): Promise<RecurringRule[]> {
  return runReadTransaction(database, async (snapshot) => {
    const rows = await snapshot
      .selectFrom('recurringRules')
      .selectAll()
      .orderBy('direction')
      .orderBy('kind', 'desc')
      .orderBy('payeeName')
      .orderBy('id')
      .execute();
    const splitRows = await snapshot.selectFrom('ruleSplits').selectAll().orderBy('partIndex').execute();
    const splitRowsByRuleId = Map.groupBy(splitRows, (row) => row.ruleId);
    return rows.map((row) => ({
      ...row,
      isActive: row.isActive === 1,
      splits: (splitRowsByRuleId.get(row.id) ?? []).map(({ ruleId, partIndex, ...part }) => part),
    }));
  });
}

export async function getActiveRules(database: Database): Promise<RecurringRule[]> {
  return (await getRules(database)).filter((rule) => rule.isActive);
}

export async function hasDueRule(database: Database, today: IsoDate): Promise<boolean> {
  return (await getActiveRules(database)).some((rule) => getNextPostingDate(rule) <= today);
}

export async function findRule(database: Database, ruleId: string): Promise<RecurringRule | null> {
  return (await getRules(database)).find((rule) => rule.id === ruleId) ?? null;
}

/** Throws if ruleId does not exist. */
export async function getRule(database: Database, ruleId: string): Promise<RecurringRule> {
  const rule = await findRule(database, ruleId);
  if (rule === null) throw new Error(`ruleId ${ruleId} does not exist`);
  return rule;
}
