import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { BalanceText } from '../../components/AmountText';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export function OpeningBalanceRow({ accountId }: { accountId: string }): ReactNode {
  const account = useAccount(accountId);
  const { formatRelativeDate } = useFormatter();
  if (account === undefined) return null;
  return (
    <ListRow
      title="Opening balance"
      leading={<IconTile icon={Flag} tone="slate" size="small" />}
      titleColor="textSecondary"
      subtitle={formatRelativeDate(account.openingDate)}
      trailing={<BalanceText variant="body" color="textSecondary" amountMinor={account.openingBalanceMinor} />}
    />
  );
}
