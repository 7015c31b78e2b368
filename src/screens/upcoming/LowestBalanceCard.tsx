import type { ReactNode } from 'react';
import { LargeAmount } from '../../components/LargeAmount';
import { addDays, countDaysBetween } from '../../domain/dates';
import type { Projection } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { BalanceStepChart } from './BalanceStepChart';

export function LowestBalanceCard({ projection }: { projection: Projection }): ReactNode {
  const { formatDate } = useFormatter();
  const { account, range, lowestPoint, overdraftDate } = projection;
  return (
    <Card gap="s" padding="l">
      <Box accessible gap="xxs">
        <Text variant="detail" color="textSecondary">
          Lowest balance in {account.name}
        </Text>
        <LargeAmount amountMinor={lowestPoint.balanceMinor} />
        <Text variant="detail" color="textSecondary">
          {lowestPoint.date === range.from ? 'Today' : formatDate(lowestPoint.date, 'long')}
        </Text>
        {overdraftDate !== null && (
          <Text variant="detailStrong" color="expense">
            First below zero on {formatDate(overdraftDate)}
          </Text>
        )}
      </Box>
      <BalanceStepChart projection={projection} />
      <DateAxis range={range} />
    </Card>
  );
}

function DateAxis({ range }: Pick<Projection, 'range'>): ReactNode {
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const middleDate = addDays(range.from, Math.round(countDaysBetween(range.from, range.to) / 2));
  const laterDates = isLargeText ? [range.to] : [middleDate, range.to];
  return (
    <Box aria-hidden flexDirection="row" justifyContent="space-between">
      {['Today', ...laterDates.map((date) => formatDate(date, 'monthDay'))].map((label) => (
        <Text key={label} variant="detail" color="textSecondary">
          {label}
        </Text>
      ))}
    </Box>
  );
}
