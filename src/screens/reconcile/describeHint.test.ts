import { getStatementLabels } from '../../components/statementLabels';
import { getCurrency } from '../../domain/currency';
import { createDateFormatter } from '../../domain/dateFormatter';
import { createMoneyFormatter } from '../../domain/moneyFormatter';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { describeHint } from './describeHint';

const LABELS = getStatementLabels('checking');
const FORMATTER = {
  ...createMoneyFormatter('en-US', getCurrency('USD')),
  ...createDateFormatter('en-US', '2026-03-15', () => 'UTC'),
};
const CAFE: WorksheetRow = {
  id: 'cafe',
  kind: 'expense',
  direction: 'outflow',
  payeeName: 'Cafe',
  amountMinor: 12_75,
  signedAmountMinor: -12_75,
  date: '2026-03-10',
  checkNumber: null,
  isChecked: false,
  isLater: false,
};

test('describeHint names a check by its number', () => {
  const { title } = describeHint({ kind: 'single_row', rows: [{ ...CAFE, checkNumber: '1042' }] }, LABELS, FORMATTER);

  expect(title).toBe('Check #1042 is exactly $12.75');
});

test('describeHint asks whether a checked row is missing from the statement', () => {
  const { message } = describeHint({ kind: 'single_row', rows: [{ ...CAFE, isChecked: true }] }, LABELS, FORMATTER);

  expect(message).toBe('Mar 10 · Is it missing from the statement?');
});

test('describeHint distinguishes the checked and the unchecked row of a pair', () => {
  const bus = { ...CAFE, payeeName: 'Bus', amountMinor: 2_00, isChecked: true };

  const { message } = describeHint({ kind: 'row_pair', rows: [bus, CAFE] }, LABELS, FORMATTER);

  expect(message).toBe('Does your statement list Cafe ($12.75) but not Bus ($2.00)?');
});
