import { negateAmount, parseAmountMinor } from '../../domain/money';
import type { Direction } from '../../domain/transaction';
import { isCurrencyLabel } from './currencyLabels';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

interface AmountParts {
  /** Digits with their grouping and decimal marks. */
  numberText: string;
  /** Parentheses count as a minus. */
  sign: '+' | '-' | null;
  /** From a CR or DR beside the number. */
  markedDirection: Direction | null;
  /** An upper-case code or symbol, or empty. */
  currencyLabel: string;
}

const MAX_AMOUNT_LENGTH = 40;
/** Most cells have this form, which needs none of the normalization that AMOUNT_PATTERN does. */
const PLAIN_AMOUNT_PATTERN = /^-?\d[\d.,]*\d$/;
const AMOUNT_PATTERN = /^(\D*?(?:[A-Z]\.)?)([.,]?\d(?:[\d.,' ]*\d)?(?:E[+-]?\d\d?)?)(\D*)$/;
const MINUS_PATTERN = /[-−–—]|\(.*\)/;
const DIRECTION_MARK_PATTERN = /\b(CR?|D[RB]?)\b/;
/** Groups have three digits, or two before the last group as in India. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d+))?(E.+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?(E.+)?$/,
};
/** Digits past this are the rounding error of a spreadsheet's binary floating point. */
const MAX_FRACTION_LENGTH = 6;

/** Returns null if text is not a number with, at most, a sign, a direction mark and a currency. */
export function splitAmountText(text: string): AmountParts | null {
  if (text === '' || text.length > MAX_AMOUNT_LENGTH) return null;
  if (PLAIN_AMOUNT_PATTERN.test(text)) {
    const sign = text.startsWith('-') ? '-' : null;
    return { numberText: text.replace('-', ''), currencyLabel: '', sign, markedDirection: null };
  }
  const match = AMOUNT_PATTERN.exec(text.normalize('NFKC').toUpperCase().replaceAll('’', "'"));
  if (match === null) return null;
  const [, prefix = '', numberText = '', suffix = ''] = match;
  const affixes = `${prefix} ${suffix}`;
  const currencyLabel = affixes.replace(DIRECTION_MARK_PATTERN, '').replace(/[-−–—+().'\s]/g, '');
  if (currencyLabel !== '' && !isCurrencyLabel(currencyLabel)) return null;

  const parts: AmountParts = { numberText, currencyLabel, sign: null, markedDirection: null };
  if (affixes.includes('+')) parts.sign = '+';
  if (MINUS_PATTERN.test(affixes)) parts.sign = '-';
  const directionMark = DIRECTION_MARK_PATTERN.exec(affixes)?.[0];
  if (directionMark) parts.markedDirection = directionMark.startsWith('C') ? 'inflow' : 'outflow';
  return parts;
}

export function isAmountText(text: string): boolean {
  const parts = splitAmountText(text);
  return parts !== null && DECIMAL_MARKS.some((decimalMark) => NUMBER_PATTERNS[decimalMark].test(parts.numberText));
}

/** Returns the minor units of text with the sign as written, or null if it is not an amount at exponent. */
export function parseAmount(text: string, decimalMark: DecimalMark, exponent: number): number | null {
  const parts = splitAmountText(text);
  const match = parts && NUMBER_PATTERNS[decimalMark].exec(parts.numberText);
  if (!match) return null;
  const [, whole = '', fraction = '', powerOfTen = ''] = match;
  const decimalText = `${whole.replace(/\D/g, '')}.${fraction}`;
  const isFloatingPoint = powerOfTen !== '' || fraction.length > MAX_FRACTION_LENGTH;
  const amountMinor = parseAmountMinor(
    isFloatingPoint ? Number(decimalText + powerOfTen).toFixed(MAX_FRACTION_LENGTH) : decimalText,
    exponent,
  );
  return amountMinor !== null && parts.sign === '-' ? negateAmount(amountMinor) : amountMinor;
}
