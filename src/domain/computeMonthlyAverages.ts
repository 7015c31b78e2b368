import { sumAmounts } from './money';
import { getRuleEffectMinor, isRuleOfAccount, type RecurringRule } from './recurringRule';
import type { Frequency } from './schedule';

const OCCURRENCES_PER_YEAR: Record<Frequency, number> = {
  daily: 365,
  weekly: 52,
  biweekly: 26,
  semimonthly: 24,
  monthly: 12,
  quarterly: 4,
  semiannual: 2,
  yearly: 1,
};

interface MonthlyAverages {
  inflowMinor: number;
  /** Zero or negative. */
  outflowMinor: number;
}

/** Averages the active rules of accountId over a year. A null accountId covers all accounts, without transfers. */
export function computeMonthlyAverages(rules: readonly RecurringRule[], accountId: string | null): MonthlyAverages {
  const yearlyAmountsMinor = rules
    .filter((rule) => rule.isActive)
    .filter((rule) => (accountId === null ? rule.kind !== 'transfer' : isRuleOfAccount(rule, accountId)))
    .map((rule) => getRuleEffectMinor(rule, accountId ?? rule.accountId) * OCCURRENCES_PER_YEAR[rule.frequency]);
  return {
    inflowMinor: Math.round(sumAmounts(yearlyAmountsMinor.filter((amountMinor) => amountMinor > 0)) / 12),
    outflowMinor: Math.round(sumAmounts(yearlyAmountsMinor.filter((amountMinor) => amountMinor < 0)) / 12),
  };
}
