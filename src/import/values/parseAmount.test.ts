import { parseAmount } from './parseAmount';

test.each([
  '-1234.5',
  '-1,234.50',
  '−1234.50',
  '(1,234.50)',
  '1234.50-',
  '$-1,234.50',
  '-$1,234.50',
  '($1,234.50)',
  "CHF -1'234.50",
  '-1234.50 USD',
  '-1.2345E+03',
  '-1234.4999999999998',
])('parseAmount reads %s with a decimal point', (text) => {
  expect(parseAmount(text, '.', 2)).toBe(-1234_50);
});

test.each(['1234,5', '1.234,50', '1\u00a0234,50 €', '+ 1234,50', 'kr. 1.234,50'])(
  'parseAmount reads %s with a decimal comma',
  (text) => {
    expect(parseAmount(text, ',', 2)).toBe(1234_50);
  },
);

test('parseAmount reads Indian digit grouping', () => {
  expect(parseAmount('1,23,456.00', '.', 2)).toBe(123_456_00);
});

test('parseAmount scales by exponent', () => {
  expect(parseAmount('500', '.', 0)).toBe(500);
  expect(parseAmount('1.234', '.', 3)).toBe(1234);
});

test.each(['', 'NaN', '#VALUE!', 'about 12.00', '12,5', '1.234', '1.2.3', '1E+99'])(
  'parseAmount rejects "%s"',
  (text) => {
    expect(parseAmount(text, '.', 2)).toBeNull();
  },
);
