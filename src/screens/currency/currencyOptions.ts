import { CURRENCIES, type Currency } from '../../domain/currency';
import { compareText, foldForSearch } from '../../domain/text';
import currencyNames from './currencyNames.json';

export interface CurrencyOption extends Currency {
  name: string;
}

/** The English names from Unicode CLDR; Hermes has no Intl.DisplayNames. ISO 4217 fund codes are omitted. */
const NAMES_BY_CODE = new Map(Object.entries(currencyNames));

function toOption(currency: Currency): CurrencyOption {
  return { ...currency, name: NAMES_BY_CODE.get(currency.code) ?? currency.code };
}

const SORTED_OPTIONS = CURRENCIES.filter(({ code }) => NAMES_BY_CODE.has(code))
  .map(toOption)
  .sort((left, right) => compareText(left.name.toLowerCase(), right.name.toLowerCase()));

/** Returns the currencies whose name or code contains searchText: current first, then the others by name. */
export function getCurrencyOptions(current: Currency, searchText: string): CurrencyOption[] {
  const searchKey = foldForSearch(searchText.trim());
  const otherOptions = SORTED_OPTIONS.filter(({ code }) => code !== current.code);
  return [toOption(current), ...otherOptions].filter(({ name, code }) =>
    foldForSearch(`${name} ${code}`).includes(searchKey),
  );
}
