import { BackupError } from '../BackupError';

const MAX_RETRY_COUNT = 3;

/** A failure after which the same request can succeed. */
export class TransientError extends BackupError {}

/** Repeats operation after a TransientError, at most three times, after 1, 2 and 4 times baseDelayMs plus jitter. */
export async function retryWithBackoff<Result>(
  operation: (retryCount: number) => Promise<Result>,
  baseDelayMs: number,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await operation(retryCount);
    } catch (error) {
      if (!(error instanceof TransientError) || retryCount === MAX_RETRY_COUNT) throw error;
      const delayMs = baseDelayMs * (2 ** retryCount + Math.random());
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}
