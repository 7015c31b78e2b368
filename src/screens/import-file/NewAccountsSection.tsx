import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import { BalanceText } from '../../components/AmountText';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import { useAccounts } from '../../state/useAccounts';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';

/** Leads to the form of each account that an import created, because a file may not state its name, type or balance. */
export function NewAccountsSection({ accountIds }: { accountIds: readonly string[] }): ReactNode {
  const navigation = useNavigation();
  const hasIcon = useHasRowIcon();
  const accounts = useAccounts().data?.filter(({ id }) => accountIds.includes(id)) ?? [];
  if (accounts.length === 0) return null;
  return (
    <Section title="New · check the name and opening balance">
      <RowGroup inset={hasIcon ? 'tile' : 'text'}>
        {accounts.map(({ id, name, type, balanceMinor }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={ACCOUNT_APPEARANCES[type].label}
            leading={hasIcon && <IconTile {...ACCOUNT_APPEARANCES[type]} />}
            trailing={<BalanceText amountMinor={balanceMinor} />}
            hasChevron
            onPress={() => navigation.navigate('AccountForm', { accountId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
