import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { GroupedCardList } from '../../components/GroupedCardList';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import type { IsoDate } from '../../domain/dates';
import type { RecurringRule } from '../../domain/recurringRule';
import type { ProjectedEntry, Projection } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { RuleActionSheet } from '../recurring/RuleActionSheet';
import { getPeriodTitle } from './describeProjection';
import { LowestBalanceCard } from './LowestBalanceCard';
import { UpcomingRow } from './UpcomingRow';

function getEntryKey(entry: ProjectedEntry): string {
  return entry.type === 'transaction' ? entry.row.id : `${entry.rule.id} ${entry.scheduledDate}`;
}

export function UpcomingList({ projection }: { projection: Projection }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { firstWeekday } = useServices().locale;
  const hasIcon = useHasRowIcon();
  const [menuOccurrence, setMenuOccurrence] = useState<{ rule: RecurringRule; scheduledDate: IsoDate } | null>(null);
  const { account, range, entries } = projection;

  function openEntry(entry: ProjectedEntry): void {
    if (entry.type === 'transaction') navigation.navigate('TransactionForm', { transactionId: entry.row.id });
    else setMenuOccurrence(entry);
  }

  return (
    <>
      <GroupedCardList
        rows={entries}
        getGroupTitle={({ date }) => getPeriodTitle(date, { today: range.from, firstWeekday, formatDate })}
        getKey={getEntryKey}
        renderRow={(entry) => <UpcomingRow entry={entry} accountId={account.id} onPress={() => openEntry(entry)} />}
        inset={hasIcon ? 'smallTile' : 'text'}
        header={<LowestBalanceCard projection={projection} />}
      />
      {menuOccurrence && (
        <RuleActionSheet
          rule={menuOccurrence.rule}
          accountId={account.id}
          hasOccurrenceActions={menuOccurrence.scheduledDate === menuOccurrence.rule.nextDate}
          onClose={() => setMenuOccurrence(null)}
        />
      )}
    </>
  );
}
