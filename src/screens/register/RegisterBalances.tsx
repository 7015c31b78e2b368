import type { ReactNode } from 'react';
import { BalanceText } from '../../components/AmountText';
import { LargeAmount } from '../../components/LargeAmount';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { Touchable } from '../../ui/Touchable';

interface RegisterBalancesProps {
  accountId: string;
  onShowUncleared: () => void;
}

export function RegisterBalances({ accountId, onShowUncleared }: RegisterBalancesProps): ReactNode {
  const { formatMoney, formatInteger } = useFormatter();
  const account = useAccount(accountId);
  if (account === undefined) return null;
  const { balanceMinor, todayBalanceMinor, clearedBalanceMinor, unclearedCount } = account;
  return (
    <Box alignItems="center" paddingHorizontal="l">
      <Box accessible role="group" aria-label={`Balance ${formatMoney(balanceMinor)}`}>
        <LargeAmount amountMinor={balanceMinor} />
      </Box>
      {todayBalanceMinor !== balanceMinor && (
        <Text variant="note" color="textSecondary" textAlign="center">
          Today <BalanceText variant="label" isTabular={false} amountMinor={todayBalanceMinor} />
        </Text>
      )}
      <Touchable
        role="button"
        accessibilityHint="Shows the transactions that have not cleared"
        onPress={onShowUncleared}
        minHeight={MIN_TOUCH_SIZE}
        paddingTop="xs"
        paddingBottom="m"
      >
        <Text variant="note" color="textSecondary" textAlign="center">
          Cleared <BalanceText variant="label" isTabular={false} amountMinor={clearedBalanceMinor} />
          {unclearedCount > 0 && ` · ${formatInteger(unclearedCount)} not cleared`}
        </Text>
      </Touchable>
    </Box>
  );
}
