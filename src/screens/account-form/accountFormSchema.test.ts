import { getCurrency } from '../../domain/currency';
import { createMoneyFormatter } from '../../domain/moneyFormatter';
import { createAccountFormSchema } from './accountFormSchema';

function parseForm({ name = 'New', type = 'checking', text = '', isNegative = false }) {
  const formatter = createMoneyFormatter('en-US', getCurrency('USD'));
  const schema = createAccountFormSchema('new', [{ id: 'existing', name: 'Savings' }], formatter);
  return schema.safeParse({ name, type, openingDate: '2026-03-15', openingBalance: { text, isNegative } });
}

test.each([
  [{ type: 'checking', text: '' }, 0],
  [{ type: 'checking', text: '12.50', isNegative: true }, -12_50],
  [{ type: 'credit_card', text: '500' }, -500_00],
  [{ type: 'credit_card', text: '0' }, 0],
  [{ type: 'loan', text: '5', isNegative: true }, 5_00],
])('the form converts %j to openingBalanceMinor %i', (values, expectedMinor) => {
  expect(parseForm(values).data.openingBalanceMinor).toBe(expectedMinor);
});

test.each([
  [{ name: '  ' }, 'Enter a name for this account.'],
  [{ name: 'x'.repeat(41) }, 'Use 40 characters or fewer.'],
  [{ name: 'SAVINGS' }, 'You already have an account with this name.'],
  [{ text: '1.234' }, 'Enter an amount such as 1250.50.'],
  [{ text: '1000000000' }, 'Enter an amount up to $999,999,999.99.'],
])('the form rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error.issues).toMatchObject([{ message: expectedMessage }]);
});
