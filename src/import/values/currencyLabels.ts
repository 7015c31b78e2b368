import { CURRENCIES } from '../../domain/currency';

const ISO_CODES = new Set(CURRENCIES.map((currency) => currency.code));

/** The ISO 4217 codes that each upper-case symbol can stand for. */
const CODE_PATTERNS_BY_SYMBOL = new Map([
  ['$', /D$|MXN|ARS|CLP|COP|BRL|UYU|DOP|CUP|NIO|MOP|TOP|WST|CVE/],
  ['£', /GBP|EGP|GIP|FKP|SHP|LBP|SYP|SSP/],
  ['€', /EUR/],
  ['¥', /JPY|CNY/],
  ['円', /JPY/],
  ['元', /CNY|TWD/],
  ['₹', /INR/],
  ['₩', /KRW/],
  ['R$', /BRL/],
  ['R', /ZAR/],
  ['RS', /INR|PKR|LKR|NPR|MUR/],
  ['RM', /MYR/],
  ['RP', /IDR/],
  ['KR', /SEK|NOK|DKK|ISK/],
  ['FR', /CHF/],
  ['FT', /HUF/],
  ['ZŁ', /PLN/],
  ['KČ', /CZK/],
]);

function isCurrencyCode(label: string): boolean {
  return ISO_CODES.has(label);
}

/** Returns whether the upper-case label is a currency code or symbol. */
export function isCurrencyLabel(label: string): boolean {
  return isCurrencyCode(label) || CODE_PATTERNS_BY_SYMBOL.has(label) || /^[A-Z]{0,2}\p{Sc}$/u.test(label);
}

/** Returns whether the upper-case label names a currency that cannot be currencyCode. */
export function isOtherCurrency(label: string, currencyCode: string): boolean {
  const codePattern = CODE_PATTERNS_BY_SYMBOL.get(label);
  return codePattern ? !codePattern.test(currencyCode) : isCurrencyCode(label) && label !== currencyCode;
}
