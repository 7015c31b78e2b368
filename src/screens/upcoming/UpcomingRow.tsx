import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { AmountText, BalanceText } from '../../components/AmountText';
import { FREQUENCY_LABELS, useRuleTitle } from '../../components/describeRule';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import type { RecurringRule } from '../../domain/recurringRule';
import type { ProjectedEntry } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { ListRow } from '../../ui/ListRow';
import { ScheduledMark } from './ScheduledMark';

interface UpcomingRowProps {
  entry: ProjectedEntry;
  accountId: string;
  onPress: () => void;
}

export function UpcomingRow({ entry, accountId, onPress }: UpcomingRowProps): ReactNode {
  if (entry.type === 'occurrence') {
    return <OccurrenceRow rule={entry.rule} entry={entry} accountId={accountId} onPress={onPress} />;
  }
  const { payeeName, checkNumber } = entry.row;
  const detail = checkNumber === null ? 'In register' : `#${checkNumber}`;
  return <EntryRow entry={entry} icon={CalendarClock} title={payeeName} detail={detail} onPress={onPress} />;
}

function OccurrenceRow({ rule, entry, accountId, onPress }: UpcomingRowProps & { rule: RecurringRule }): ReactNode {
  const title = useRuleTitle(rule, accountId);
  return (
    <EntryRow entry={entry} icon={Repeat} title={title} detail={FREQUENCY_LABELS[rule.frequency]} onPress={onPress} />
  );
}

interface EntryRowProps extends Omit<UpcomingRowProps, 'accountId'> {
  icon: LucideIcon;
  title: string;
  detail: string;
}

function EntryRow({ entry, icon, title, detail, onPress }: EntryRowProps): ReactNode {
  const { formatDate, formatMoney, formatSignedMoney } = useFormatter();
  const hasIcon = useHasRowIcon();
  const { effectMinor, balanceMinor } = entry;
  const dateText = formatDate(entry.date, 'weekdayMonthDay');
  const spokenParts = [title, formatSignedMoney(effectMinor), dateText, detail, `balance ${formatMoney(balanceMinor)}`];
  return (
    <ListRow
      title={title}
      titleLineCount={1}
      subtitle={`${dateText} · ${detail}`}
      subtitleLineCount={2}
      leading={hasIcon && <ScheduledMark icon={icon} />}
      trailing={
        <>
          <AmountText amountMinor={effectMinor} />
          <BalanceText variant="note" color="textSecondary" amountMinor={balanceMinor} />
        </>
      }
      accessibilityLabel={spokenParts.join(', ')}
      onPress={onPress}
    />
  );
}
