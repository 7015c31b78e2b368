import * as fc from 'fast-check';
import { getCurrency } from './currency';
import { negateAmount, parseAmountMinor, toDecimalText } from './money';

test.each([
  ['19.99', 'USD', 1999],
  ['20', 'USD', 2000],
  ['.5', 'USD', 50],
  ['1.500', 'USD', 150],
  ['500', 'JPY', 500],
  ['1.234', 'KWD', 1234],
])('parseAmountMinor converts %s %s to %i', (text, currencyCode, expectedMinor) => {
  expect(parseAmountMinor(text, getCurrency(currencyCode).exponent)).toBe(expectedMinor);
});

test.each(['', '.', '-5', '1e3', '1.2.3', '1.005', '9'.repeat(20)])('parseAmountMinor rejects %j', (text) => {
  expect(parseAmountMinor(text, 2)).toBeNull();
});

test('parseAmountMinor inverts toDecimalText', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 99_999_999_999 }),
    fc.constantFrom('USD', 'JPY', 'KWD', 'MGA'),
    (amountMinor, currencyCode) => {
      const currency = getCurrency(currencyCode);
      expect(parseAmountMinor(toDecimalText(amountMinor, currency), currency.exponent)).toBe(amountMinor);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('negateAmount returns positive zero for zero', () => {
  expect(negateAmount(0)).toBe(0);
});
