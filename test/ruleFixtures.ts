import type { RuleInput } from '../src/domain/recurringRule';
import { createSchedule, getScheduledDateOnOrAfter } from '../src/domain/schedule';
import type { LedgerContext } from '../src/ledger/LedgerContext';
import { getRule } from '../src/ledger/rules/ruleQueries';
import { writeRule } from '../src/ledger/rules/ruleRecords';
import { getRegisterRows } from './ledgerFixtures';

type RuleFields = Partial<RuleInput> & { accountId: string };

/** Returns a monthly expense of 10.00 that starts today. */
export function buildRuleInput(context: LedgerContext, fields: RuleFields): RuleInput {
  return {
    ...createSchedule('monthly', fields.startDate ?? context.clock.getToday()),
    id: context.generateId(),
    kind: 'expense',
    direction: 'outflow',
    peerAccountId: null,
    payeeName: 'Rent',
    categoryId: null,
    splits: [],
    amountMinor: 10_00,
    memo: null,
    isActive: true,
    ...fields,
  };
}

/** Stores a rule without posting its due occurrences, and returns it. */
export async function insertRule(context: LedgerContext, fields: RuleFields) {
  const input = buildRuleInput(context, fields);
  await writeRule(context.database, { ...input, nextDate: getScheduledDateOnOrAfter(input, input.startDate) });
  return getRule(context.database, input.id);
}

/** Returns the date of every row of the register, oldest first. */
export async function getRegisterDates(context: LedgerContext, accountId: string) {
  return (await getRegisterRows(context, accountId)).map((row) => row.date).reverse();
}
