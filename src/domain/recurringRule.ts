import type { IsoDate } from './dates';
import { negateAmount } from './money';
import { applyWeekendShift, isAfterEndDate, type Schedule } from './schedule';
import { getSignedAmountMinor, type TransactionTemplate } from './transaction';

/** The most occurrences of one rule that one run posts. */
export const MAX_CATCH_UP_COUNT = 366;

/** A rule as the user edits it. */
export interface RuleInput extends TransactionTemplate, Schedule {
  id: string;
  /** False while the rule is paused, and after its last occurrence. */
  isActive: boolean;
}

export interface RecurringRule extends RuleInput {
  /** The scheduled date of the first occurrence that has not been posted or skipped, before any weekend shift. */
  nextDate: IsoDate;
}

export type RuleStatus = 'active' | 'paused' | 'ended';

export function getRuleStatus(rule: RecurringRule): RuleStatus {
  if (isAfterEndDate(rule, rule.nextDate)) return 'ended';
  return rule.isActive ? 'active' : 'paused';
}

export function getNextPostingDate(rule: RecurringRule): IsoDate {
  return applyWeekendShift(rule.nextDate, rule.weekendShift);
}

export function isRuleOfAccount(rule: RuleInput, accountId: string): boolean {
  return rule.accountId === accountId || rule.peerAccountId === accountId;
}

/** Returns the signed amount of one occurrence in accountId, which can be either side of a transfer. */
export function getRuleEffectMinor(rule: RuleInput, accountId: string): number {
  const signedAmountMinor = getSignedAmountMinor(rule);
  return accountId === rule.peerAccountId ? negateAmount(signedAmountMinor) : signedAmountMinor;
}
