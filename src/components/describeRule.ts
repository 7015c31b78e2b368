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

/** Returns the payee that the rule's rows have in accountId, which can be either side of a transfer. */
export function useRuleTitle(rule: RuleInput, accountId: string): string {
  const isPeerSide = accountId === rule.peerAccountId;
  const otherAccountName = useAccount(isPeerSide ? rule.accountId : rule.peerAccountId)?.name ?? '';
  return isPeerSide ? otherAccountName : rule.payeeName || otherAccountName;
}

export function useRuleAppearance({ kind, categoryId, splits }: RuleInput): TagProps {
  return useRowAppearance({ kind, categoryId, splitCount: splits.length });
}
