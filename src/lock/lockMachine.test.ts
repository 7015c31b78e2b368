import { waitFor } from 'xstate';
import { createLockServices, simulateBackground, startLock, submitWrongPins } from '../../test/lockFixtures';
import { submitPin, type LockActor } from './lockActor';

describe('launch', () => {
  test('is unlocked without a record', async () => {
    const { getStatus } = await startLock(await createLockServices(null));

    expect(getStatus()).toMatchObject({ isEnabled: false, isLocked: false });
  });

  test('is locked with a record', async () => {
    const { getStatus } = await startLock(await createLockServices('123456'));

    expect(getStatus()).toMatchObject({ isEnabled: true, isLocked: true, pinLength: 6 });
  });

  test('stays locked if the read throws', async () => {
    const services = await createLockServices('1234');
    services.secureStorage.failure = 'read';

    const { getStatus } = await startLock(services);

    expect(getStatus()).toMatchObject({ isLocked: true, isUnreadable: true });
  });

  test.each(['{"hash":', '{}'])('stays locked with the malformed record %s', async (json) => {
    const services = await createLockServices(null);
    services.secureStorage.items.set('pinRecord', json);

    const { getStatus } = await startLock(services);

    expect(getStatus()).toMatchObject({ isLocked: true, isUnreadable: true });
  });
});

describe('lockout', () => {
  test('does not start after four wrong PINs', async () => {
    const { actor, getStatus } = await startLock(await createLockServices('1234'));

    await submitWrongPins(actor, 4);

    expect(getStatus()).toMatchObject({ isLocked: true, failureCount: 4, lockoutSeconds: 0 });
  });

  test('refuses the correct PIN until 30 s after the fifth wrong one', async () => {
    const { actor, advanceTime } = await startLock(await createLockServices('1234'));
    await submitWrongPins(actor, 5);

    advanceTime(29_000);
    expect(await submitPin(actor, '1234')).toBe(false);

    advanceTime(1000);
    expect(await submitPin(actor, '1234')).toBe(true);
  });

  test('starts again after the sixth wrong PIN', async () => {
    const { actor, getStatus, advanceTime } = await startLock(await createLockServices('1234'));
    await submitWrongPins(actor, 5);
    advanceTime(30_000);

    await submitWrongPins(actor, 1);

    expect(getStatus()).toMatchObject({ failureCount: 6, lockoutSeconds: 30 });
  });

  test('survives a restart with its count and remaining time', async () => {
    const services = await createLockServices('1234');
    await submitWrongPins((await startLock(services)).actor, 5);
    services.clock.advanceTime(10_000);

    const { getStatus } = await startLock(services);

    expect(getStatus()).toMatchObject({ failureCount: 5, lockoutSeconds: 20 });
  });

  test('lasts at most 30 s after the clock moved backwards', async () => {
    const services = await createLockServices('1234');
    await submitWrongPins((await startLock(services)).actor, 5);
    services.clock.setToday('2020-01-01');
    const { getStatus, advanceTime } = await startLock(services);

    advanceTime(30_000);

    expect(getStatus().lockoutSeconds).toBe(0);
  });

  test('starts although the secure store rejects writes', async () => {
    const services = await createLockServices('1234');
    services.secureStorage.failure = 'write';
    const { actor, getStatus } = await startLock(services);

    await submitWrongPins(actor, 5);

    expect(getStatus().lockoutSeconds).toBe(30);
  });

  test.each([
    [9, false],
    [10, true],
  ])('after %i failures canErase is %s', async (failureCount, expected) => {
    const { getStatus } = await startLock(await createLockServices('1234', { failureCount }));

    expect(getStatus().canErase).toBe(expected);
  });
});

describe('background timeout', () => {
  test.each([
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after the clock moved %i ms isLocked is %s', async (durationMs, expected) => {
    const services = await createLockServices('1234');
    const { actor, getStatus } = await startLock(services);
    await submitPin(actor, '1234');

    simulateBackground(services, durationMs);

    expect(getStatus().isLocked).toBe(expected);
  });

  test('does not count time in the inactive state', async () => {
    const services = await createLockServices('1234');
    const { actor, getStatus } = await startLock(services);
    await submitPin(actor, '1234');

    services.appLifecycle.emitState('inactive');
    services.clock.advanceTime(60_000);
    services.appLifecycle.emitState('active');

    expect(getStatus().isLocked).toBe(false);
  });

  test.each(['inactive', 'background'] as const)('is not restarted by a late %s event', async (state) => {
    const services = await createLockServices('1234');
    const { actor, getStatus } = await startLock(services);
    await submitPin(actor, '1234');

    services.appLifecycle.emitState('background');
    services.clock.advanceTime(60_000);
    services.appLifecycle.emitState(state);
    services.appLifecycle.emitState('active');

    expect(getStatus().isLocked).toBe(true);
  });

  test('has no effect without a record', async () => {
    const services = await createLockServices(null);
    const { getStatus } = await startLock(services);

    simulateBackground(services, 60_000);

    expect(getStatus().isLocked).toBe(false);
  });
});

describe('biometrics', () => {
  async function requestBiometrics(actor: LockActor) {
    actor.send({ type: 'biometrics.request' });
    await waitFor(actor, (snapshot) => !snapshot.matches({ operation: 'verifyingBiometrics' }));
  }

  test('a match does not authorize a change of the lock', async () => {
    const { actor, getStatus } = await startLock(await createLockServices('1234', { isBiometricsEnabled: true }));
    await submitPin(actor, '1234');

    await requestBiometrics(actor);

    expect(getStatus().isAuthorized).toBe(false);
  });

  test('a match unlocks and resets failureCount', async () => {
    const services = await createLockServices('1234', { isBiometricsEnabled: true, failureCount: 3 });
    const { actor, getStatus } = await startLock(services);

    await requestBiometrics(actor);

    expect(getStatus()).toMatchObject({ isLocked: false, failureCount: 0 });
  });

  test('a mismatch neither unlocks nor counts as a failure', async () => {
    const services = await createLockServices('1234', { isBiometricsEnabled: true });
    services.biometrics.isRecognized = false;
    const { actor, getStatus } = await startLock(services);

    await requestBiometrics(actor);

    expect(getStatus()).toMatchObject({ isLocked: true, failureCount: 0 });
  });

  test('no prompt appears unless isBiometricsEnabled', async () => {
    const services = await createLockServices('1234');

    await requestBiometrics((await startLock(services)).actor);

    expect(services.biometrics.promptCount).toBe(0);
  });

  test('no prompt appears during a lockout', async () => {
    const services = await createLockServices('1234', { isBiometricsEnabled: true });
    const { actor } = await startLock(services);
    await submitWrongPins(actor, 5);

    await requestBiometrics(actor);

    expect(services.biometrics.promptCount).toBe(0);
  });

  test('the PIN is accepted while a prompt is pending', async () => {
    const services = await createLockServices('1234', { isBiometricsEnabled: true });
    services.biometrics.authenticate = () => new Promise(() => undefined);
    const { actor } = await startLock(services);
    actor.send({ type: 'biometrics.request' });

    expect(await submitPin(actor, '1234')).toBe(true);
  });
});
