import { assignColumn, parseCsvMapping } from './csvMapping';

test('assignColumn takes the column from its previous role', () => {
  expect(assignColumn({ date: 0, payee: 1, memo: 2 }, 'payee', 2)).toEqual({ date: 0, payee: 2 });
});

test('assignColumn replaces the debit and credit pair with an amount', () => {
  expect(assignColumn({ debit: 1, credit: 2 }, 'amount', 3)).toEqual({ amount: 3 });
});

test.each(['{', '{"columns":[]}'])('parseCsvMapping returns null for %s', (json) => {
  expect(parseCsvMapping(json)).toBeNull();
});
