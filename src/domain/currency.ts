import * as isoCurrencies from 'dinero.js/currencies';

export const MAX_CURRENCY_EXPONENT = 4;

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  /** Number of decimal digits in the minor unit. */
  exponent: number;
}

const DEFAULT_EXPONENT = 2;

/** The non-decimal currencies, MGA and MRU, are written with two decimal digits, as ISO 4217 lists them. */
export const CURRENCIES: readonly Currency[] = Object.values(isoCurrencies).map(({ code, base, exponent }) => ({
  code,
  exponent: base === 10 ? exponent : DEFAULT_EXPONENT,
}));

export function getCurrency(code: string): Currency {
  return CURRENCIES.find((currency) => currency.code === code) ?? { code, exponent: DEFAULT_EXPONENT };
}
