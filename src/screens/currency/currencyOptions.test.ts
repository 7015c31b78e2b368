import { getCurrency } from '../../domain/currency';
import { getCurrencyOptions } from './currencyOptions';

const getCodes = (currentCode: string, searchText: string) =>
  getCurrencyOptions(getCurrency(currentCode), searchText).map(({ code }) => code);

test('getCurrencyOptions lists the current currency first, then the others by name', () => {
  expect(getCodes('USD', '').slice(0, 3)).toEqual(['USD', 'AFN', 'ALL']);
});

test.each([
  ['yen', 'JPY'],
  [' kwd ', 'KWD'],
  ['cordoba', 'NIO'],
])('getCurrencyOptions matches "%s" to %s', (searchText, expectedCode) => {
  expect(getCodes('USD', searchText)).toEqual([expectedCode]);
});

test('getCurrencyOptions names an unlisted current currency by its code', () => {
  expect(getCurrencyOptions(getCurrency('HRK'), '')[0]).toEqual({ code: 'HRK', exponent: 2, name: 'HRK' });
});
