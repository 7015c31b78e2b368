import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { computeMonthlyAverages } from '../../domain/computeMonthlyAverages';
import type { RecurringRule } from '../../domain/recurringRule';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface MonthlyAveragesCardProps {
  rules: readonly RecurringRule[];
  /** Null for all accounts. */
  accountId: string | null;
}

export function MonthlyAveragesCard({ rules, accountId }: MonthlyAveragesCardProps): ReactNode {
  const { inflowMinor, outflowMinor } = computeMonthlyAverages(rules, accountId);
  return (
    <Section title="In an average month" value={accountId === null ? 'Without transfers' : undefined}>
      <Card flexDirection="row" flexWrap="wrap" gap="m" padding="l">
        <Average label="Coming in" amountMinor={inflowMinor} />
        <Average label="Going out" amountMinor={outflowMinor} />
      </Card>
    </Section>
  );
}

function Average({ label, amountMinor }: { label: string; amountMinor: number }): ReactNode {
  return (
    <Box accessible flexGrow={1} minWidth="45%" gap="xxs">
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <AmountText variant="headline" amountMinor={amountMinor} />
    </Box>
  );
}
