import type { RuleInput } from '../domain/recurringRule';
import type { Frequency } from '../domain/schedule';
import { useAccount } from '../state/useAccounts';
import type { TagProps } from '../ui/Tag';
import { useRowAppearance } from './categoryAppearance';

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  semiannual: 'Twice a year',
  yearly: 'Yearly',
};

/** Returns the name of the side of a transfer that is not accountId, or an empty string for another kind. */
export function useOtherAccountName(rule: RuleInput, accountId: string): string {
  return useAccount(accountId === rule.peerAccountId ? rule.accountId : rule.peerAccountId)?.name ?? '';
}

/** Returns the payee that the rule's rows have in accountId, which can be either side of a transfer. */
export function useRuleTitle(rule: RuleInput, accountId: string): string {
  const otherAccountName = useOtherAccountName(rule, accountId);
  return accountId === rule.peerAccountId ? otherAccountName : rule.payeeName || otherAccountName;
}

export function useRuleAppearance({ kind, categoryId, splits }: RuleInput): TagProps {
  return useRowAppearance({ kind, categoryId, splitCount: splits.length });
}
