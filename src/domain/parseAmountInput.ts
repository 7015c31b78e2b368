import { parseAmountMinor } from './money';

export interface AmountNotation {
  exponent: number;
  decimalSeparator: string;
}

/**
 * Removes currency symbols and digit grouping from typed text, and makes its decimal separator `.`.
 * The other mark is grouping only before exactly three digits, because a keyboard may offer only that mark.
 */
export function normalizeAmountInput(text: string, decimalSeparator: string): string {
  const groupSeparatorPattern = decimalSeparator === ',' ? /\.(?=\d{3}(?!\d))/g : /,(?=(\d{2},)*\d{3}(?!\d))/g;
  return text
    .replace(/[\p{Sc}\s'’]/gu, '')
    .replace(groupSeparatorPattern, '')
    .replace(decimalSeparator, '.')
    .replace(',', '.');
}

/** Returns the minor units of an unsigned amount that the user typed, or null if text is not one. */
export function parseAmountInput(text: string, { exponent, decimalSeparator }: AmountNotation): number | null {
  return parseAmountMinor(normalizeAmountInput(text, decimalSeparator), exponent);
}
