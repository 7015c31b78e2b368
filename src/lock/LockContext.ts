import type { Clock } from '../domain/Clock';
import type { AppLifecycle } from '../platform/appLifecycle';
import type { Biometrics } from '../platform/biometrics';
import type { Cryptography } from '../platform/cryptography';
import type { SecureStorage } from '../platform/secureStorage';
import type { PinRecord } from './pinRecord';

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

export function getNowMs({ services }: LockContext): number {
  return Date.parse(services.clock.getTimestamp());
}

export function requireRecord({ record }: LockContext): PinRecord {
  if (record === null) throw new Error('context.record must not be null while the lock is on');
  return record;
}
