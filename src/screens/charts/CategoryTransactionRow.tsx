import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { useRowAppearance } from '../../components/categoryAppearance';
import { describeTransaction, formatTransactionDetail } from '../../components/describeTransaction';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import type { CategoryRow } from '../../ledger/reports/getCategoryRowPage';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** A split row shows the part that the report counts, with its whole amount below. */
export function CategoryTransactionRow({ row }: { row: CategoryRow }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const hasIcon = useHasRowIcon();
  const appearance = useRowAppearance(row);
  const accountName = useAccount(row.accountId)?.name ?? '';
  const isPartial = row.signedShareMinor !== row.signedAmountMinor;
  const phrases = [describeTransaction(row, appearance.label, formatter), accountName];
  if (isPartial) phrases.push(`${formatter.formatSignedMoney(row.signedShareMinor)} in this category`);

  return (
    <ListRow
      title={row.payeeName}
      titleLineCount={1}
      subtitleLineCount={1}
      subtitle={`${formatTransactionDetail(row, formatter)} · ${accountName}`}
      accessibilityLabel={phrases.join(', ')}
      leading={hasIcon && <IconTile {...appearance} />}
      trailing={
        <>
          <AmountText amountMinor={row.signedShareMinor} />
          {isPartial && (
            <Text variant="detail" color="textSecondary" isTabular>
              of {formatter.formatMoney(row.amountMinor)}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('TransactionForm', { transactionId: row.id })}
    />
  );
}
