import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { RegisterFilter } from '../../ledger/register/getRegisterPage';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function RegisterEmptyState({ accountId }: { accountId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={NotebookPen}
      title="No transactions yet"
      message="Write down each check, payment and deposit, and your balance keeps up."
    >
      <Button
        label="Add your first transaction"
        variant="secondary"
        onPress={() => navigation.navigate('TransactionForm', { defaults: { accountId } })}
      />
      <Button label="Import a file" variant="plain" onPress={() => navigation.navigate('Import', { accountId })} />
    </EmptyState>
  );
}

export function SearchEmptyState({ filter }: { filter: RegisterFilter }): ReactNode {
  if (filter.isUnclearedOnly && filter.searchTerm) {
    return <EmptyState icon={SearchX} title="No matches" message="Turn off “Not cleared” to search everything." />;
  }
  if (filter.isUnclearedOnly) {
    return (
      <EmptyState
        icon={CheckCheck}
        title="Everything has cleared"
        message="Nothing in this account is waiting on the bank."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Try part of a payee or memo, an amount, or a check number."
    />
  );
}
