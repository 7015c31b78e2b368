import type { PinRecord } from './pinRecord';

export const LOCKOUT_FAILURE_COUNT = 5;
export const ERASE_FAILURE_COUNT = 10;
const LOCKOUT_DURATION_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export function addFailure(record: PinRecord, nowMs: number): PinRecord {
  const failureCount = record.failureCount + 1;
  const lockoutUntilMs = failureCount >= LOCKOUT_FAILURE_COUNT ? nowMs + LOCKOUT_DURATION_MS : null;
  return { ...record, failureCount, lockoutUntilMs };
}

export function clearFailures(record: PinRecord): PinRecord {
  return { ...record, failureCount: 0, lockoutUntilMs: null };
}

/** Ends an expired lockout, and limits one to LOCKOUT_DURATION_MS from nowMs in case the clock moved backwards. */
export function refreshLockout(record: PinRecord, nowMs: number): PinRecord {
  if (record.lockoutUntilMs === null || record.lockoutUntilMs <= nowMs) return { ...record, lockoutUntilMs: null };
  return { ...record, lockoutUntilMs: Math.min(record.lockoutUntilMs, nowMs + LOCKOUT_DURATION_MS) };
}

export function getLockoutSeconds({ lockoutUntilMs }: PinRecord, nowMs: number): number {
  return lockoutUntilMs === null ? 0 : Math.ceil((lockoutUntilMs - nowMs) / 1000);
}

/** A negative elapsedMs means that the clock moved backwards, so the real duration is unknown. */
export function hasBackgroundTimedOut(elapsedMs: number): boolean {
  return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
