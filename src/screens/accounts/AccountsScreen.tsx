import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccounts } from '../../state/useAccounts';
import { Chip } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabHeader } from '../../ui/TabHeader';
import { AccountOverview } from './AccountOverview';
import { FirstLaunchState } from './FirstLaunchState';

export function AccountsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useAccounts();
  const accounts = query.data;
  const hasAccounts = accounts !== undefined && accounts.length > 0;
  const addButton = (
    <Chip
      label="Account"
      accessibilityLabel="Add account"
      icon={Plus}
      isHighlighted
      onPress={() => navigation.navigate('AccountForm', {})}
    />
  );
  return (
    <Screen>
      <TabHeader title="Accounts" action={hasAccounts && addButton} />
      <ScrollContent>
        {accounts === undefined && <QueryFallback query={query} />}
        {accounts?.length === 0 && <FirstLaunchState />}
        {hasAccounts && <AccountOverview accounts={accounts} />}
      </ScrollContent>
    </Screen>
  );
}
