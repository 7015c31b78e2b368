import type { Clock } from '../domain/Clock';
import type { AppLifecycle } from '../platform/appLifecycle';
import type { Biometrics } from '../platform/biometrics';
import type { Cryptography } from '../platform/cryptography';
import type { SecureStorage } from '../platform/secureStorage';
import { addFailure, clearFailures } from './lockPolicy';
import { createPinRecord, isPinCorrect, writePinRecord, type PinRecord } from './pinRecord';

export interface LockServices {
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  secureStorage: SecureStorage;
}

export type LockFailureKind = 'wrong_pin' | 'verification_failed' | 'save_failed';

export interface LockContext {
  services: LockServices;
  /** Null while the lock is off, and until the secure store has been read. */
  record: PinRecord | null;
  /** Why the latest operation failed; null if it succeeded. */
  failureKind: LockFailureKind | null;
  /** Seconds until input is enabled again; 0 outside a lockout. */
  lockoutSeconds: number;
  backgroundedAtMs: number;
}

export type LockChange =
  { kind: 'set_pin'; pin: string } | { kind: 'remove_pin' } | { kind: 'set_biometrics'; isEnabled: boolean };

export interface AttemptResult {
  isAccepted: boolean;
  record: PinRecord;
}

export function getNowMs({ services }: LockContext): number {
  return Date.parse(services.clock.getTimestamp());
}

export function requireRecord({ record }: LockContext): PinRecord {
  if (record === null) throw new Error('context.record must not be null while the lock is on');
  return record;
}

/** Ignores a failed write: a full disk must not reject the correct PIN, and the count in memory still applies. */
async function saveAttempt({ services }: LockContext, record: PinRecord): Promise<void> {
  await writePinRecord(services.secureStorage, record).catch(() => undefined);
}

/** Saves a failure before it resolves, so that terminating the app on seeing the result does not reset the count. */
export async function verifyPin(context: LockContext, pin: string): Promise<AttemptResult> {
  const previousRecord = requireRecord(context);
  const isAccepted = await isPinCorrect(context.services.cryptography, previousRecord, pin);
  const record = isAccepted ? clearFailures(previousRecord) : addFailure(previousRecord, getNowMs(context));
  await saveAttempt(context, record);
  return { isAccepted, record };
}

/** A rejection is not counted as a failure: the system limits biometric attempts itself. */
export async function verifyBiometrics(context: LockContext): Promise<AttemptResult> {
  const isAccepted = await context.services.biometrics.authenticate();
  if (!isAccepted) return { isAccepted, record: requireRecord(context) };
  const record = clearFailures(requireRecord(context));
  await saveAttempt(context, record);
  return { isAccepted, record };
}

/** Saves change and resolves to the new record. */
export async function saveLockChange(context: LockContext, change: LockChange): Promise<PinRecord | null> {
  const { cryptography, secureStorage } = context.services;
  if (change.kind === 'remove_pin') {
    await secureStorage.deleteItem('pinRecord');
    return null;
  }
  const isBiometricsEnabled = context.record?.isBiometricsEnabled ?? false;
  const record =
    change.kind === 'set_pin'
      ? { ...(await createPinRecord(cryptography, change.pin)), isBiometricsEnabled }
      : { ...requireRecord(context), isBiometricsEnabled: change.isEnabled };
  await writePinRecord(secureStorage, record);
  return record;
}
