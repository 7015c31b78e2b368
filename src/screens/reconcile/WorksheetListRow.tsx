import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { AmountText } from '../../components/AmountText';
import { describeStatementRow } from '../../components/describeTransaction';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { Icon } from '../../ui/Icon';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import type { ToggleRows } from './useWorksheet';

interface WorksheetListRowProps {
  row: WorksheetRow;
  isFirst: boolean;
  isLast: boolean;
  onToggleRows: ToggleRows;
}

export const WorksheetListRow = memo(function WorksheetListRow({
  row,
  isFirst,
  isLast,
  onToggleRows,
}: WorksheetListRowProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { spacing } = useTheme();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} inset="smallTile">
      <Box flexDirection="row">
        <Box flex={1} style={{ marginEnd: -spacing.l }}>
          <CheckboxRow
            {...describeStatementRow(row, formatter)}
            subtitleLineCount={2}
            trailing={<AmountText amountMinor={row.signedAmountMinor} />}
            isChecked={row.isChecked}
            onChange={() => onToggleRows([row])}
          />
        </Box>
        <Touchable
          role="button"
          aria-label={`Edit ${row.payeeName}`}
          onPress={() => navigation.navigate('TransactionForm', { transactionId: row.id })}
          width={MIN_TOUCH_SIZE}
          alignItems="center"
          justifyContent="center"
        >
          <Icon icon={Pencil} color="outline" size={16} />
        </Touchable>
      </Box>
    </CardSegment>
  );
});
