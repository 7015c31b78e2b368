import { useState, type ReactNode } from 'react';
import { GroupedCardList } from '../../components/GroupedCardList';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import { getNextPostingDate, getRuleStatus, type RecurringRule, type RuleStatus } from '../../domain/recurringRule';
import { compareText } from '../../domain/text';
import { MonthlyAveragesCard } from './MonthlyAveragesCard';
import { RuleActionSheet } from './RuleActionSheet';
import { RuleRow } from './RuleRow';

const STATUS_ORDER: RuleStatus[] = ['active', 'paused', 'ended'];
const STATUS_TITLES: Record<RuleStatus, string> = { active: 'Active', paused: 'Paused', ended: 'Ended' };

function compareRules(left: RecurringRule, right: RecurringRule): number {
  return (
    STATUS_ORDER.indexOf(getRuleStatus(left)) - STATUS_ORDER.indexOf(getRuleStatus(right)) ||
    compareText(getNextPostingDate(left), getNextPostingDate(right))
  );
}

interface RuleListProps {
  rules: readonly RecurringRule[];
  /** Null for all accounts. */
  accountId: string | null;
}

export function RuleList({ rules, accountId }: RuleListProps): ReactNode {
  const [menuRule, setMenuRule] = useState<RecurringRule | null>(null);
  const hasIcon = useHasRowIcon();
  return (
    <>
      <GroupedCardList
        rows={[...rules].sort(compareRules)}
        getGroupTitle={(rule) => STATUS_TITLES[getRuleStatus(rule)]}
        getKey={(rule) => rule.id}
        renderRow={(rule) => <RuleRow rule={rule} accountId={accountId} onOpenMenu={() => setMenuRule(rule)} />}
        inset={hasIcon ? 'smallTile' : 'text'}
        header={<MonthlyAveragesCard rules={rules} accountId={accountId} />}
      />
      {menuRule && (
        <RuleActionSheet
          rule={menuRule}
          accountId={accountId ?? menuRule.accountId}
          hasOccurrenceActions={menuRule.isActive}
          onClose={() => setMenuRule(null)}
        />
      )}
    </>
  );
}
