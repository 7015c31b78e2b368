import { useEffect, useRef, useState } from 'react';
import type { ReportProgress } from '../../import/progress';

export class CancellationError extends Error {
  override readonly name = 'CancellationError';
}

export interface CancellableWork {
  /** Null while idle. Work that finishes within one batch stays at 0. */
  fraction: number | null;
  /** Rejects with a CancellationError if cancelWork is called before the last report of work. */
  runWork: <Result>(work: (reportProgress: ReportProgress) => Promise<Result>) => Promise<Result>;
  /** Resets fraction at once, because a stalled file read makes no further report. */
  cancelWork: () => void;
}

/** Runs one piece of work at a time. Starting another, or unmounting, cancels it. */
export function useCancellableWork(): CancellableWork {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runWork: CancellableWork['runWork'] = (work) => {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setFraction(0);
    return work(async (completedFraction) => {
      if (!controller.signal.aborted) setFraction(completedFraction);
      // The timer lets React draw the progress and deliver a press on Cancel.
      await new Promise((resolve) => setTimeout(resolve));
      if (controller.signal.aborted) throw new CancellationError(`work was cancelled at fraction ${completedFraction}`);
    }).finally(() => {
      if (controllerRef.current === controller) setFraction(null);
    });
  };

  function cancelWork(): void {
    controllerRef.current?.abort();
    setFraction(null);
  }

  return { fraction, runWork, cancelWork };
}
