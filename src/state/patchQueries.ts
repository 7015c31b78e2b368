import type { QueryClient } from '@tanstack/react-query';

/** Applies a write to the cached results of queryName, for a result that is too large to read again. */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryName: string,
  applyPatch: (data: Data) => Data,
): void {
  const queryKey = [queryName];
  queryClient.setQueriesData<Data>({ queryKey, stale: false }, (data) => data && applyPatch(data));
  // A read that is in progress may have started before the write, and would overwrite the patch.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}
