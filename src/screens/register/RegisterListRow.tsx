import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { AmountText, BalanceText } from '../../components/AmountText';
import { UNCATEGORIZED_APPEARANCE, useRowAppearance } from '../../components/categoryAppearance';
import {
  describeTransaction,
  formatTransactionDetail,
  getTransactionTitle,
} from '../../components/describeTransaction';
import { StatusMark } from '../../components/StatusMark';
import { getYear } from '../../domain/dates';
import { getSignedAmountMinor } from '../../domain/transaction';
import type { RegisterRow } from '../../ledger/register/runningBalances';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { memoByValue } from '../../ui/memoByValue';
import { RowContent } from '../../ui/RowContent';
import { Separator } from '../../ui/Separator';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Aligns the text with the separator's smallTile inset. */
const STATUS_COLUMN_WIDTH = 58;

interface RegisterListRowProps {
  row: RegisterRow;
  isHighlighted: boolean;
  onTouchStart: (transactionId: string) => void;
  onToggleStatus: (row: RegisterRow) => void;
  onDelete: (transactionId: string) => void;
}

export const RegisterListRow = memoByValue(TransactionRow);

function TransactionRow({
  row,
  isHighlighted,
  onTouchStart,
  onToggleStatus,
  onDelete,
}: RegisterListRowProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { label: categoryLabel } = useRowAppearance(row);
  const isVoid = row.status === 'void';
  const statusActions = isVoid
    ? []
    : [{ name: 'toggleStatus', label: row.status === 'cleared' ? 'Mark as not cleared' : 'Mark as cleared' }];

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'toggleStatus') onToggleStatus(row);
    if (nativeEvent.actionName === 'delete') onDelete(row.id);
  }

  /** Returns false, so that the touch still reaches the buttons. */
  function reportTouchStart(): boolean {
    onTouchStart(row.id);
    return false;
  }

  return (
    <Box backgroundColor={isHighlighted ? 'accentFill' : 'surface'} onStartShouldSetResponderCapture={reportTouchStart}>
      <Box flexDirection="row">
        <Touchable
          role="checkbox"
          aria-label={`Cleared: ${getTransactionTitle(row)}`}
          aria-checked={row.status === 'cleared' || row.status === 'reconciled'}
          disabled={isVoid}
          onPress={() => onToggleStatus(row)}
          width={STATUS_COLUMN_WIDTH}
          justifyContent="center"
          paddingStart="l"
        >
          <StatusMark status={row.status} />
        </Touchable>
        <Touchable
          role="button"
          aria-label={`${describeTransaction(row, categoryLabel, formatter)}, balance ${formatter.formatMoney(row.runningBalanceMinor)}`}
          accessibilityActions={[...statusActions, { name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={runAccessibilityAction}
          onPress={() => navigation.navigate('TransactionForm', { transactionId: row.id })}
          flex={1}
          paddingVertical="m"
          paddingEnd="l"
        >
          <RowText row={row} />
        </Touchable>
      </Box>
      <Separator inset="smallTile" />
    </Box>
  );
}

function RowText({ row }: { row: RegisterRow }): ReactNode {
  const formatter = useFormatter();
  const appearance = useRowAppearance(row);
  const isPastYear = getYear(row.date) < getYear(useToday());
  // The month heading above the row shows the year.
  const dateText = isPastYear ? formatter.formatDate(row.date, 'monthDay') : formatter.formatRelativeDate(row.date);
  const isVoid = row.status === 'void';
  return (
    <RowContent
      title={getTransactionTitle(row)}
      titleLineCount={1}
      titleColor={isVoid ? 'textSecondary' : 'text'}
      isStruckThrough={isVoid}
      subtitle={
        <>
          <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" rowGap="xxs">
            <Text variant="detail" color="textSecondary">
              {formatTransactionDetail(row, formatter, dateText)}
            </Text>
            {appearance !== UNCATEGORIZED_APPEARANCE && <Tag {...appearance} />}
          </Box>
          {row.memo !== null && (
            <Text variant="detail" color="textSecondary" numberOfLines={1}>
              {row.memo}
            </Text>
          )}
        </>
      }
      trailing={
        <>
          <AmountText amountMinor={getSignedAmountMinor(row)} isVoid={isVoid} />
          <BalanceText variant="note" color="textSecondary" amountMinor={row.runningBalanceMinor} />
        </>
      }
    />
  );
}
