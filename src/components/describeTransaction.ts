import { isRefund, type TransactionStatus } from '../domain/transaction';
import type { TransactionSummary } from '../ledger/transactions/transactionSummary';
import type { Formatter } from '../state/FormatterProvider';

type DetailField = 'date' | 'checkNumber' | 'kind' | 'direction';

const STATUS_LABELS: Record<TransactionStatus, string> = {
  uncleared: 'not cleared',
  cleared: 'cleared',
  reconciled: 'reconciled',
  void: 'void',
};

/** A spoiled check can be recorded without a payee. */
export function getTransactionTitle(row: Pick<TransactionSummary, 'payeeName'>): string {
  return row.payeeName || 'Void check';
}

/** Returns the second line of a row, such as `Jan 20 · #1042`. */
export function formatTransactionDetail(
  row: Pick<TransactionSummary, DetailField>,
  formatter: Formatter,
  dateText = formatter.formatRelativeDate(row.date),
): string {
  const parts = [dateText];
  if (row.checkNumber !== null) parts.push(`#${row.checkNumber}`);
  if (isRefund(row)) parts.push('Refund');
  return parts.join(' · ');
}

function getKindLabel(row: TransactionSummary): string {
  if (row.kind === 'transfer') return row.direction === 'inflow' ? 'transfer in' : 'transfer out';
  return isRefund(row) ? 'refund' : row.kind;
}

/** Returns a row as one sentence for a screen reader. */
export function describeTransaction(row: TransactionSummary, categoryLabel: string, formatter: Formatter): string {
  const parts = [
    getTransactionTitle(row),
    `${getKindLabel(row)} ${formatter.formatMoney(row.amountMinor)}`,
    formatter.formatRelativeDate(row.date),
  ];
  if (row.checkNumber !== null) parts.push(`check ${row.checkNumber}`);
  if (row.kind !== 'transfer' && row.status !== 'void') parts.push(categoryLabel);
  return [...parts, STATUS_LABELS[row.status]].join(', ');
}

/** Returns the text props of a ListRow that shows no category. */
export function describeStatementRow(
  row: Pick<TransactionSummary, DetailField | 'payeeName' | 'signedAmountMinor'>,
  formatter: Formatter,
): { title: string; subtitle: string; accessibilityLabel: string } {
  const title = row.payeeName;
  const detail = formatTransactionDetail(row, formatter);
  const subtitle = row.kind === 'transfer' ? `${detail} · Transfer` : detail;
  const amountText = formatter.formatSignedMoney(row.signedAmountMinor);
  return { title, subtitle, accessibilityLabel: `${title}, ${amountText}, ${subtitle}` };
}
