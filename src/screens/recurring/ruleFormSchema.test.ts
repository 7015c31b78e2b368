import { createCheckingLedger } from '../../../test/createTestContext';
import { getRegisterDates, insertRule } from '../../../test/ruleFixtures';
import { createBlankTemplate } from '../../components/transaction-fields/templateFormValues';
import { getCurrency } from '../../domain/currency';
import { createMoneyFormatter } from '../../domain/moneyFormatter';
import { createSchedule } from '../../domain/schedule';
import { postDueOccurrences } from '../../ledger/rules/posting';
import { saveRule } from '../../ledger/rules/ruleCommands';
import { getRule } from '../../ledger/rules/ruleQueries';
import { createRuleFormSchema, toRuleFormValues, type RuleFormValues } from './ruleFormSchema';

const USD = getCurrency('USD');
const schema = createRuleFormSchema(createMoneyFormatter('en-US', USD));
const RULE = {
  ...createBlankTemplate('checking'),
  ...createSchedule('monthly', '2026-03-10'),
  id: 'rent',
  payeeName: 'Rent',
  amountMinor: 10_00,
  nextDate: '2026-04-10',
  isActive: true,
};

function parseChanges(changes: Partial<RuleFormValues>) {
  return schema.safeParse({ ...toRuleFormValues(RULE, USD), ...changes });
}

test('a rule from January 31 keeps anchorDay 31 after an edit in February', async () => {
  const { context, accountId } = await createCheckingLedger('2026-02-10');
  const { id } = await insertRule(context, { accountId, startDate: '2026-01-31' });
  await postDueOccurrences(context);
  const values = toRuleFormValues(await getRule(context.database, id), USD);

  await saveRule(context, schema.parse({ ...values, memo: 'Edited' }));

  context.clock.setToday('2026-04-30');
  await postDueOccurrences(context);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
});

test.each([
  ['2026-03-01', 1, 15],
  ['2026-03-05', 5, 20],
  ['2026-03-15', 15, 31],
  ['2026-03-25', 10, 25],
  ['2026-03-31', 15, 31],
])('a semimonthly schedule from %s defaults to days %i and %i', (date, expectedAnchorDay, expectedSecondAnchorDay) => {
  expect(parseChanges({ frequency: 'semimonthly', date }).data).toMatchObject({
    anchorDay: expectedAnchorDay,
    secondAnchorDay: expectedSecondAnchorDay,
  });
});

test('the schema rejects semimonthlyDays that coincide in February', () => {
  const result = parseChanges({ frequency: 'semimonthly', semimonthlyDays: [29, 31] });

  expect(result.error?.issues).toMatchObject([{ path: ['semimonthlyDays'] }]);
});

test('the schema rejects an endDate before the first scheduled date', () => {
  const result = parseChanges({ date: '2026-03-10', monthlyPattern: 'last_day', endDate: '2026-03-30' });

  expect(result.error?.issues).toMatchObject([{ path: ['endDate'] }]);
});

test('the schema converts nth_weekday on a fifth weekday to last_weekday', () => {
  expect(parseChanges({ date: '2026-03-30', monthlyPattern: 'nth_weekday' }).data?.monthlyPattern).toBe('last_weekday');
});

test('the schema resets the fields that a daily schedule hides', () => {
  const result = parseChanges({ frequency: 'daily', monthlyPattern: 'last_day', weekendShift: 'next_monday' });

  expect(result.data).toMatchObject({ monthlyPattern: 'day_of_month', weekendShift: 'none' });
});

test('toRuleFormValues sets isActive for an ended rule', () => {
  expect(toRuleFormValues({ ...RULE, endDate: '2026-03-31', isActive: false }, USD).isActive).toBe(true);
});
