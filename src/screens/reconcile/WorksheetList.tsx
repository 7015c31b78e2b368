import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { StatementLabels } from '../../components/statementLabels';
import type { Worksheet } from '../../domain/reconciliation/worksheet';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { buildWorksheetItems, type WorksheetItem } from './buildWorksheetItems';
import { LaterRowsToggle } from './LaterRowsToggle';
import type { ToggleRows } from './useWorksheet';
import { WorksheetHeading } from './WorksheetHeading';
import { WorksheetListRow } from './WorksheetListRow';

interface WorksheetListProps {
  labels: StatementLabels;
  worksheet: Worksheet<WorksheetRow>;
  onToggleRows: ToggleRows;
  onAddTransaction: () => void;
  header: ReactNode;
  /** Scrolls with the list, below its last row. */
  children: ReactNode;
}

export function WorksheetList({
  labels,
  worksheet,
  onToggleRows,
  onAddTransaction,
  header,
  children,
}: WorksheetListProps): ReactNode {
  const { rows, statement } = worksheet;
  const { paddingHorizontal } = useContentPadding();
  const [areLaterRowsShown, setAreLaterRowsShown] = useState(() => rows.some((row) => row.isLater && row.isChecked));
  const items = buildWorksheetItems(rows, areLaterRowsShown);

  function renderItem({ item }: { item: WorksheetItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <WorksheetHeading title={labels.headings[item.direction]} rows={item.rows} onToggleRows={onToggleRows} />
        );
      case 'row':
        return (
          <WorksheetListRow row={item.row} isFirst={item.isFirst} isLast={item.isLast} onToggleRows={onToggleRows} />
        );
      case 'laterToggle':
        return (
          <LaterRowsToggle
            statementDate={statement.statementDate}
            rows={item.rows}
            isExpanded={areLaterRowsShown}
            onChange={setAreLaterRowsShown}
          />
        );
    }
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        <EmptyState
          icon={CheckCheck}
          title="Nothing to check off"
          message="If your statement lists something new, such as a fee or interest, add it here."
        >
          <Button label="Add a transaction" variant="secondary" onPress={onAddTransaction} />
        </EmptyState>
      }
      ListFooterComponent={
        <Box gap="s" paddingTop="m" paddingBottom="s">
          {children}
        </Box>
      }
      contentContainerStyle={{ paddingHorizontal }}
    />
  );
}
