import { getCurrency } from '../../domain/currency';
import { createMoneyFormatter } from '../../domain/moneyFormatter';
import { createStatementFormSchema, getDefaultStatementDate, getStatementFormValues } from './statementFormSchema';

const FORMATTER = createMoneyFormatter('en-US', getCurrency('USD'));
const statementDate = '2026-02-28';

test.each([
  { type: 'checking', isNegative: false, expectedBalanceMinor: 500_00 },
  { type: 'checking', isNegative: true, expectedBalanceMinor: -500_00 },
  { type: 'credit_card', isNegative: false, expectedBalanceMinor: -500_00 },
  { type: 'credit_card', isNegative: true, expectedBalanceMinor: 500_00 },
] as const)(
  'the schema stores 500 for $type with isNegative $isNegative as $expectedBalanceMinor',
  ({ type, isNegative, expectedBalanceMinor }) => {
    const schema = createStatementFormSchema({ id: 'account', type }, FORMATTER);

    const statement = schema.parse({ statementDate, balance: { text: '500', isNegative } });

    expect(statement.statementBalanceMinor).toBe(expectedBalanceMinor);
  },
);

test('the schema rejects a blank balance', () => {
  const schema = createStatementFormSchema({ id: 'account', type: 'checking' }, FORMATTER);

  const { error } = schema.safeParse({ statementDate, balance: { text: '', isNegative: false } });

  expect(error?.issues).toMatchObject([{ message: 'Enter the balance from your statement.' }]);
});

test('getStatementFormValues shows the stored balance of a card as the amount owed', () => {
  const figures = { statementDate, statementBalanceMinor: -500_00 };

  expect(getStatementFormValues(figures, 'credit_card', '2026-03-15', FORMATTER)).toEqual({
    statementDate: '2026-02-28',
    balance: { text: '500.00', isNegative: false },
  });
});

test.each([
  { latestDate: null, expectedDate: '2026-04-03' },
  { latestDate: '2026-02-15', expectedDate: '2026-03-15' },
  { latestDate: '2026-02-28', expectedDate: '2026-03-31' },
  { latestDate: '2026-03-15', expectedDate: '2026-04-03' },
])('getDefaultStatementDate on 2026-04-03 follows $latestDate with $expectedDate', ({ latestDate, expectedDate }) => {
  expect(getDefaultStatementDate(latestDate, '2026-04-03')).toBe(expectedDate);
});
