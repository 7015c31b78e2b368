import { isDateText, parseDate } from './parseDate';

test.each([
  '2026-03-04',
  '2026/3/4',
  '2026. 03. 04.',
  '2026年3月4日',
  '20260304',
  '20260304000000[0:GMT]',
  '20260304235959.000[-8:PST]',
  '2026-03-04T23:59:59-08:00',
  '2026-03-04 09:12:00 UTC',
  '03/04/2026',
  '3/4/26',
  "3/ 4'26",
  '3/4/2026 11:30 PM',
  '04 Mar 2026',
  '4-MAR-26',
  '4. März 2026',
  'March 4th, 2026',
  'Wed, 4 Mar 2026',
  '46085',
])('parseDate reads %s as March 4, 2026 with dateOrder MDY', (text) => {
  expect(parseDate(text, 'MDY')).toBe('2026-03-04');
});

test('parseDate applies dateOrder to an all-numeric date', () => {
  expect(parseDate('03.04.05', 'DMY')).toBe('2005-04-03');
  expect(parseDate('03.04.05', 'YMD')).toBe('2003-04-05');
});

test('parseDate puts the two-digit year 97 in the 1900s', () => {
  expect(parseDate('6/17/97', 'MDY')).toBe('1997-06-17');
});

test.each(['', 'Pending', '2026-02-30', '13/13/2026', '0001-01-01', '4 Foo 2026', '12.50'])(
  'parseDate rejects "%s"',
  (text) => {
    expect(parseDate(text, 'MDY')).toBeNull();
  },
);

test('isDateText rejects a serial number, which may be an amount', () => {
  expect(isDateText('46085')).toBe(false);
});
