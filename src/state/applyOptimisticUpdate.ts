import type { QueryClient } from '@tanstack/react-query';

interface OptimisticUpdate<Data> {
  /** A command that has started, so that any later read waits behind it. */
  write: Promise<void>;
  queryName: string;
  /** Returns data as it will be after write. */
  applyPatch: (data: Data) => Data;
}

/** Patches the cached results of queryName at once, then waits for write. If it fails, they are read again. */
export async function applyOptimisticUpdate<Data>(
  queryClient: QueryClient,
  { write, queryName, applyPatch }: OptimisticUpdate<Data>,
): Promise<void> {
  const queryKey = [queryName];
  queryClient.setQueriesData<Data>({ queryKey, stale: false }, (data) => data && applyPatch(data));
  // A read that is in progress may have started before write, and would overwrite the patch.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  try {
    await write;
  } catch (error) {
    void queryClient.invalidateQueries({ queryKey });
    throw error;
  }
}
