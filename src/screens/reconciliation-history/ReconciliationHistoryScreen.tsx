import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import type { Account } from '../../domain/account';
import { getReconciliations, type Reconciliation } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccounts } from '../../state/useAccounts';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { PastStatementRow } from './PastStatementRow';

const TITLE = 'Past statements';

export function ReconciliationHistoryScreen({ route }: StaticScreenProps<{ accountId: string }>): ReactNode {
  const { accountId } = route.params;
  const accountsQuery = useAccounts();
  const query = useLedgerQuery(['reconciliations', accountId], (database) => getReconciliations(database, accountId));
  const account = accountsQuery.data?.find(({ id }) => id === accountId);
  if (account === undefined) return <ScreenFallback title={TITLE} query={accountsQuery} />;
  if (query.data === undefined) return <ScreenFallback title={TITLE} query={query} />;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      {query.data.length === 0 ? (
        <HistoryEmptyState account={account} />
      ) : (
        <HistoryList account={account} reconciliations={query.data} />
      )}
    </Screen>
  );
}

function HistoryList({ account, reconciliations }: { account: Account; reconciliations: Reconciliation[] }): ReactNode {
  const { formatCount } = useFormatter();
  const padding = useContentPadding();
  return (
    <VirtualList
      data={reconciliations}
      keyExtractor={(reconciliation) => reconciliation.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === reconciliations.length - 1} inset="tile">
          <PastStatementRow accountType={account.type} reconciliation={item} />
        </CardSegment>
      )}
      ListHeaderComponent={<Section title={account.name} value={formatCount(reconciliations.length, 'statement')} />}
      contentContainerStyle={padding}
    />
  );
}

function HistoryEmptyState({ account }: { account: Account }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon={FileCheck}
        title="No statements yet"
        message={`Each statement you reconcile for ${account.name} is kept here with its transactions.`}
      >
        <Button
          label="Reconcile a statement"
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace('Reconcile', { accountId: account.id }))}
        />
      </EmptyState>
    </ScrollContent>
  );
}
