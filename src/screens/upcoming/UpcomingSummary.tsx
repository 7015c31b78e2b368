import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import type { Account } from '../../domain/account';
import type { Projection } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { describeEndingBalance, describeLowestBalance } from './describeProjection';
import { OverdraftCard } from './OverdraftCard';
import { ScheduledMark } from './ScheduledMark';
import { DEFAULT_DAY_COUNT, MAX_DAY_COUNT, useProjections } from './useProjections';

/** The line of the Register that opens Upcoming. Renders nothing if even its longest period is empty. */
export function UpcomingSummary({ account }: { account: Account }): ReactNode {
  const { formatInteger, formatDate } = useFormatter();
  const isOwnProjection = (projection: Projection): boolean => projection.account.id === account.id;
  const projection = useProjections().data?.find(isOwnProjection);
  const isEmpty = projection?.entries.length === 0;
  const longestProjection = useProjections(MAX_DAY_COUNT, { isEnabled: isEmpty }).data?.find(isOwnProjection);
  if (projection === undefined || (isEmpty && !longestProjection?.entries.length)) return null;

  const { entries, overdraftDate } = projection;
  const title = isEmpty ? `Nothing due for ${DEFAULT_DAY_COUNT} days` : `${formatInteger(entries.length)} upcoming`;
  return (
    <Box paddingHorizontal="l" paddingBottom="xs">
      {overdraftDate === null ? (
        <SummaryCard title={title} projection={projection} />
      ) : (
        <OverdraftCard title={`May be overdrawn on ${formatDate(overdraftDate)}`} projection={projection} />
      )}
    </Box>
  );
}

function SummaryCard({ title, projection }: { title: string; projection: Projection }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { account, lowestPoint } = projection;
  const isBalanceFalling = lowestPoint.balanceMinor < account.todayBalanceMinor;
  const subtitle = isBalanceFalling
    ? describeLowestBalance(projection, formatter)
    : describeEndingBalance(projection, formatter);
  return (
    <Card>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={`${title}. ${subtitle}`}
        leading={<ScheduledMark icon={Repeat} />}
        hasChevron
        onPress={() => navigation.navigate('Upcoming', { accountId: account.id })}
      />
    </Card>
  );
}
