import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import { BalanceText } from '../../components/AmountText';
import { useArchiveAction } from '../../components/useArchiveAction';
import type { Account } from '../../domain/account';
import { preventSignBreak } from '../../domain/moneyFormatter';
import { useFormatter } from '../../state/FormatterProvider';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { Text } from '../../ui/Text';
import { useDisclosure } from '../../ui/useDisclosure';

/** Fits the longest name, because the accounts at one bank often differ only in their last word. */
export const ACCOUNT_NAME_LINE_COUNT = 4;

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
        titleLineCount={ACCOUNT_NAME_LINE_COUNT}
        subtitle={preventSignBreak(clearedText)}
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
