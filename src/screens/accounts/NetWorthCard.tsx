import type { ReactNode } from 'react';
import { LargeAmount } from '../../components/LargeAmount';
import type { Account } from '../../domain/account';
import { computeNetWorth } from '../../domain/accountTotals';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function NetWorthCard({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const { assetsMinor, liabilitiesMinor, netWorthMinor } = computeNetWorth(accounts);
  return (
    <Card gap="m" padding="l" backgroundColor="accent">
      <Box accessible gap="xxs" paddingHorizontal="xs">
        <Text variant="detail" color="onAccent">
          Net worth
        </Text>
        <LargeAmount amountMinor={netWorthMinor} color="onAccent" />
      </Box>
      <Box height={1} marginHorizontal="xs" backgroundColor="onAccent" opacity={0.25} />
      <Box flexDirection="row" flexWrap="wrap" gap="s" paddingHorizontal="xs">
        <Total label="Assets" amountMinor={assetsMinor} />
        <Total label="Liabilities" amountMinor={liabilitiesMinor} />
      </Box>
    </Card>
  );
}

function Total({ label, amountMinor }: { label: string; amountMinor: number }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Box accessible flexGrow={1} minWidth="45%">
      <Text variant="detail" color="onAccent">
        {label}
      </Text>
      <Text variant="headline" color="onAccent" isTabular>
        {formatMoney(amountMinor)}
      </Text>
    </Box>
  );
}
