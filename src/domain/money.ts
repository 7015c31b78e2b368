import { dinero, toDecimal } from 'dinero.js';
import type { Currency } from './currency';

export const MAX_WHOLE_DIGIT_COUNT = 9;

/** Returns the largest amount of one transaction: 999,999,999.99 for exponent 2. */
export function getMaxAmountMinor(exponent: number): number {
  return 10 ** (MAX_WHOLE_DIGIT_COUNT + exponent) - 1;
}

/**
 * Converts unsigned decimal text with a `.` separator to minor units, with no floating-point step.
 * Returns null if decimalText is not such a number, or has non-zero digits past exponent.
 */
export function parseAmountMinor(decimalText: string, exponent: number): number | null {
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimalText)) return null;
  const [whole = '', fraction = ''] = decimalText.split('.');
  if (/[1-9]/.test(fraction.slice(exponent))) return null;
  const amountMinor = Number(whole + fraction.slice(0, exponent).padEnd(exponent, '0'));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Returns locale-independent text such as `-1234.50`. */
export function toDecimalText(amountMinor: number, currency: Currency): string {
  return toDecimal(dinero({ amount: amountMinor, currency: { ...currency, base: 10 } }));
}

/** Unlike unary minus, never returns negative zero. */
export function negateAmount(amountMinor: number): number {
  return 0 - amountMinor;
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((totalMinor, amountMinor) => totalMinor + amountMinor, 0);
}
