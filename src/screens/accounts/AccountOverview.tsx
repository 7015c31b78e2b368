import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import type { Account } from '../../domain/account';
import { groupActiveAccounts, sumBalances } from '../../domain/accountTotals';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Chip } from '../../ui/Chip';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { BackupNotice } from '../backup/BackupNotice';
import { OverdraftNotices } from '../upcoming/OverdraftNotices';
import { AccountRow } from './AccountRow';
import { ArchivedAccounts } from './ArchivedAccounts';
import { NetWorthCard } from './NetWorthCard';

export function AccountOverview({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const groups = groupActiveAccounts(accounts);
  return (
    <>
      <NetWorthCard accounts={accounts} />
      <OverdraftNotices />
      <BackupNotice />
      {groups.map((group) => (
        <Section
          key={group.type}
          title={ACCOUNT_APPEARANCES[group.type].groupLabel}
          value={group.accounts.length > 1 ? formatMoney(sumBalances(group.accounts)) : undefined}
        >
          <RowGroup inset="tile">
            {group.accounts.map((account) => (
              <AccountRow key={account.id} account={account} canReorder={group.accounts.length > 1} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <ArchivedAccounts accounts={accounts.filter((account) => account.isArchived)} />
      {groups.some((group) => group.accounts.length > 1) && (
        <Box alignItems="center">
          <Chip label="Reorder accounts" icon={ArrowUpDown} onPress={() => navigation.navigate('ReorderAccounts')} />
        </Box>
      )}
    </>
  );
}
