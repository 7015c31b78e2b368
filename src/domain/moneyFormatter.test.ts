import { getCurrency } from './currency';
import { createMoneyFormatter } from './moneyFormatter';

test.each([
  ['en-US', 'USD', -99_999_999_999, '−$999,999,999.99'],
  ['en-US', 'USD', -0, '$0.00'],
  ['en-US', 'JPY', 500, '¥500'],
  ['de-DE', 'EUR', 123_456, '1.234,56\u00a0€'],
  ['ja-JP', 'USD', 100_00, '$100.00'],
])('formatMoney in %s formats %s %d as %s', (languageTag, currencyCode, amountMinor, expectedText) => {
  expect(createMoneyFormatter(languageTag, getCurrency(currencyCode)).formatMoney(amountMinor)).toBe(expectedText);
});

test('formatSignedMoney adds a plus sign only above zero', () => {
  const { formatSignedMoney } = createMoneyFormatter('en-US', getCurrency('USD'));

  expect([1, 0, -1].map(formatSignedMoney)).toEqual(['+$0.01', '$0.00', '−$0.01']);
});
