import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { use, useId } from 'react';
import { runReadTransaction } from '../database/runReadTransaction';
import type { Database } from '../database/tables';
import { ScreenFocusContext } from '../ui/ScreenFocusContext';
import { useLedger } from './SessionContext';

interface LedgerQueryOptions<Data> {
  /** A current result, which saves the first read. */
  initialData?: Data;
  isEnabled?: boolean;
  /** Shows the previous key's data while the new key loads, for a query that follows typing or paging. */
  shouldKeepPreviousData?: boolean;
}

/**
 * Runs read in a read transaction, and again after each write. A hidden screen neither reads nor re-renders.
 * read must use its own database parameter, and queryKey must contain every other value that it depends on.
 */
export function useLedgerQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  { initialData, isEnabled = true, shouldKeepPreviousData = false }: LedgerQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const { database } = useLedger();
  const isScreenFocused = use(ScreenFocusContext);
  return useQuery({
    queryKey,
    queryFn: () => runReadTransaction(database, read),
    initialData,
    enabled: isEnabled && isScreenFocused,
    notifyOnChangeProps: isScreenFocused ? undefined : [],
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}

/** Runs read once per mount and ignores later writes. Use it for the initial values of a form. */
export function useLedgerSnapshot<Data>(read: (database: Database) => Promise<Data>): UseQueryResult<Data> {
  const { database } = useLedger();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => runReadTransaction(database, read),
    staleTime: 'static',
  });
}
