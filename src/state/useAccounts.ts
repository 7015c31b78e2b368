import type { UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../domain/account';
import { getAccounts } from '../ledger/accounts/accountQueries';
import { useToday } from './TodayProvider';
import { useLedgerQuery } from './useLedgerQuery';

/** Returns every account, archived ones included, with its balances. */
export function useAccounts(): UseQueryResult<Account[]> {
  const today = useToday();
  return useLedgerQuery(['accounts', today], (database) => getAccounts(database, today), {
    shouldKeepPreviousData: true,
  });
}

/** Returns undefined while the accounts load, and for an accountId that does not exist. */
export function useAccount(accountId: string | null): Account | undefined {
  return useAccounts().data?.find((account) => account.id === accountId);
}
