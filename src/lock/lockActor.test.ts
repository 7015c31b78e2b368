import { createLockServices, simulateBackground, startLock, submitWrongPins } from '../../test/lockFixtures';
import { changeLock, submitPin, type LockActor } from './lockActor';
import { readPinRecord } from './pinRecord';

/** Submits pin once for the lock screen and once for Settings. */
async function unlockAndAuthorize(actor: LockActor, pin: string) {
  await submitPin(actor, pin);
  await submitPin(actor, pin);
}

test('submitPin resets the stored failureCount on success', async () => {
  const services = await createLockServices('1234', { failureCount: 4 });
  const { actor } = await startLock(services);

  await submitPin(actor, '1234');

  expect(await readPinRecord(services.secureStorage)).toMatchObject({ failureCount: 0 });
});

test('submitPin accepts the correct PIN although the secure store rejects writes', async () => {
  const services = await createLockServices('1234');
  services.secureStorage.failure = 'write';
  const { actor, getStatus } = await startLock(services);

  await submitPin(actor, '1234');

  expect(getStatus().isLocked).toBe(false);
});

test('submitPin stays locked and counts no failure if hashing fails', async () => {
  const services = await createLockServices('1234');
  const computeDigest = () => Promise.reject(new Error('simulated failure'));
  const { actor, getStatus } = await startLock({
    ...services,
    cryptography: { ...services.cryptography, computeDigest },
  });

  await submitPin(actor, '1234');

  expect(getStatus()).toMatchObject({ isLocked: true, failureCount: 0, failureKind: 'verification_failed' });
});

test('submitPin applies the lockout while the app is unlocked', async () => {
  const { actor, getStatus } = await startLock(await createLockServices('1234'));
  await submitPin(actor, '1234');

  await submitWrongPins(actor, 5);
  await submitPin(actor, '1234');

  expect(getStatus()).toMatchObject({ isAuthorized: false, lockoutSeconds: 30 });
});

test('changeLock sets a first PIN that locks the next launch', async () => {
  const services = await createLockServices(null);

  await changeLock((await startLock(services)).actor, { kind: 'set_pin', pin: '12345' });

  expect((await startLock(services)).getStatus()).toMatchObject({ isLocked: true, pinLength: 5 });
});

test.each([
  { kind: 'set_pin', pin: '5678' },
  { kind: 'remove_pin' },
  { kind: 'set_biometrics', isEnabled: true },
] as const)('changeLock refuses $kind without the current PIN', async (change) => {
  const { actor } = await startLock(await createLockServices('1234'));
  await submitPin(actor, '1234');

  expect(await changeLock(actor, change)).toBe(false);
});

test('changeLock requires the current PIN again after a background timeout', async () => {
  const services = await createLockServices('1234');
  const { actor } = await startLock(services);
  await unlockAndAuthorize(actor, '1234');

  simulateBackground(services, 60_000);
  await submitPin(actor, '1234');

  expect(await changeLock(actor, { kind: 'remove_pin' })).toBe(false);
});

test('changeLock replaces the PIN', async () => {
  const services = await createLockServices('1234');
  const { actor } = await startLock(services);
  await unlockAndAuthorize(actor, '1234');

  await changeLock(actor, { kind: 'set_pin', pin: '5678' });

  const { actor: relaunchedActor } = await startLock(services);
  expect(await submitPin(relaunchedActor, '1234')).toBe(false);
  expect(await submitPin(relaunchedActor, '5678')).toBe(true);
});

test('changeLock keeps isBiometricsEnabled with a new PIN', async () => {
  const { actor, getStatus } = await startLock(await createLockServices('1234', { isBiometricsEnabled: true }));
  await unlockAndAuthorize(actor, '1234');

  await changeLock(actor, { kind: 'set_pin', pin: '567890' });

  expect(getStatus()).toMatchObject({ pinLength: 6, isBiometricsEnabled: true });
});

test('changeLock deletes the record for remove_pin', async () => {
  const services = await createLockServices('1234');
  const { actor } = await startLock(services);
  await unlockAndAuthorize(actor, '1234');

  await changeLock(actor, { kind: 'remove_pin' });

  expect(await readPinRecord(services.secureStorage)).toBeNull();
});

test('changeLock leaves the lock off if the write fails', async () => {
  const services = await createLockServices(null);
  services.secureStorage.failure = 'write';
  const { actor, getStatus } = await startLock(services);

  expect(await changeLock(actor, { kind: 'set_pin', pin: '1234' })).toBe(false);
  expect(getStatus().isEnabled).toBe(false);
});
