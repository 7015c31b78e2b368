import type { ReactNode } from 'react';
import { DateAxis } from '../../components/DateAxis';
import { LargeAmount } from '../../components/LargeAmount';
import type { Projection } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { BalanceStepChart } from './BalanceStepChart';
import { describeOverdraft, isLowestPointOwed } from './describeProjection';

export function LowestBalanceCard({ projection }: { projection: Projection }): ReactNode {
  const formatter = useFormatter();
  const { account, range, lowestPoint } = projection;
  const overdraft = describeOverdraft(projection, formatter);
  return (
    <Card gap="s" padding="l">
      <Box accessible gap="xxs">
        <Text variant="detail" color="textSecondary">
          {isLowestPointOwed(projection) ? 'Most owed on' : 'Lowest balance in'} {account.name}
        </Text>
        <LargeAmount amountMinor={lowestPoint.balanceMinor} />
        <Text variant="detail" color="textSecondary">
          {lowestPoint.date === range.from ? 'Today' : formatter.formatDate(lowestPoint.date, 'long')}
        </Text>
        {overdraft !== null && (
          <Text variant="label" color="expense">
            {overdraft.text}
          </Text>
        )}
      </Box>
      <BalanceStepChart projection={projection} />
      <DateAxis range={range} startLabel="Today" />
    </Card>
  );
}
