import type { ReactNode } from 'react';
import { LargeAmount } from '../../components/LargeAmount';
import type { ReportFilter } from '../../ledger/reports/reportFilter';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { TOTAL_LABELS } from './chartLabels';

export function CategoryReportTotal({ filter, totalMinor }: { filter: ReportFilter; totalMinor: number }): ReactNode {
  const { formatDateRange, formatMoney } = useFormatter();
  const accountName = useAccount(filter.accountId)?.name ?? 'All accounts';
  const caption = `${TOTAL_LABELS[filter.kind]} ${formatDateRange(filter.range)}`;
  return (
    <Card accessible role="group" aria-label={`${caption}, ${formatMoney(totalMinor)}, ${accountName}`} padding="l">
      <Text variant="detail" color="textSecondary">
        {caption}
      </Text>
      <LargeAmount amountMinor={totalMinor} color="text" />
      <Text variant="detail" color="textSecondary">
        {accountName}
      </Text>
    </Card>
  );
}
