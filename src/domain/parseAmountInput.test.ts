import { parseAmountInput } from './parseAmountInput';

test.each([
  ['12,5', ',', 1250],
  ['1.234,56 €', ',', 123_456],
  ['12.5', ',', 1250],
  ['$1,234.56', '.', 123_456],
  ['1,23,456.00', '.', 12_345_600],
  ['12,5', '.', 1250],
  ['1,2345', '.', null],
  ['twelve', '.', null],
])('parseAmountInput converts %j with decimalSeparator %j to %p', (text, decimalSeparator, expectedMinor) => {
  expect(parseAmountInput(text, { exponent: 2, decimalSeparator })).toBe(expectedMinor);
});
