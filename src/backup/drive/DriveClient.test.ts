import { createErrorReply, createJsonReply } from '../../../test/LoopbackDriveServer';
import { startLoopbackDrive, startSignedInDrive } from '../../../test/startLoopbackDrive';

test('signIn stores the refresh token and the label, but not the access token', async () => {
  const { secureStorage } = await startSignedInDrive();

  expect([...secureStorage.items]).toEqual([
    ['driveCredentials', '{"refreshToken":"refresh-1","accountLabel":"pat@example.com"}'],
  ]);
});

test('signIn uses displayName if the account has no emailAddress', async () => {
  const { store, server } = await startLoopbackDrive();
  server.interceptRequests('about', () => createJsonReply({ user: { displayName: 'Pat Doe' } }));

  await store.signIn();

  expect(await store.getAccountLabel()).toBe('Pat Doe');
});

test('signIn rejects a grant without the app data scope', async () => {
  const { store, server } = await startLoopbackDrive();
  server.interceptRequests('token', () => createJsonReply({ access_token: 'a', refresh_token: 'r', scope: 'openid' }));

  await expect(store.signIn()).rejects.toMatchObject({ kind: 'sign_in_failed' });
});

test('getAccountLabel sends no request after a relaunch', async () => {
  const { createStore, server } = await startSignedInDrive();

  expect(await createStore().getAccountLabel()).toBe('pat@example.com');
  expect(server.requests).toEqual([]);
});

test('the first request after a relaunch obtains an access token', async () => {
  const { createStore, server } = await startSignedInDrive();

  await createStore().list();

  expect(server.requests.map(({ operation }) => operation)).toEqual(['token', 'list']);
});

test('signOut deletes the credentials without revoking the grant', async () => {
  const { store, server, secureStorage } = await startSignedInDrive();

  await store.signOut();

  expect(secureStorage.items.size).toBe(0);
  expect(server.requests).toEqual([]);
});

test('a 401 refreshes the access token and repeats the request', async () => {
  const { store, server } = await startSignedInDrive();
  server.accessToken = null;

  await store.list();

  expect(server.requests.map(({ operation }) => operation)).toEqual(['list', 'token', 'list']);
});

test('a second 401 rejects without another refresh', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('list', () => createErrorReply(401, 'authError'));

  await expect(store.list()).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(server.getRequests('token')).toHaveLength(1);
});

test('a refresh stores a replacement refresh token', async () => {
  const { createStore, server, secureStorage } = await startSignedInDrive();
  server.interceptRequests('token', () => createJsonReply({ access_token: server.accessToken, refresh_token: 'new' }));

  await createStore().list();

  expect(secureStorage.items.get('driveCredentials')).toContain('"refreshToken":"new"');
});

test.each([
  ['a dropped connection', 'drop' as const, 'unreachable'],
  ['status 503', { status: 503 }, 'refused'],
])('a refresh that fails with %s keeps the sign-in', async (_, reply, expectedKind) => {
  const { createStore, server } = await startSignedInDrive();
  server.interceptRequests('token', () => reply);

  await expect(createStore().list()).rejects.toMatchObject({ kind: expectedKind });
  expect(await createStore().getAccountLabel()).toBe('pat@example.com');
});

test.each([
  [400, 'badRequest', 'refused', 1],
  [403, 'dailyLimitExceeded', 'refused', 1],
  [403, 'domainPolicy', 'refused', 1],
  [403, 'insufficientPermissions', 'unauthorized', 1],
  [403, 'storageQuotaExceeded', 'drive_full', 1],
  [403, 'userRateLimitExceeded', 'refused', 4],
  [429, 'rateLimitExceeded', 'refused', 4],
  [500, 'backendError', 'refused', 4],
])('status %i with reason %s gives kind %s after %i attempts', async (status, reason, expectedKind, expectedCount) => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('list', () => createErrorReply(status, reason));

  await expect(store.list()).rejects.toMatchObject({ kind: expectedKind });
  expect(server.requests).toHaveLength(expectedCount);
});

test('a request succeeds after three gateway errors with an HTML body', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('list', () => ({ status: 502, body: '<h1>Bad Gateway</h1>' }), 3);

  expect(await store.list()).toEqual([]);
});

test('status 200 with an HTML body is not taken for an empty list', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('list', () => ({ status: 200, body: '<h1>Wi-Fi login</h1>' }));

  await expect(store.list()).rejects.toMatchObject({ kind: 'refused' });
});

test('a timeout gives kind unreachable without a retry', async () => {
  const { store, server, config } = await startSignedInDrive();
  config.timeoutMs = 100;
  // A retry would succeed, because only the first request stalls.
  server.interceptRequests('list', () => 'stall', 1);

  await expect(store.list()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a request forbids caching', async () => {
  const { store, server } = await startSignedInDrive();

  await store.list();

  expect(server.requests[0].headers['cache-control']).toBe('no-store');
});
