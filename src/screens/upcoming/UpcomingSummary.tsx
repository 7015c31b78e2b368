import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { describeEndingBalance, describeLowestBalance, describeOverdraft } from './describeProjection';
import { OverdraftCard } from './OverdraftCard';
import { ScheduledMark } from './ScheduledMark';
import { DEFAULT_DAY_COUNT, findProjection, MAX_DAY_COUNT, useProjections } from './useProjections';

const CARD_MARGINS = { marginHorizontal: 'l', marginBottom: 'xs' } as const;

/** The line of the Register that opens Upcoming. Renders nothing if even its longest period is empty. */
export function UpcomingSummary({ accountId }: { accountId: string }): ReactNode {
  const formatter = useFormatter();
  const projection = findProjection(useProjections().data, accountId);
  if (projection === undefined) return null;

  const { account, entries, lowestPoint } = projection;
  if (entries.length === 0) return <NextEntrySummary accountId={accountId} />;
  const overdraft = describeOverdraft(projection, formatter);
  if (overdraft !== null) {
    return (
      <Box {...CARD_MARGINS}>
        <OverdraftCard title={overdraft.text} projection={projection} />
      </Box>
    );
  }
  const describeBalance =
    lowestPoint.balanceMinor < account.todayBalanceMinor ? describeLowestBalance : describeEndingBalance;
  return (
    <SummaryCard
      title={`${formatter.formatInteger(entries.length)} upcoming`}
      subtitle={describeBalance(projection, formatter)}
      accountId={accountId}
      dayCount={DEFAULT_DAY_COUNT}
    />
  );
}

/** The summary of an account whose first entry comes after DEFAULT_DAY_COUNT days. */
function NextEntrySummary({ accountId }: { accountId: string }): ReactNode {
  const { formatDate } = useFormatter();
  const nextEntry = findProjection(useProjections(MAX_DAY_COUNT).data, accountId)?.entries[0];
  if (nextEntry === undefined) return null;
  return (
    <SummaryCard
      title={`Nothing due for ${DEFAULT_DAY_COUNT} days`}
      subtitle={`Next on ${formatDate(nextEntry.date)}`}
      accountId={accountId}
      dayCount={MAX_DAY_COUNT}
    />
  );
}

interface SummaryCardProps {
  title: string;
  subtitle: string;
  accountId: string;
  /** The period with which Upcoming opens. */
  dayCount: number;
}

function SummaryCard({ title, subtitle, accountId, dayCount }: SummaryCardProps): ReactNode {
  const navigation = useNavigation();
  const hasIcon = useHasRowIcon();
  return (
    <Card {...CARD_MARGINS}>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={`${title}. ${subtitle}`}
        leading={hasIcon && <ScheduledMark icon={Repeat} />}
        hasChevron
        onPress={() => navigation.navigate('Upcoming', { accountId, initialDayCount: dayCount })}
      />
    </Card>
  );
}
