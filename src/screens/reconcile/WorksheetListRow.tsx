import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { describeStatementRow } from '../../components/describeTransaction';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import type { ToggleRows } from './useWorksheet';

/** In a narrower window, a four-figure amount does not fit beside the payee, so it shares the line of the date. */
const MIN_REGULAR_WIDTH = 360;
const MIN_DETAIL_WIDTH = 72;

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
  const { spacing, isLargeText } = useTheme();
  const isAmountInSubtitle = useWindowDimensions().width < MIN_REGULAR_WIDTH && !isLargeText;
  const { subtitle, ...textProps } = describeStatementRow(row, formatter);
  const amount = <AmountText amountMinor={row.signedAmountMinor} />;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} inset="smallTile">
      <Box flexDirection="row">
        <Box flex={1} style={{ marginEnd: -spacing.l }}>
          <CheckboxRow
            {...textProps}
            titleLineCount={1}
            subtitle={isAmountInSubtitle ? <DetailLine text={subtitle} amount={amount} /> : subtitle}
            subtitleLineCount={2}
            trailing={!isAmountInSubtitle && amount}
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

function DetailLine({ text, amount }: { text: string; amount: ReactNode }): ReactNode {
  return (
    <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="flex-end" columnGap="xs">
      <Box flexGrow={1} flexBasis={MIN_DETAIL_WIDTH}>
        <Text variant="detail" color="textSecondary">
          {text}
        </Text>
      </Box>
      {amount}
    </Box>
  );
}
