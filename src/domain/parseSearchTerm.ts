import { parseAmountMinor } from './money';
import { normalizeAmountInput, type AmountNotation } from './parseAmountInput';
import { foldForSearch, normalizeName } from './text';

/** Inclusive bounds that differ only in their trailing digits, which are 0 in minMinor and 9 in maxMinor. */
export interface AmountRange {
  minMinor: number;
  maxMinor: number;
}

export interface SearchTerm {
  /** Folded text to find in the payee, memo or check number. */
  text: string;
  /** The amounts that the term matches, or null if it is not a number. */
  amountRange: AmountRange | null;
}

/** Omitted fraction digits match any value: `64` covers 64.00 to 64.99, and `64.1` covers 64.10 to 64.19. */
function parseAmountRange(text: string, { exponent, decimalSeparator }: AmountNotation): AmountRange | null {
  const decimalText = normalizeAmountInput(text.replace(/^[-+−]/, ''), decimalSeparator);
  const minMinor = parseAmountMinor(decimalText, exponent);
  if (minMinor === null) return null;
  const omittedDigitCount = Math.max(exponent - (decimalText.split('.')[1]?.length ?? 0), 0);
  return { minMinor, maxMinor: minMinor + 10 ** omittedDigitCount - 1 };
}

/** Returns null if input is blank. */
export function parseSearchTerm(input: string, notation: AmountNotation): SearchTerm | null {
  const text = normalizeName(input);
  return text === '' ? null : { text: foldForSearch(text), amountRange: parseAmountRange(text, notation) };
}
