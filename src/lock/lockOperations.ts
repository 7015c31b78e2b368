import { getNowMs, requireRecord, type LockContext } from './LockContext';
import { addFailure, clearFailures } from './lockPolicy';
import { createPinRecord, isPinCorrect, writePinRecord, type PinRecord } from './pinRecord';

export type LockChange =
  { kind: 'set_pin'; pin: string } | { kind: 'remove_pin' } | { kind: 'set_biometrics'; isEnabled: boolean };

export interface AttemptResult {
  isAccepted: boolean;
  record: PinRecord;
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
