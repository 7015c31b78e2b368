import { sql, type RawBuilder } from 'kysely';
import { runReadTransaction } from '../../database/runReadTransaction';
import type { Database } from '../../database/tables';
import type { IsoDate } from '../../domain/dates';
import { getNextPostingDate, type RecurringRule } from '../../domain/recurringRule';

/** Returns the rules that satisfy condition, with their split parts, in the order of getRules. */
function getRulesWhere(database: Database, condition: RawBuilder<boolean>): Promise<RecurringRule[]> {
  return runReadTransaction(database, async (snapshot) => {
    const rules = snapshot.selectFrom('recurringRules').where(condition);
    const rows = await rules
      .selectAll()
      .orderBy('direction')
      .orderBy('kind', 'desc')
      .orderBy('payeeName')
      .orderBy('id')
      .execute();
    const splitRows = await snapshot
      .selectFrom('ruleSplits')
      .selectAll()
      .where('ruleId', 'in', rules.select('id'))
      .orderBy('partIndex')
      .execute();
    const splitRowsByRuleId = Map.groupBy(splitRows, (row) => row.ruleId);
    return rows.map((row) => ({
      ...row,
      isActive: row.isActive === 1,
      splits: (splitRowsByRuleId.get(row.id) ?? []).map(({ ruleId, partIndex, ...part }) => part),
    }));
  });
}

/** Returns every rule. Inflows come first, which is the order of posting within a day. */
export function getRules(database: Database): Promise<RecurringRule[]> {
  return getRulesWhere(database, sql`TRUE`);
}

export function getActiveRules(database: Database): Promise<RecurringRule[]> {
  return getRulesWhere(database, sql`isActive = 1`);
}

export async function hasDueRule(database: Database, today: IsoDate): Promise<boolean> {
  return (await getActiveRules(database)).some((rule) => getNextPostingDate(rule) <= today);
}

export async function findRule(database: Database, ruleId: string): Promise<RecurringRule | null> {
  const [rule] = await getRulesWhere(database, sql`id = ${ruleId}`);
  return rule ?? null;
}

/** Throws if ruleId does not exist. */
export async function getRule(database: Database, ruleId: string): Promise<RecurringRule> {
  const rule = await findRule(database, ruleId);
  if (rule === null) throw new Error(`ruleId ${ruleId} does not exist`);
  return rule;
}
