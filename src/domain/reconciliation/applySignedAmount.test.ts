import type { TransactionInput } from '../transaction';
import { applySignedAmount } from './applySignedAmount';

const EXPENSE: TransactionInput = {
  id: 'expense',
  accountId: 'checking',
  kind: 'expense',
  direction: 'outflow',
  peerAccountId: null,
  payeeName: 'Corner Market',
  categoryId: 'groceries',
  splits: [],
  amountMinor: 54_00,
  date: '2026-03-15',
  checkNumber: null,
  memo: null,
  isVoid: false,
};

test('applySignedAmount changes amountMinor alone if the sign is unchanged', () => {
  expect(applySignedAmount(EXPENSE, -45_00)).toEqual({ ...EXPENSE, amountMinor: 45_00 });
});

test('applySignedAmount reverses an expense to uncategorized income', () => {
  expect(applySignedAmount(EXPENSE, 54_00)).toMatchObject({ kind: 'income', direction: 'inflow', categoryId: null });
});

test('applySignedAmount reverses income to an uncategorized expense', () => {
  const income: TransactionInput = { ...EXPENSE, kind: 'income', direction: 'inflow', categoryId: 'salary' };

  expect(applySignedAmount(income, -54_00)).toMatchObject({ kind: 'expense', direction: 'outflow', categoryId: null });
});

test('applySignedAmount reverses a refund to an expense in the same category', () => {
  expect(applySignedAmount({ ...EXPENSE, direction: 'inflow' }, -54_00)).toEqual(EXPENSE);
});

test('applySignedAmount reverses the direction of a transfer', () => {
  const transfer: TransactionInput = { ...EXPENSE, kind: 'transfer', peerAccountId: 'savings', categoryId: null };

  expect(applySignedAmount(transfer, 54_00)).toEqual({ ...transfer, direction: 'inflow' });
});
