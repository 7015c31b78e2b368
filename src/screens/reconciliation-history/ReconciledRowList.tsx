import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { describeStatementRow } from '../../components/describeTransaction';
import { GroupedCardList } from '../../components/GroupedCardList';
import { QueryFallback } from '../../components/QueryFallback';
import type { StatementLabels } from '../../components/statementLabels';
import { StatusMark } from '../../components/StatusMark';
import { getReconciledRows, type ReconciliationSummary } from '../../ledger/reconciliations/reconciliationQueries';
import type { TransactionSummary } from '../../ledger/transactions/transactionSummary';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';

/** A first reconciliation can hold years of imported rows. The limit doubles each time the user reaches it. */
const INITIAL_ROW_LIMIT = 200;

interface ReconciledRowListProps {
  labels: StatementLabels;
  summary: ReconciliationSummary;
  /** Scrolls with the list, above its first row. */
  children: ReactElement;
}

export function ReconciledRowList({ labels, summary, children }: ReconciledRowListProps): ReactNode {
  const { formatInteger, formatSignedMoney } = useFormatter();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const query = useLedgerQuery(
    ['reconciledRows', summary.id, rowLimit],
    (database) => getReconciledRows(database, summary.id, rowLimit),
    { shouldKeepPreviousData: true },
  );
  const rows = query.data ?? [];

  /** The total covers the whole statement, including the rows beyond rowLimit. */
  function getGroupTotal(row: TransactionSummary | undefined): { rowCount: number; totalMinor: number } {
    return summary.totals.find(({ direction }) => direction === row?.direction) ?? { rowCount: 0, totalMinor: 0 };
  }

  const emptyState = (
    <EmptyState
      icon={CheckCheck}
      title="No transactions"
      message="Nothing in your register belongs to this statement."
    />
  );
  return (
    <GroupedCardList
      rows={rows}
      getGroupTitle={(row) => `${labels.headings[row.direction]} · ${formatInteger(getGroupTotal(row).rowCount)}`}
      getGroupValue={([firstRow]) => formatSignedMoney(getGroupTotal(firstRow).totalMinor)}
      getKey={(row) => row.id}
      renderRow={(row) => <ReconciledRow row={row} />}
      inset="smallTile"
      header={children}
      emptyState={summary.totals.length === 0 ? emptyState : <QueryFallback query={query} />}
      onEndReached={() => {
        if (rows.length === rowLimit) setRowLimit(rowLimit * 2);
      }}
    />
  );
}

function ReconciledRow({ row }: { row: TransactionSummary }): ReactNode {
  return (
    <ListRow
      {...describeStatementRow(row, useFormatter())}
      leading={<StatusMark status={row.status} />}
      trailing={<AmountText amountMinor={row.signedAmountMinor} />}
    />
  );
}
