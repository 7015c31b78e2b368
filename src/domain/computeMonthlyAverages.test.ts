import { computeMonthlyAverages } from './computeMonthlyAverages';

const EXPENSE = {
  accountId: 'checking',
  peerAccountId: null,
  kind: 'expense',
  direction: 'outflow',
  frequency: 'monthly',
  isActive: true,
};
const TRANSFER = { ...EXPENSE, kind: 'transfer', peerAccountId: 'savings', amountMinor: 50_00 };

test('computeMonthlyAverages spreads each frequency over twelve months', () => {
  const rules = [
    { ...EXPENSE, kind: 'income', direction: 'inflow', frequency: 'biweekly', amountMinor: 1200_00 },
    { ...EXPENSE, frequency: 'yearly', amountMinor: 120_00 },
  ];

  expect(computeMonthlyAverages(rules, 'checking')).toEqual({ inflowMinor: 2600_00, outflowMinor: -10_00 });
});

test('computeMonthlyAverages ignores an inactive rule', () => {
  expect(computeMonthlyAverages([{ ...TRANSFER, isActive: false }], 'checking').outflowMinor).toBe(0);
});

test('computeMonthlyAverages counts a transfer as an inflow of peerAccountId', () => {
  expect(computeMonthlyAverages([TRANSFER], 'savings')).toEqual({ inflowMinor: 50_00, outflowMinor: 0 });
});

test('computeMonthlyAverages excludes transfers for a null accountId', () => {
  expect(computeMonthlyAverages([TRANSFER], null)).toEqual({ inflowMinor: 0, outflowMinor: 0 });
});
