import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { useRowAppearance } from '../../components/categoryAppearance';
import { useRuleTitle } from '../../components/describeRule';
import { describeTransaction, getTransactionTitle } from '../../components/describeTransaction';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import { getRuleEffectMinor, type RecurringRule } from '../../domain/recurringRule';
import { getSignedAmountMinor, isRefund } from '../../domain/transaction';
import type { CalendarRow } from '../../ledger/reports/calendarQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

type DayEntry = CalendarRow | RecurringRule;

/** True if the list, which shows all accounts while accountId is null, covers both sides of a transfer. */
function isInternalTransfer(entry: DayEntry, accountId: string | null): boolean {
  return accountId === null && entry.peerAccountId !== null;
}

/** Joins labels and, while all accounts are shown, the account of entry. */
function useSubtitle(entry: DayEntry, accountId: string | null, labels: string[]): string {
  const accountName = useAccount(entry.accountId)?.name ?? '';
  if (accountId !== null) return labels.join(' · ');
  const preposition = entry.direction === 'outflow' ? 'From' : 'To';
  return [...labels, isInternalTransfer(entry, accountId) ? `${preposition} ${accountName}` : accountName].join(' · ');
}

export function PostedRow({ row, accountId }: { row: CalendarRow; accountId: string | null }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const hasIcon = useHasRowIcon();
  const appearance = useRowAppearance(row);
  const accountName = useAccount(row.accountId)?.name ?? '';
  const isVoid = row.status === 'void';
  const isInternal = isInternalTransfer(row, accountId);
  const label = isRefund(row) && !isVoid ? `${appearance.label} refund` : appearance.label;
  const subtitle = useSubtitle(row, accountId, isInternal ? [] : [label]);
  const Amount = isInternal ? TransferAmount : AmountText;

  return (
    <ListRow
      title={getTransactionTitle(row)}
      titleLineCount={1}
      titleColor={isVoid ? 'textSecondary' : 'text'}
      isStruckThrough={isVoid}
      subtitle={subtitle}
      subtitleLineCount={1}
      accessibilityLabel={`${describeTransaction(row, appearance.label, formatter)}, ${accountName}`}
      leading={hasIcon && <IconTile {...appearance} />}
      trailing={<Amount amountMinor={getSignedAmountMinor(row)} isVoid={isVoid} />}
      onPress={() => navigation.navigate('TransactionForm', { transactionId: row.id })}
    />
  );
}

export function ScheduledRow({ rule, accountId }: { rule: RecurringRule; accountId: string | null }): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const hasIcon = useHasRowIcon();
  const title = useRuleTitle(rule, accountId ?? rule.accountId);
  const subtitle = useSubtitle(rule, accountId, ['Scheduled']);
  const Amount = isInternalTransfer(rule, accountId) ? TransferAmount : AmountText;

  return (
    <ListRow
      title={title}
      titleLineCount={1}
      subtitle={subtitle}
      subtitleLineCount={1}
      accessibilityLabel={`${title}, ${rule.kind} ${formatMoney(rule.amountMinor)}, ${subtitle}`}
      leading={hasIcon && <IconTile icon={Repeat} tone="slate" />}
      trailing={<Amount amountMinor={getRuleEffectMinor(rule, accountId ?? rule.accountId)} />}
      onPress={() => navigation.navigate('RecurringForm', { ruleId: rule.id })}
    />
  );
}

/** Has no sign, because across all accounts a transfer is neither money in nor money out. */
function TransferAmount({ amountMinor, isVoid }: { amountMinor: number; isVoid?: boolean }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Text variant="bodyStrong" color={isVoid ? 'textSecondary' : 'transfer'} isStruckThrough={isVoid} isTabular>
      {formatMoney(Math.abs(amountMinor))}
    </Text>
  );
}
