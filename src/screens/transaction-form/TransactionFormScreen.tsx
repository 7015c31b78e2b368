import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { createBlankTemplate } from '../../components/transaction-fields/templateFormValues';
import type { TransactionInput } from '../../domain/transaction';
import { getDefaultAccountId } from '../../ledger/accounts/accountQueries';
import { getTransaction } from '../../ledger/transactions/transactionQueries';
import { useLedger } from '../../state/SessionContext';
import { useLedgerSnapshot } from '../../state/useLedgerQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { TransactionForm } from './TransactionForm';

type TransactionFormScreenProps = StaticScreenProps<{
  /** The transaction to edit. */
  transactionId?: string;
  /** Initial values of a new transaction. The account defaults to the one last used, and the date to today. */
  defaults?: Partial<Omit<TransactionInput, 'id'>>;
}>;

type InitialTransaction = TransactionInput & { recurringId: string | null };

export function TransactionFormScreen({ route }: TransactionFormScreenProps): ReactNode {
  const { transactionId, defaults } = route.params;
  const { clock, generateId } = useLedger();
  const query = useLedgerSnapshot(async (database): Promise<InitialTransaction | null> => {
    if (transactionId !== undefined) return getTransaction(database, transactionId);
    const accountId = defaults?.accountId ?? (await getDefaultAccountId(database));
    if (accountId === null) return null;
    const template = createBlankTemplate(accountId, defaults?.kind);
    return {
      ...template,
      date: clock.getToday(),
      checkNumber: null,
      isVoid: false,
      ...defaults,
      accountId,
      id: generateId(),
      recurringId: null,
    };
  });

  if (query.data === undefined) return <ScreenFallback query={query} />;
  if (query.data === null) return <NoAccountState />;
  return (
    <TransactionForm
      initialInput={query.data}
      isNew={transactionId === undefined}
      recurringId={query.data.recurringId}
    />
  );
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
