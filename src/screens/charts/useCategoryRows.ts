import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import type { RegisterCursor } from '../../ledger/register/getRegisterPage';
import { getCategoryRowPage, type CategoryRow } from '../../ledger/reports/getCategoryRowPage';
import type { ReportFilter } from '../../ledger/reports/reportFilter';
import { useLedger } from '../../state/SessionContext';
import { ScreenFocusContext } from '../../ui/ScreenFocusContext';

/** Returns the rows of the pages that have been loaded, newest first. */
export function useCategoryRows(
  filter: ReportFilter,
  categoryIds: readonly (string | null)[],
): UseInfiniteQueryResult<CategoryRow[]> {
  const { database } = useLedger();
  return useInfiniteQuery({
    queryKey: ['categoryRows', filter, categoryIds],
    queryFn: ({ pageParam }: { pageParam: RegisterCursor | null }) =>
      getCategoryRowPage(database, { filter, categoryIds, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.rows),
    enabled: use(ScreenFocusContext),
  });
}
