import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import { BalanceText } from '../../components/AmountText';
import { useArchiveAction } from '../../components/useArchiveAction';
import type { Account } from '../../domain/account';
import { useFormatter } from '../../state/FormatterProvider';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { Text } from '../../ui/Text';
import { useDisclosure } from '../../ui/useDisclosure';

export function AccountRow({ account, canReorder }: { account: Account; canReorder: boolean }): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const archiveAction = useArchiveAction(account);
  const menu = useDisclosure();
  const { id: accountId, name, balanceMinor, todayBalanceMinor } = account;
  const clearedText = `Cleared ${formatMoney(account.clearedBalanceMinor)}`;
  const todayText = todayBalanceMinor === balanceMinor ? null : `Today ${formatMoney(todayBalanceMinor)}`;
  const actions = [
    { label: 'Edit account', icon: Pencil, onPress: () => navigation.navigate('AccountForm', { accountId }) },
    {
      label: 'Reorder accounts',
      icon: ArrowUpDown,
      isHidden: !canReorder,
      onPress: () => navigation.navigate('ReorderAccounts'),
    },
    archiveAction,
  ];
  return (
    <>
      <ListRow
        title={name}
        subtitle={clearedText}
        leading={<IconTile {...ACCOUNT_APPEARANCES[account.type]} />}
        trailing={
          <>
            <BalanceText amountMinor={balanceMinor} />
            {todayText !== null && (
              <Text variant="detail" color="textSecondary" isTabular>
                {todayText}
              </Text>
            )}
          </>
        }
        accessibilityLabel={[name, `Balance ${formatMoney(balanceMinor)}`, todayText, clearedText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Register', { accountId })}
        onLongPress={menu.open}
      />
      {menu.isOpen && <ActionSheet title={name} actions={actions} onClose={menu.close} />}
    </>
  );
}
