import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { AddTransactionButton } from '../../components/AddTransactionButton';
import { BottomBar, BottomBarItem } from '../../ui/BottomBar';

export function RegisterToolbar({ accountId, onSearch }: { accountId: string; onSearch: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <BottomBarItem icon={Search} label="Search" onPress={onSearch} />
      <BottomBarItem
        icon={ListChecks}
        label="Reconcile"
        onPress={() => navigation.navigate('Reconcile', { accountId })}
      />
      <BottomBarItem
        icon={Repeat}
        label="Recurring"
        onPress={() => navigation.navigate('RecurringList', { accountId })}
      />
      <AddTransactionButton
        hasLabel
        onPress={() => navigation.navigate('TransactionForm', { defaults: { accountId } })}
      />
    </BottomBar>
  );
}
