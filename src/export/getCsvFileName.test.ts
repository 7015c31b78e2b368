import { getCsvFileName } from './getCsvFileName';

const today = '2026-03-15';

test('getCsvFileName names an unfiltered export after today', () => {
  expect(getCsvFileName({ accountName: null, range: null, today })).toBe('all-accounts-2026-03-15.csv');
});

test('getCsvFileName includes the account and both ends of the range', () => {
  const range = { from: '2026-01-01', to: '2026-01-31' };

  expect(getCsvFileName({ accountName: 'Checking', range, today })).toBe('checking-2026-01-01-to-2026-01-31.csv');
});

test.each([
  ['../Mom & Dad: 50/50', 'mom-dad-50-50-2026-03-15.csv'],
  ['Épargne 貯金', 'épargne-貯金-2026-03-15.csv'],
  ['$$$', 'account-2026-03-15.csv'],
])('getCsvFileName keeps only the letters and digits of accountName %s', (accountName, expectedName) => {
  expect(getCsvFileName({ accountName, range: null, today })).toBe(expectedName);
});
