import type { LockStatus } from '../../lock/lockActor';
import { LOCKOUT_FAILURE_COUNT } from '../../lock/lockPolicy';

/** Returns the user's words for the latest attempt, or undefined if it did not fail. */
export function describePinFailure({
  failureKind,
  failureCount,
  lockoutSeconds,
}: Pick<LockStatus, 'failureKind' | 'failureCount' | 'lockoutSeconds'>): string | undefined {
  if (lockoutSeconds > 0) return 'Too many wrong tries.';
  if (failureKind === 'verification_failed') return 'Couldn’t check your PIN. Try again.';
  if (failureCount >= LOCKOUT_FAILURE_COUNT) return 'Another wrong PIN means a 30-second wait.';
  if (failureKind !== 'wrong_pin') return undefined;
  const remainingCount = LOCKOUT_FAILURE_COUNT - failureCount;
  return `Wrong PIN. ${remainingCount} more ${remainingCount === 1 ? 'try' : 'tries'} before a 30-second wait.`;
}
