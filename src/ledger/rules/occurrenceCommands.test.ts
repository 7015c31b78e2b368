import { createCheckingLedger } from '../../../test/createTestContext';
import { getRegisterDates, insertRule } from '../../../test/ruleFixtures';
import { postNextOccurrence, skipNextOccurrence, undoRuleAdvance } from './occurrenceCommands';
import { postDueOccurrences } from './posting';
import { getRule } from './ruleQueries';

test('skipNextOccurrence omits one date', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2026-03-20' });

  await skipNextOccurrence(context, rule);

  context.clock.setToday('2026-04-20');
  await postDueOccurrences(context);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-04-20']);
});

test('postNextOccurrence posts today instead of on the scheduled date', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2026-03-20' });

  await postNextOccurrence(context, rule);

  context.clock.setToday('2026-04-20');
  await postDueOccurrences(context);
  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15', '2026-04-20']);
});

test('a repeated postNextOccurrence posts one row', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2026-03-20' });

  await Promise.all([postNextOccurrence(context, rule), postNextOccurrence(context, rule)]);

  expect(await getRegisterDates(context, accountId)).toEqual(['2026-03-15']);
});

test('postNextOccurrence posts nothing for a paused rule', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2026-03-20', isActive: false });

  await postNextOccurrence(context, rule);

  expect(await getRegisterDates(context, accountId)).toEqual([]);
});

test('undoRuleAdvance deletes the row that was posted early', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2026-03-20' });
  const advance = await postNextOccurrence(context, rule);

  await undoRuleAdvance(context, advance);

  expect(await getRegisterDates(context, accountId)).toEqual([]);
});

test('undoRuleAdvance reactivates a rule whose last occurrence was skipped', async () => {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const rule = await insertRule(context, { accountId, startDate: '2026-03-20', endDate: '2026-03-20' });
  const advance = await skipNextOccurrence(context, rule);

  await undoRuleAdvance(context, advance);

  expect(await getRule(context.database, rule.id)).toMatchObject({ nextDate: '2026-03-20', isActive: true });
});
