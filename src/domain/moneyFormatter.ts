import type { Currency } from './currency';
import { toDecimalText } from './money';
import type { AmountNotation } from './parseAmountInput';

export interface MoneyFormatter {
  currency: Currency;
  notation: AmountNotation;
  /** The currency symbol, in whichever of the two the locale puts it; the other is empty. */
  symbolPrefix: string;
  symbolSuffix: string;
  /** `−$1,234.50`, with a true minus sign. Zero has no sign. */
  formatMoney: (amountMinor: number) => string;
  /** As formatMoney, with `+` before a positive amount. */
  formatSignedMoney: (amountMinor: number) => string;
  /** `1234.50` with the locale's decimal separator: the inverse of parseAmountInput. */
  formatAmountInput: (amountMinor: number) => string;
  formatInteger: (value: number) => string;
  /** `1 check`, `1,200 checks`. */
  formatCount: (count: number, singular: string, plural?: string) => string;
}

/** Create one per locale and currency: constructing an Intl format is slow on Android. */
export function createMoneyFormatter(languageTag: string, currency: Currency): MoneyFormatter {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currency.code,
    minimumFractionDigits: currency.exponent,
    maximumFractionDigits: currency.exponent,
  });
  const decimalSeparator = numberFormat.format(1.5).charAt(1);
  const [symbolPrefix = '', symbolSuffix = ''] = moneyFormat.format(0).split(/\p{Nd}(?:.\p{Nd}+)?/u);

  function formatMoney(amountMinor: number): string {
    const magnitude = moneyFormat.format(Number(toDecimalText(Math.abs(amountMinor), currency)));
    return amountMinor < 0 ? `−${magnitude}` : magnitude;
  }

  return {
    currency,
    notation: { exponent: currency.exponent, decimalSeparator },
    symbolPrefix,
    symbolSuffix,
    formatMoney,
    formatSignedMoney: (amountMinor) => (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor),
    formatAmountInput: (amountMinor) => toDecimalText(amountMinor, currency).replace('.', decimalSeparator),
    formatInteger: (value) => numberFormat.format(value),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
  };
}

/** Adds a word joiner after the minus sign, because a line can otherwise break between it and a currency symbol. */
export function preventSignBreak(moneyText: string): string {
  return moneyText.replace('−', '−\u2060');
}
