import * as fc from 'fast-check';
import { createCheckingLedger } from '../../../test/createTestContext';
import { getRegisterRows, insertAccount } from '../../../test/ledgerFixtures';
import { insertRule } from '../../../test/ruleFixtures';
import { addDays } from '../../domain/dates';
import { FREQUENCIES, MONTHLY_PATTERNS, WEEKEND_SHIFTS } from '../../domain/schedule';
import { getProjections } from './getProjections';
import { postDueOccurrences } from './posting';

const DAY_COUNT = 90;

/** Covers a leap day and two year ends. */
const todayArbitrary = fc.nat(730).map((offset) => addDays('2027-01-01', offset));
const launchOffsetsArbitrary = fc
  .array(fc.nat(DAY_COUNT), { minLength: 1, maxLength: 6 })
  .map((offsets) => [...offsets, DAY_COUNT]);
const ruleArbitrary = fc.record({
  kindAndDirection: fc.constantFrom(
    { kind: 'expense', direction: 'outflow' },
    { kind: 'expense', direction: 'inflow' },
    { kind: 'income', direction: 'inflow' },
    { kind: 'transfer', direction: 'outflow' },
    { kind: 'transfer', direction: 'inflow' },
  ),
  amountMinor: fc.integer({ min: 1, max: 500_00 }),
  frequency: fc.constantFrom(...FREQUENCIES),
  anchorDay: fc.integer({ min: 1, max: 31 }),
  secondAnchorDay: fc.integer({ min: 1, max: 31 }),
  monthlyPattern: fc.constantFrom(...MONTHLY_PATTERNS),
  weekendShift: fc.constantFrom(...WEEKEND_SHIFTS),
  startOffset: fc.integer({ min: -60, max: 60 }),
  endOffset: fc.option(fc.integer({ min: -30, max: 120 }), { freq: 2 }),
});

async function createLedgerWithRules(today: string, rules) {
  const { context, accountId } = await createCheckingLedger(today);
  const savings = await insertAccount(context, { name: 'Savings' });
  for (const { kindAndDirection, startOffset, endOffset, ...fields } of rules) {
    await insertRule(context, {
      ...fields,
      ...kindAndDirection,
      accountId,
      peerAccountId: kindAndDirection.kind === 'transfer' ? savings.id : null,
      secondAnchorDay: fields.frequency === 'semimonthly' ? fields.secondAnchorDay : null,
      startDate: addDays(today, startOffset),
      endDate: endOffset === null ? null : addDays(today, endOffset),
    });
  }
  return context;
}

/** launchOffsets are unordered, so the clock also moves backwards. */
async function expectPostingToMatchProjections(today: string, rules, launchOffsets: number[]) {
  const context = await createLedgerWithRules(today, rules);
  const projections = await getProjections(context.database, today, DAY_COUNT);
  let latestOffset = 0;

  for (const offset of launchOffsets) {
    context.clock.setToday(addDays(today, offset));
    await postDueOccurrences(context);

    latestOffset = Math.max(latestOffset, offset);
    const latestDate = addDays(today, latestOffset);
    for (const { account, entries } of projections) {
      const rows = (await getRegisterRows(context, account.id)).reverse();
      const expectedEntries = entries.filter((entry) => entry.date <= latestDate);
      expect(rows.map((row) => [row.date, row.signedAmountMinor, row.runningBalanceMinor])).toEqual(
        expectedEntries.map((entry) => [entry.date, entry.effectMinor, entry.balanceMinor]),
      );
    }
  }
  await context.database.destroy();
}

test('launches on any sequence of days post exactly the dates, amounts and balances that were projected', async () => {
  const rulesArbitrary = fc.array(ruleArbitrary, { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(todayArbitrary, rulesArbitrary, launchOffsetsArbitrary, expectPostingToMatchProjections),
    {
      seed: 20270121,
      numRuns: 100,
    },
  );
});
