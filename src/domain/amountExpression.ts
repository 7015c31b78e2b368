import { MAX_WHOLE_DIGIT_COUNT } from './money';

/** An expression is the keys that the user pressed, such as `12.5+3×2`, with `.` as the decimal separator. */
export type Operator = '+' | '−' | '×' | '÷';
export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | Operator | '.' | 'backspace';

const OPERATOR_PATTERN = /[+−×÷]/;
const TRAILING_OPERATOR_PATTERN = /[+−×÷]$/;
const MAX_EXPRESSION_LENGTH = 80;
/** A multiplier or divisor is not money, so it can be a rate such as 1.0825. */
const MAX_FACTOR_FRACTION_DIGIT_COUNT = 4;

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function hasOperator(expression: string): boolean {
  return OPERATOR_PATTERN.test(expression);
}

function appendToOperand(expression: string, key: string, exponent: number): string {
  const prefix = expression.replace(/[\d.]*$/, '');
  const operand = (expression.slice(prefix.length) + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
  const maxFractionLength = /[×÷]$/.test(prefix) ? MAX_FACTOR_FRACTION_DIGIT_COUNT : exponent;
  const [whole = '', fraction, extraPart] = operand.split('.');
  const isFractionValid = fraction === undefined || (maxFractionLength > 0 && fraction.length <= maxFractionLength);
  const isValid = whole.length <= MAX_WHOLE_DIGIT_COUNT && isFractionValid && extraPart === undefined;
  return isValid ? prefix + operand : expression;
}

/** Returns expression after a press of key. A key that would make it invalid has no effect. */
export function applyAmountKey(expression: string, key: AmountKey, exponent: number): string {
  if (key === 'backspace') return expression.slice(0, -1);
  if (expression.length >= MAX_EXPRESSION_LENGTH) return expression;
  if (!hasOperator(key)) return appendToOperand(expression, key, exponent);
  return expression === '' ? '' : expression.replace(TRAILING_OPERATOR_PATTERN, '') + key;
}

function evaluateProduct(term: string): Fraction {
  let numerator = term.startsWith('−') ? -1n : 1n;
  let denominator = 1n;
  for (const [, operator, whole = '', fraction = ''] of term.matchAll(/([×÷]?)(\d+)\.?(\d*)/g)) {
    const digits = BigInt(whole + fraction);
    const scale = BigInt(10 ** fraction.length);
    numerator *= operator === '÷' ? scale : digits;
    denominator *= operator === '÷' ? digits : scale;
  }
  return { numerator, denominator };
}

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

/**
 * Returns the value in minor units, computed exactly and then rounded half away from zero. × and ÷ bind first.
 * An empty expression is 0 and a trailing operator is ignored. Returns null for a division by zero.
 */
export function evaluateAmountExpression(expression: string, exponent: number): number | null {
  const terms = expression.match(/[+−]?[^+−]+/g) ?? [];
  const { numerator, denominator } = terms
    .map(evaluateProduct)
    .reduce(addFractions, { numerator: 0n, denominator: 1n });
  if (denominator === 0n) return null;
  const roundingOffset = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator * BigInt(10 ** exponent) + roundingOffset) / (2n * denominator));
}
