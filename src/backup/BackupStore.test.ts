import { FakeBackupStore } from '../../dev/FakeBackupStore';
import { UPLOAD_FAILURES } from '../../test/backupFixtures';
import { FakeClock } from '../../test/FakeClock';
import { createErrorReply, createJsonReply } from '../../test/LoopbackDriveServer';
import { startLoopbackDrive } from '../../test/startLoopbackDrive';

type Failure = (typeof UPLOAD_FAILURES)[number] | 'cancelled' | 'sign_in_failed';

async function createFakeHarness() {
  const store = new FakeBackupStore(new FakeClock());
  return { store, simulateFailure: (failure: Failure) => void (store.failure = failure) };
}

async function createDriveHarness() {
  const { store, server, requestGrant } = await startLoopbackDrive();
  const simulationsByFailure: Record<Failure, () => void> = {
    cancelled: () => requestGrant.mockResolvedValue(null),
    sign_in_failed: () => server.interceptRequests('token', () => createJsonReply({ error: 'invalid_grant' }, 400)),
    unauthorized: () => Object.assign(server, { accessToken: null, refreshToken: null }),
    refused: () => server.interceptRequests('start', () => createErrorReply(429, 'rateLimitExceeded')),
    unreachable: () => server.interceptRequests('start', () => 'drop'),
    drive_full: () => server.interceptRequests('chunk', () => createErrorReply(403, 'storageQuotaExceeded')),
    checksum_mismatch: () =>
      server.interceptRequests('chunk', (request, handleRequest) =>
        handleRequest({ ...request, body: request.body.fill('x') }),
      ),
  };
  return { store, simulateFailure: (failure: Failure) => simulationsByFailure[failure]() };
}

describe.each([
  ['FakeBackupStore', createFakeHarness],
  ['GoogleDriveBackupStore', createDriveHarness],
])('%s', (_, createHarness) => {
  async function createSignedInHarness() {
    const harness = await createHarness();
    await harness.store.signIn();
    return harness;
  }

  test('signIn sets the account label', async () => {
    const { store } = await createSignedInHarness();

    expect(await store.getAccountLabel()).toEqual(expect.any(String));
  });

  test('a cancelled signIn resolves and stays signed out', async () => {
    const { store, simulateFailure } = await createHarness();
    simulateFailure('cancelled');

    await store.signIn();

    expect(await store.getAccountLabel()).toBeNull();
  });

  test('a failed signIn rejects and stays signed out', async () => {
    const { store, simulateFailure } = await createHarness();
    simulateFailure('sign_in_failed');

    await expect(store.signIn()).rejects.toMatchObject({ kind: 'sign_in_failed' });
    expect(await store.getAccountLabel()).toBeNull();
  });

  test('signOut ends access', async () => {
    const { store } = await createSignedInHarness();

    await store.signOut();

    expect(await store.getAccountLabel()).toBeNull();
    await expect(store.list()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  test('signOut keeps the stored backups', async () => {
    const { store } = await createSignedInHarness();
    await store.upload('backup.json', '{}');

    await store.signOut();
    await store.signIn();

    expect(await store.list()).toEqual([
      { id: expect.any(String), name: 'backup.json', createdTime: expect.any(String) },
    ]);
  });

  test('download returns the uploaded text', async () => {
    const { store } = await createSignedInHarness();
    await store.upload('backup.json', '{"payee":"Café 貯金 🐖"}');

    const [{ id }] = await store.list();

    expect(await store.download(id)).toBe('{"payee":"Café 貯金 🐖"}');
  });

  test('upload reports progress that ends at 1', async () => {
    const { store } = await createSignedInHarness();
    const onProgress = jest.fn();

    await store.upload('backup.json', '{}', onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('list returns every backup newest first, repeated names included', async () => {
    const { store } = await createSignedInHarness();
    for (const name of ['a', 'b', 'b', 'c', 'd']) await store.upload(name, '{}');

    expect((await store.list()).map(({ name }) => name)).toEqual(['d', 'c', 'b', 'b', 'a']);
  });

  test('deleteBackup removes only the backup with id', async () => {
    const { store } = await createSignedInHarness();
    for (const name of ['kept', 'deleted']) await store.upload(name, '{}');
    const [{ id }] = await store.list();

    await store.deleteBackup(id);

    expect(await store.list()).toMatchObject([{ name: 'kept' }]);
  });

  test.each(['download', 'deleteBackup'] as const)('%s rejects an unknown id with kind not_found', async (method) => {
    const { store } = await createSignedInHarness();

    await expect(store[method]('unknown')).rejects.toMatchObject({ kind: 'not_found' });
  });

  test.each(UPLOAD_FAILURES)('upload rejects with kind %s', async (kind) => {
    const { store, simulateFailure } = await createSignedInHarness();
    simulateFailure(kind);

    await expect(store.upload('backup.json', '{}')).rejects.toMatchObject({ kind });
  });

  test('an upload with a wrong checksum is not listed', async () => {
    const { store, simulateFailure } = await createSignedInHarness();
    simulateFailure('checksum_mismatch');

    await expect(store.upload('backup.json', '{}')).rejects.toMatchObject({ kind: 'checksum_mismatch' });

    expect(await store.list()).toEqual([]);
  });

  test('lost authorization signs out', async () => {
    const { store, simulateFailure } = await createSignedInHarness();
    simulateFailure('unauthorized');

    await expect(store.list()).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(await store.getAccountLabel()).toBeNull();
  });
});
