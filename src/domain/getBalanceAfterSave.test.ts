import { getBalanceAfterSave } from './getBalanceAfterSave';

const ACCOUNT = { id: 'checking', balanceMinor: 100_00 };
const EXPENSE = { accountId: 'checking', peerAccountId: null, direction: 'outflow', amountMinor: 30_00, isVoid: false };

test.each([
  ['a new expense', null, EXPENSE, 70_00],
  ['an edited amount', { ...EXPENSE, amountMinor: 10_00 }, EXPENSE, 80_00],
  ['a voided expense', EXPENSE, { ...EXPENSE, isVoid: true }, 130_00],
  [
    'a transfer in that becomes an expense',
    { ...EXPENSE, accountId: 'savings', peerAccountId: 'checking' },
    EXPENSE,
    40_00,
  ],
])('getBalanceAfterSave projects %s', (_, storedTransaction, editedTransaction, expectedMinor) => {
  expect(getBalanceAfterSave(ACCOUNT, storedTransaction, editedTransaction)).toBe(expectedMinor);
});
