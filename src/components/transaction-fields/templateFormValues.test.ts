import { getCurrency } from '../../domain/currency';
import {
  createBlankTemplate,
  getKindChanges,
  getNewPayeeChanges,
  getPayeeChanges,
  toTemplateFormValues,
} from './templateFormValues';

const currency = getCurrency('USD');
const BLANK_VALUES = toTemplateFormValues(createBlankTemplate('checking'), currency);
const PAYEE = { name: 'Gym', lastAmountMinor: 42_00, lastCategoryId: 'fitness', lastKind: 'expense' };

function pickPayee(fields) {
  const values = { ...BLANK_VALUES, ...fields };
  return { ...values, ...getPayeeChanges(values, PAYEE, { isFillAmountEnabled: true, currency }) };
}

test('a payee fills in its last category', () => {
  expect(pickPayee({}).categoryId).toBe('fitness');
});

test('a payee does not fill in a category of another kind', () => {
  expect(pickPayee({ kind: 'income' }).categoryId).toBeNull();
});

test('a payee does not replace a picked category', () => {
  expect(pickPayee({ categoryId: 'gifts', isCategoryPicked: true }).categoryId).toBe('gifts');
});

test('a payee does not replace a typed amount', () => {
  expect(pickPayee({ amountExpression: '7', amountSource: 'typed' }).amountExpression).toBe('7');
});

test('a payee replaces the amount that another payee filled in', () => {
  expect(pickPayee({ amountExpression: '7', amountSource: 'automatic' }).amountExpression).toBe('42.00');
});

test('a new payee clears a category that was not picked', () => {
  expect(getNewPayeeChanges(pickPayee({}), 'Plumber')).toEqual({ payeeName: 'Plumber', categoryId: null });
});

test('changing an expense to income clears the category and reverses the direction', () => {
  const values = { ...BLANK_VALUES, categoryId: 'fitness' };

  expect(getKindChanges(values, values, 'income')).toMatchObject({ categoryId: null, direction: 'inflow' });
});

test.each([
  ['automatic', 'inflow'],
  ['stored', 'outflow'],
])('a card expense with amountSource %s becomes a transfer with direction %s', (amountSource, expectedDirection) => {
  const values = { ...BLANK_VALUES, amountSource };

  expect(getKindChanges(values, values, 'transfer', { isLiabilityAccount: true }).direction).toBe(expectedDirection);
});

test('returning to the initial kind restores a refund', () => {
  const refund = { ...BLANK_VALUES, direction: 'inflow', categoryId: 'fitness' };

  expect(getKindChanges({ ...BLANK_VALUES, kind: 'income' }, refund, 'expense')).toMatchObject({
    categoryId: 'fitness',
    direction: 'inflow',
  });
});
