import { createOAuthAuthorizer, type AuthorizationGrant } from '../src/backup/drive/createOAuthAuthorizer';
import { DriveClient } from '../src/backup/drive/DriveClient';
import { GoogleDriveBackupStore } from '../src/backup/drive/GoogleDriveBackupStore';
import { FakeSecureStorage } from './FakeSecureStorage';
import { LoopbackDriveServer, TEST_CLIENT_ID, TEST_GRANT } from './LoopbackDriveServer';
import { nodeCryptography } from './nodeCryptography';

const runningServers: LoopbackDriveServer[] = [];
afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/** Returns a signed-out store on a server that stops after the test. Calling createStore simulates a relaunch. */
export async function startLoopbackDrive() {
  const server = new LoopbackDriveServer();
  await server.start();
  runningServers.push(server);
  const config = {
    apiOrigin: server.origin,
    tokenUrl: `${server.origin}/token`,
    timeoutMs: 30_000,
    retryBaseDelayMs: 1,
  };
  const secureStorage = new FakeSecureStorage();
  const requestGrant = jest.fn(async (): Promise<AuthorizationGrant | null> => TEST_GRANT);
  const authorizer = createOAuthAuthorizer({ config, clientId: TEST_CLIENT_ID, requestGrant });
  const createStore = () =>
    new GoogleDriveBackupStore(new DriveClient(config, authorizer, secureStorage), nodeCryptography);
  return { server, config, secureStorage, requestGrant, createStore, store: createStore() };
}

/** As startLoopbackDrive, after a sign-in whose requests are removed from server.requests. */
export async function startSignedInDrive() {
  const drive = await startLoopbackDrive();
  await drive.store.signIn();
  drive.server.requests.length = 0;
  return drive;
}
