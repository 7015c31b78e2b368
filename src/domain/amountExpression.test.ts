import { applyAmountKey, evaluateAmountExpression } from './amountExpression';

function applyKeys(keys, exponent = 2) {
  return [...keys].reduce((expression, key) => applyAmountKey(expression, key, exponent), '');
}

test.each([
  ['drops leading zeros', '007', '7'],
  ['puts a zero before a leading separator', '.5', '0.5'],
  ['ignores a second separator', '1.2.3', '1.23'],
  ['ignores digits past the exponent', '1.239', '1.23'],
  ['ignores a tenth whole digit', '1234567891', '123456789'],
  ['ignores a leading operator', '+5', '5'],
  ['replaces a trailing operator', '5+×2', '5×2'],
  ['allows four fraction digits in a factor', '5×1.08255', '5×1.0825'],
])('applyAmountKey %s', (_, keys, expectedExpression) => {
  expect(applyKeys(keys)).toBe(expectedExpression);
});

test('applyAmountKey ignores the separator for exponent 0', () => {
  expect(applyKeys('5.', 0)).toBe('5');
});

test.each([
  ['', 0],
  ['10÷3', 333],
  ['20÷3', 667],
  ['0.1+0.2', 30],
  ['2+3×4', 1400],
  ['10÷3×3', 1000],
  ['0.05÷2', 3],
  ['5×', 500],
  ['5−7', -200],
  ['5÷0', null],
])('evaluateAmountExpression evaluates %j to %p', (expression, expectedMinor) => {
  expect(evaluateAmountExpression(expression, 2)).toBe(expectedMinor);
});
