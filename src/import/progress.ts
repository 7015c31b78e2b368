/** Receives the completed fraction between batches of work. Rejecting cancels the work. */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_SIZE = 2000;

export async function forEachBatch<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress | undefined,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await reportProgress?.(startIndex / items.length);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  reportProgress: ReportProgress | undefined,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(items, reportProgress, (batch) => {
    for (const item of batch) results.push(mapItem(item));
  });
  return results;
}

/** Returns the ReportProgress of the step at stepIndex among stepCount equal steps. */
export function scaleProgress(
  reportProgress: ReportProgress | undefined,
  stepIndex: number,
  stepCount: number,
): ReportProgress | undefined {
  return reportProgress && ((fraction) => reportProgress((stepIndex + fraction) / stepCount));
}
