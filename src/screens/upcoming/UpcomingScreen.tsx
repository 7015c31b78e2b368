import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { UpcomingList } from './UpcomingList';
import { DEFAULT_DAY_COUNT, findProjection, MAX_DAY_COUNT, useProjections } from './useProjections';

const PERIOD_OPTIONS = [DEFAULT_DAY_COUNT, 60, MAX_DAY_COUNT].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

type UpcomingScreenProps = StaticScreenProps<{ accountId: string; initialDayCount?: number }>;

export function UpcomingScreen({ route }: UpcomingScreenProps): ReactNode {
  const { accountId, initialDayCount = DEFAULT_DAY_COUNT } = route.params;
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const query = useProjections(dayCount);
  const projection = findProjection(query.data, accountId);
  return (
    <Screen>
      <ScreenHeader
        title="Upcoming"
        action={
          <IconButton
            icon={Repeat}
            label="Recurring"
            onPress={() => navigation.navigate('RecurringList', { accountId })}
          />
        }
      />
      <Box paddingHorizontal="l" paddingBottom="s">
        <SegmentedControl
          accessibilityLabel="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </Box>
      {projection === undefined && (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
      {projection?.entries.length === 0 && <NothingUpcomingState accountId={accountId} dayCount={dayCount} />}
      {projection !== undefined && projection.entries.length > 0 && <UpcomingList projection={projection} />}
    </Screen>
  );
}

function NothingUpcomingState({ accountId, dayCount }: { accountId: string; dayCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon={CalendarClock}
        title={`Nothing in the next ${dayCount} days`}
        message="Add your pay and regular bills to see where your balance is heading."
      >
        <Button label="Add a bill or deposit" onPress={() => navigation.navigate('RecurringForm', { accountId })} />
      </EmptyState>
    </ScrollContent>
  );
}
