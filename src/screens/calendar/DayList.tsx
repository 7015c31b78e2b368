import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import type { RecurringRule } from '../../domain/recurringRule';
import type { CalendarDay, CalendarRow } from '../../ledger/reports/calendarQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { PostedRow, ScheduledRow } from './DayRows';

type DayItem = { type: 'posted'; row: CalendarRow } | { type: 'scheduled'; rule: RecurringRule };

export type DayListRef = FlashListRef<DayItem>;

interface DayListProps {
  ref: Ref<DayListRef>;
  day: CalendarDay;
  /** Null while all accounts are selected. */
  accountId: string | null;
  /** Scrolls with the list, above its heading. */
  children: ReactNode;
  /** Scrolls with the list, below its rows. */
  footer: ReactNode;
}

export function DayList({ ref, day, accountId, children, footer }: DayListProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate, formatSignedMoney } = useFormatter();
  const contentPadding = useContentPadding();
  const hasIcon = useHasRowIcon();
  const items: DayItem[] = [
    ...day.rows.map((row) => ({ type: 'posted' as const, row })),
    ...day.scheduledRules.map((rule) => ({ type: 'scheduled' as const, rule })),
  ];

  const header = (
    <Box gap="l">
      {children}
      <Section
        title={formatDate(day.date, 'long')}
        value={day.rows.length > 0 ? formatSignedMoney(day.netMinor) : undefined}
      />
    </Box>
  );
  const addRow = (
    <CardSegment isFirst={items.length === 0} isLast>
      <ListRow
        title={`Add on ${formatDate(day.date)}`}
        titleColor="accent"
        subtitle={items.length === 0 ? 'No transactions on this day' : undefined}
        leading={(hasIcon || items.length === 0) && <IconTile icon={Plus} tone="accent" />}
        onPress={() =>
          navigation.navigate('TransactionForm', { defaults: { date: day.date, accountId: accountId ?? undefined } })
        }
      />
    </CardSegment>
  );

  return (
    <VirtualList
      ref={ref}
      data={items}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={false} inset={hasIcon ? 'tile' : 'text'}>
          {item.type === 'posted' ? (
            <PostedRow row={item.row} accountId={accountId} />
          ) : (
            <ScheduledRow rule={item.rule} accountId={accountId} />
          )}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Box gap="s">
          {addRow}
          {footer}
        </Box>
      }
      contentContainerStyle={contentPadding}
    />
  );
}
