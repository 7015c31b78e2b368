import type { UseQueryResult } from '@tanstack/react-query';
import type { RecurringRule } from '../domain/recurringRule';
import { getRules } from '../ledger/rules/ruleQueries';
import { useLedgerQuery } from './useLedgerQuery';

/** Returns every rule, paused and ended ones included. */
export function useRules(): UseQueryResult<RecurringRule[]> {
  return useLedgerQuery(['rules'], getRules);
}
