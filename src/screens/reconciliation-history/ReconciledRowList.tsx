import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { describeStatementRow } from '../../components/describeTransaction';
import { QueryFallback } from '../../components/QueryFallback';
import type { StatementLabels } from '../../components/statementLabels';
import { StatusMark } from '../../components/StatusMark';
import { getReconciledRows, type ReconciliationSummary } from '../../ledger/reconciliations/reconciliationQueries';
import type { TransactionSummary } from '../../ledger/transactions/transactionSummary';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';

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
  const padding = useContentPadding();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const query = useLedgerQuery(
    ['reconciledRows', summary.id, rowLimit],
    (database) => getReconciledRows(database, summary.id, rowLimit),
    { shouldKeepPreviousData: true },
  );
  const rows = query.data ?? [];

  function renderRow({ item: row, index }: { item: TransactionSummary; index: number }): ReactElement {
    const isFirst = rows[index - 1]?.direction !== row.direction;
    const total = summary.totals.find(({ direction }) => direction === row.direction);
    return (
      <>
        {isFirst && total !== undefined && (
          <Box paddingTop="l">
            <Section
              title={`${labels.headings[row.direction]} · ${formatInteger(total.rowCount)}`}
              value={formatSignedMoney(total.totalMinor)}
            />
          </Box>
        )}
        <CardSegment isFirst={isFirst} isLast={rows[index + 1]?.direction !== row.direction} inset="smallTile">
          <ReconciledRow row={row} />
        </CardSegment>
      </>
    );
  }

  const emptyState = (
    <EmptyState
      icon={CheckCheck}
      title="No transactions"
      message="Nothing in your register belongs to this statement."
    />
  );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      ListHeaderComponent={children}
      ListEmptyComponent={summary.totals.length === 0 ? emptyState : <QueryFallback query={query} />}
      onEndReached={() => {
        if (rows.length === rowLimit) setRowLimit(rowLimit * 2);
      }}
      onEndReachedThreshold={2}
      contentContainerStyle={padding}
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
