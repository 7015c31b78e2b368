import { computeNetWorth, groupActiveAccounts } from './accountTotals';

const ACCOUNTS = [
  { type: 'loan', balanceMinor: -300_00, isArchived: false },
  { type: 'credit_card', balanceMinor: -50_00, isArchived: true },
  { type: 'checking', balanceMinor: -10_00, isArchived: false },
  { type: 'savings', balanceMinor: 500_00, isArchived: true },
];

test('computeNetWorth classifies by account type and includes archived accounts', () => {
  expect(computeNetWorth(ACCOUNTS)).toEqual({ assetsMinor: 490_00, liabilitiesMinor: 350_00, netWorthMinor: 140_00 });
});

test('groupActiveAccounts orders by account type and omits archived accounts', () => {
  expect(groupActiveAccounts(ACCOUNTS).map((group) => group.type)).toEqual(['checking', 'loan']);
});
