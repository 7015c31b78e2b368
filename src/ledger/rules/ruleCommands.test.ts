import { createCheckingLedger } from '../../../test/createTestContext';
import { getCategoryId, getRegisterRows } from '../../../test/ledgerFixtures';
import { buildRuleInput, getRegisterDates, insertRule } from '../../../test/ruleFixtures';
import { createSchedule } from '../../domain/schedule';
import type { LedgerContext } from '../LedgerContext';
import { getRecentPayees } from '../payees/payeeSuggestions';
import { postDueOccurrences } from './posting';
import { deleteRule, pauseRule, resumeRule, saveRecurringTransaction, saveRule } from './ruleCommands';
import { getRules } from './ruleQueries';

function buildMonthlyTransaction(context: LedgerContext, accountId: string, date: string) {
  const template = buildRuleInput(context, { accountId });
  return { ...template, date, checkNumber: '101', isVoid: false, schedule: createSchedule('monthly', date) };
}

test('saveRule posts the past occurrences of a new rule', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');

  await saveRule(context, buildRuleInput(context, { accountId, startDate: '2025-12-15' }));

  expect(await getRegisterDates(context, accountId)).toEqual(['2025-12-15', '2026-01-15', '2026-02-15', '2026-03-15']);
});

test('a repeated saveRule adds no second rule or row', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const input = buildRuleInput(context, { accountId });

  await Promise.all([saveRule(context, input), saveRule(context, input)]);

  expect(await getRules(context.database)).toHaveLength(1);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
});

test('saveRule records the payee for autocomplete', async () => {
  const { context, accountId } = await createCheckingLedger();

  await saveRule(context, buildRuleInput(context, { accountId, payeeName: 'Gym', amountMinor: 42_00 }));

  expect(await getRecentPayees(context.database, 'expense')).toMatchObject([{ name: 'Gym', lastAmountMinor: 42_00 }]);
});

test('saveRule posts nothing for an inactive rule', async () => {
  const { context, accountId } = await createCheckingLedger();

  await saveRule(context, buildRuleInput(context, { accountId, isActive: false }));

  expect(await getRegisterDates(context, accountId)).toEqual([]);
});

test('saveRule changes later occurrences and no posted row', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const { rule } = await saveRule(context, buildRuleInput(context, { accountId, amountMinor: 10_00 }));

  await saveRule(context, { ...rule, amountMinor: 12_00 });

  context.clock.setToday('2026-04-15');
  await postDueOccurrences(context);
  expect(await getRegisterRows(context, accountId)).toMatchObject([{ amountMinor: 12_00 }, { amountMinor: 10_00 }]);
});

test('saveRule continues an ended rule from today when endDate is removed', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const input = buildRuleInput(context, { accountId, startDate: '2026-01-10', endDate: '2026-01-31' });
  await saveRule(context, input);

  const result = await saveRule(context, { ...input, endDate: null });

  expect(result).toMatchObject({ rule: { isActive: true, nextDate: '2026-04-10' }, postedOccurrences: [] });
});

test('saveRule stores no categoryId on a split rule', async () => {
  const { context, accountId } = await createCheckingLedger();
  const categoryId = await getCategoryId(context, 'Rent');
  const splits = [
    { categoryId, amountMinor: 7_00, memo: null },
    { categoryId: null, amountMinor: 3_00, memo: null },
  ];

  await saveRule(context, buildRuleInput(context, { accountId, categoryId, amountMinor: 10_00, splits }));

  expect(await getRules(context.database)).toMatchObject([{ categoryId: null }]);
});

test('saveRule rejects splits that do not sum to amountMinor', async () => {
  const { context, accountId } = await createCheckingLedger();
  const splits = [7_00, 2_00].map((amountMinor) => ({ categoryId: null, amountMinor, memo: null }));

  const saving = saveRule(context, buildRuleInput(context, { accountId, amountMinor: 10_00, splits }));

  await expect(saving).rejects.toThrow('splits must sum to amountMinor 1000, received 900');
});

test('saveRecurringTransaction makes the saved row the first occurrence', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');

  await saveRecurringTransaction(context, buildMonthlyTransaction(context, accountId, '2026-03-15'));

  await postDueOccurrences(context);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
  expect(await getRules(context.database)).toMatchObject([{ nextDate: '2026-04-15' }]);
});

test('a repeated saveRecurringTransaction adds no second rule or row', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const input = buildMonthlyTransaction(context, accountId, '2026-02-15');

  await Promise.all([saveRecurringTransaction(context, input), saveRecurringTransaction(context, input)]);

  expect(await getRules(context.database)).toHaveLength(1);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-02-15', '2026-03-15']);
});

test('saveRecurringTransaction does not repeat checkNumber', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');

  await saveRecurringTransaction(context, buildMonthlyTransaction(context, accountId, '2026-02-15'));

  expect(await getRegisterRows(context, accountId)).toMatchObject([{ checkNumber: null }, { checkNumber: '101' }]);
});

test('saveRecurringTransaction stores no row if the rule is rejected', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const input = buildMonthlyTransaction(context, accountId, '2026-03-15');

  const saving = saveRecurringTransaction(context, { ...input, schedule: { ...input.schedule, anchorDay: 32 } });

  await expect(saving).rejects.toThrow('CHECK constraint failed');
  expect(await getRegisterDates(context, accountId)).toEqual([]);
});

test('pauseRule stops posting', async () => {
  const { context, accountId } = await createCheckingLedger();
  const rule = await insertRule(context, { accountId });

  await pauseRule(context, rule.id);

  expect(await postDueOccurrences(context)).toEqual([]);
});

test('resumeRule continues from today', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2025-12-15', isActive: false });

  await resumeRule(context, rule.id);

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
});

test('deleteRule keeps the posted rows', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const { rule } = await saveRule(context, buildRuleInput(context, { accountId }));

  await deleteRule(context, rule.id);

  expect(await getRules(context.database)).toEqual([]);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
});
