import { getNextPostingDate, getRuleStatus, type RecurringRule } from '../domain/recurringRule';
import type { Formatter } from '../state/FormatterProvider';

/** Returns a phrase that says what rule does next. */
export function describeNextPosting(rule: RecurringRule, { formatDate }: Formatter): string {
  switch (getRuleStatus(rule)) {
    case 'active':
      return `Next on ${formatDate(getNextPostingDate(rule))}`;
    case 'paused':
      return 'Paused until you resume it';
    case 'ended':
      return 'No dates are left';
  }
}

/** Returns the message for a save that stored rule and added addedCount transactions. */
export function describeRuleSave(rule: RecurringRule, addedCount: number, formatter: Formatter): string {
  const outcome = addedCount === 0 ? 'Saved' : `Added ${formatter.formatCount(addedCount, 'transaction')}`;
  return `${outcome} · ${describeNextPosting(rule, formatter)}`;
}
