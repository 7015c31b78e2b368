import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { createBlankTemplate } from '../../components/transaction-fields/templateFormValues';
import type { TransactionInput } from '../../domain/transaction';
import { getDefaultAccountId } from '../../ledger/accounts/accountQueries';
import { getTransaction } from '../../ledger/transactions/transactionQueries';
import { useLedger } from '../../state/SessionContext';
import { useAccount } from '../../state/useAccounts';
import { useLedgerSnapshot } from '../../state/useLedgerQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { TransactionForm } from './TransactionForm';

type TransactionDefaults = Partial<Omit<TransactionInput, 'id'>>;

type TransactionFormScreenProps = StaticScreenProps<{
  /** The transaction to edit. */
  transactionId?: string;
  /** Initial values of a new transaction. The account defaults to the one last used, and the date to today. */
  defaults?: TransactionDefaults;
}>;

export function TransactionFormScreen({ route }: TransactionFormScreenProps): ReactNode {
  const { transactionId, defaults } = route.params;
  const account = useAccount(defaults?.accountId ?? null);
  if (transactionId !== undefined) return <StoredTransactionForm transactionId={transactionId} />;
  if (account === undefined) return <DefaultAccountForm defaults={defaults} />;
  return <NewTransactionForm accountId={account.id} defaults={defaults} />;
}

function StoredTransactionForm({ transactionId }: { transactionId: string }): ReactNode {
  const query = useLedgerSnapshot((database) => getTransaction(database, transactionId));
  if (query.data === undefined) return <ScreenFallback query={query} />;
  return <TransactionForm initialInput={query.data} isNew={false} recurringId={query.data.recurringId} />;
}

function DefaultAccountForm({ defaults }: { defaults?: TransactionDefaults }): ReactNode {
  const query = useLedgerSnapshot(getDefaultAccountId);
  if (query.data === undefined) return <ScreenFallback query={query} />;
  if (query.data === null) return <NoAccountState />;
  return <NewTransactionForm accountId={query.data} defaults={defaults} />;
}

function NewTransactionForm({ accountId, defaults }: { accountId: string; defaults?: TransactionDefaults }): ReactNode {
  const { clock, generateId } = useLedger();
  const [initialInput] = useState<TransactionInput>(() => ({
    ...createBlankTemplate(accountId, defaults?.kind),
    checkNumber: null,
    isVoid: false,
    ...defaults,
    accountId,
    date: defaults?.date ?? clock.getToday(),
    id: generateId(),
  }));
  return <TransactionForm initialInput={initialInput} isNew recurringId={null} />;
}

function NoAccountState(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="New transaction" exitKind="close" />
      <ScrollContent>
        <EmptyState
          icon={Landmark}
          title="Start with an account"
          message="Each transaction belongs to an account, such as checking or a credit card."
        >
          <Button label="Add an account" onPress={() => navigation.dispatch(StackActions.replace('AccountForm', {}))} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
