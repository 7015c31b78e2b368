import { z } from 'zod';
import { BackupError } from '../BackupError';
import { TransientError } from './retryWithBackoff';
import { isTransientStatus, tryParseBody, type HttpResponse } from './sendRequest';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

/** Classifies a Drive response whose status is 400 or higher. */
export function toDriveError(response: HttpResponse): BackupError {
  const { status } = response;
  const reason = tryParseBody(response, errorSchema)?.error.errors[0]?.reason ?? 'unknown';
  const message = `Drive returned status ${status} with reason ${reason}`;
  if (status === 401 || reason === 'insufficientPermissions') return new BackupError('unauthorized', message);
  if (status === 404) return new BackupError('not_found', message);
  if (reason === 'storageQuotaExceeded') return new BackupError('drive_full', message);
  if (isTransientStatus(status) || RATE_LIMIT_REASONS.includes(reason)) return new TransientError('refused', message);
  return new BackupError('refused', message);
}
