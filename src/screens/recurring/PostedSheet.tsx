import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { useRuleAppearance, useRuleTitle } from '../../components/describeRule';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import type { IsoDate } from '../../domain/dates';
import type { RecurringRule } from '../../domain/recurringRule';
import { getSignedAmountMinor } from '../../domain/transaction';
import type { ScheduledOccurrence } from '../../ledger/rules/getScheduledOccurrences';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/RowGroup';
import { Text } from '../../ui/Text';

interface PostedSheetProps {
  /** In date order. */
  occurrences: readonly ScheduledOccurrence[];
  onClose: () => void;
}

/** What one posting run added, with a row for each rule. */
export function PostedSheet({ occurrences, onClose }: PostedSheetProps): ReactNode {
  const hasIcon = useHasRowIcon();
  const occurrencesByRule = Map.groupBy(occurrences, ({ rule }) => rule);
  return (
    <Sheet title="Added to your register" onClose={onClose}>
      <RowGroup inset={hasIcon ? 'tile' : 'text'}>
        {[...occurrencesByRule].map(([rule, ruleOccurrences]) => (
          <PostedRuleRow key={rule.id} rule={rule} dates={ruleOccurrences.map(({ date }) => date)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function PostedRuleRow({ rule, dates }: { rule: RecurringRule; dates: readonly IsoDate[] }): ReactNode {
  const { formatDateRange, formatCount } = useFormatter();
  const title = useRuleTitle(rule, rule.accountId);
  const appearance = useRuleAppearance(rule);
  const account = useAccount(rule.accountId);
  const hasIcon = useHasRowIcon();
  const [from, to] = [dates.at(0), dates.at(-1)];
  if (account === undefined || from === undefined || to === undefined) return null;
  return (
    <ListRow
      title={title}
      subtitle={`${formatDateRange({ from, to })} · ${account.name}`}
      leading={hasIcon && <IconTile {...appearance} />}
      trailing={
        <>
          <AmountText amountMinor={getSignedAmountMinor(rule)} />
          {dates.length > 1 && (
            <Text variant="detail" color="textSecondary">
              {formatCount(dates.length, 'time')}
            </Text>
          )}
        </>
      }
    />
  );
}
