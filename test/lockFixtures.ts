import { createActor, SimulatedClock, waitFor } from 'xstate';
import { getLockStatus, submitPin, type LockActor } from '../src/lock/lockActor';
import type { LockServices } from '../src/lock/LockContext';
import { lockMachine } from '../src/lock/lockMachine';
import { createPinRecord, writePinRecord, type PinRecord } from '../src/lock/pinRecord';
import type { SecureStorage } from '../src/platform/secureStorage';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeSecureStorage } from './FakeSecureStorage';
import { nodeCryptography } from './nodeCryptography';

/** Turns the lock on by writing its record, as an earlier launch would have. */
export async function insertPin(secureStorage: SecureStorage, pin: string, fields: Partial<PinRecord> = {}) {
  await writePinRecord(secureStorage, { ...(await createPinRecord(nodeCryptography, pin)), ...fields });
}

/** Returns fakes whose secure store holds pin. A null pin leaves the lock off. */
export async function createLockServices(pin: string | null, fields: Partial<PinRecord> = {}) {
  const secureStorage = new FakeSecureStorage();
  if (pin !== null) await insertPin(secureStorage, pin, fields);
  return {
    appLifecycle: new FakeAppLifecycle(),
    biometrics: new FakeBiometrics(),
    clock: new FakeClock(),
    cryptography: nodeCryptography,
    secureStorage,
  };
}

/** Starts the machine as a launch does. advanceTime moves both services.clock and the machine's timers. */
export async function startLock(services: LockServices & { clock: FakeClock }) {
  const timers = new SimulatedClock();
  const actor = createActor(lockMachine, { input: services, clock: timers }).start();
  await waitFor(actor, (snapshot) => !getLockStatus(snapshot).isLoading);
  return {
    actor,
    getStatus: () => getLockStatus(actor.getSnapshot()),
    advanceTime(durationMs: number) {
      services.clock.advanceTime(durationMs);
      timers.increment(durationMs);
    },
  };
}

export async function submitWrongPins(actor: LockActor, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) await submitPin(actor, '0000');
}

/** Sends the app to the background, moves the clock by durationMs, and brings the app back. */
export function simulateBackground(services: { appLifecycle: FakeAppLifecycle; clock: FakeClock }, durationMs: number) {
  services.appLifecycle.emitState('background');
  services.clock.advanceTime(durationMs);
  services.appLifecycle.emitState('active');
}
