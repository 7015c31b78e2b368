import { z } from 'zod';
import type { Cryptography } from '../platform/cryptography';
import type { SecureStorage } from '../platform/secureStorage';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const pinRecordSchema = z.object({
  /** SHA-256 of salt followed by the PIN. */
  hash: z.string(),
  salt: z.string(),
  pinLength: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
  isBiometricsEnabled: z.boolean(),
  /** Wrong PINs since the last success. */
  failureCount: z.int().nonnegative(),
  /** Milliseconds since the epoch. */
  lockoutUntilMs: z.number().nullable(),
});

/** The whole persistent state of the lock. The lock is on while this record exists. */
export type PinRecord = z.infer<typeof pinRecordSchema>;

function hashPin(cryptography: Cryptography, salt: string, pin: string): Promise<string> {
  return cryptography.computeDigest('SHA256', salt + pin);
}

export async function createPinRecord(cryptography: Cryptography, pin: string): Promise<PinRecord> {
  if (!/^\d+$/.test(pin) || pin.length < MIN_PIN_LENGTH || pin.length > MAX_PIN_LENGTH) {
    throw new Error(`pin must consist of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  }
  const salt = cryptography.generateId();
  return {
    hash: await hashPin(cryptography, salt, pin),
    salt,
    pinLength: pin.length,
    isBiometricsEnabled: false,
    failureCount: 0,
    lockoutUntilMs: null,
  };
}

export async function isPinCorrect(cryptography: Cryptography, record: PinRecord, pin: string): Promise<boolean> {
  return (await hashPin(cryptography, record.salt, pin)) === record.hash;
}

/** Resolves to null if the lock is off. Rejects if the entry is unreadable or malformed. */
export async function readPinRecord(secureStorage: SecureStorage): Promise<PinRecord | null> {
  const json = await secureStorage.getItem('pinRecord');
  return json === null ? null : pinRecordSchema.parse(JSON.parse(json));
}

export function writePinRecord(secureStorage: SecureStorage, record: PinRecord): Promise<void> {
  return secureStorage.setItem('pinRecord', JSON.stringify(record));
}
