import type { UseQueryResult } from '@tanstack/react-query';
import type { Projection } from '../../ledger/rules/buildProjection';
import { getProjections } from '../../ledger/rules/getProjections';
import { useToday } from '../../state/TodayProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';

/** The period of the overdraft notices and the Register's summary, and the first one that Upcoming shows. */
export const DEFAULT_DAY_COUNT = 30;
export const MAX_DAY_COUNT = 90;

/** One query covers every account, so the Register and Upcoming open with the result that the Accounts tab read. */
export function useProjections(dayCount = DEFAULT_DAY_COUNT): UseQueryResult<Projection[]> {
  const today = useToday();
  return useLedgerQuery(['projections', today, dayCount], (database) => getProjections(database, today, dayCount), {
    shouldKeepPreviousData: true,
  });
}

export function findProjection(projections: Projection[] | undefined, accountId: string): Projection | undefined {
  return projections?.find(({ account }) => account.id === accountId);
}
