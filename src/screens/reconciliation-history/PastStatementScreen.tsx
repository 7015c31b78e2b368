import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LargeAmount } from '../../components/LargeAmount';
import { ScreenFallback } from '../../components/QueryFallback';
import { getStatementLabels } from '../../components/statementLabels';
import type { AccountType } from '../../domain/account';
import { convertPrintedBalance } from '../../domain/balanceEntry';
import { getReconciliationSummary } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerSnapshot } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { ReconciledRowList } from './ReconciledRowList';
import { UndoReconciliationButton } from './UndoReconciliationButton';

type PastStatementScreenProps = StaticScreenProps<{ reconciliationId: string; accountType: AccountType }>;

export function PastStatementScreen({ route }: PastStatementScreenProps): ReactNode {
  const { reconciliationId, accountType } = route.params;
  const { formatDate, formatTimestamp } = useFormatter();
  // A snapshot, because the screen is still visible for a moment after an undo deletes its reconciliation.
  const query = useLedgerSnapshot((database) => getReconciliationSummary(database, reconciliationId));
  const summary = query.data;
  if (summary === undefined) return <ScreenFallback query={query} />;

  const labels = getStatementLabels(accountType);
  return (
    <Screen>
      <ScreenHeader title={`Statement, ${formatDate(summary.statementDate, 'monthDayYear')}`} />
      <ReconciledRowList labels={labels} summary={summary}>
        <RowGroup inset="none">
          <Box accessible alignItems="center" gap="xxs" padding="l">
            <Text variant="detail" color="textSecondary">
              {labels.balance}
            </Text>
            <LargeAmount amountMinor={convertPrintedBalance(summary.statementBalanceMinor, accountType)} color="text" />
            <Text variant="note" color="textSecondary" textAlign="center">
              Reconciled · {formatTimestamp(summary.completedAt)}
            </Text>
          </Box>
          {summary.isLatest && <UndoReconciliationButton summary={summary} />}
        </RowGroup>
      </ReconciledRowList>
    </Screen>
  );
}
