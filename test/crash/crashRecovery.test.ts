import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MemoryFileStorage } from '../../dev/MemoryFileStorage';
import { createRandomGenerator } from '../../dev/sample-data/createRandomGenerator';
import { bundleScript } from '../../scripts/bundleScript';
import { createBackupFile } from '../../src/backup/createBackupFile';
import { createNodeConnection } from '../createNodeConnection';
import { createTestContext } from '../createTestContext';
import { findInvariantViolations } from '../findInvariantViolations';
import { insertAccount, insertTransfer } from '../ledgerFixtures';
import { getLedgerState } from './getLedgerState';

const OPERATION_NAMES = ['save', 'catchUp', 'import', 'restore'];
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 8);
const MAX_KILL_DELAY_MS = 150;

const directory = mkdtempSync(join(tmpdir(), 'crash-recovery-'));
const databasePath = join(directory, 'register.db');
const backupPath = join(directory, 'backup.json');
const writerPath = bundleScript(join(__dirname, 'runWriter.ts'), directory);

beforeAll(async () => {
  const context = await createTestContext({ connection: createNodeConnection(databasePath) });
  for (const id of ['checking', 'savings']) await insertAccount(context, { id, name: id });
  for (let index = 0; index < 100; index++) {
    await insertTransfer(context, { fromAccountId: 'checking', toAccountId: 'savings' });
  }
  const { json } = await createBackupFile({ ...context, appVersion: '1.0.0', fileStorage: new MemoryFileStorage() });
  writeFileSync(backupPath, json);
  await context.database.destroy();
});

afterAll(() => rmSync(directory, { recursive: true }));

/** Kills a writer delayMs after its first write starts, and returns the states that its last line allows. */
async function killWriter(operationName, delayMs) {
  const writer = spawn(process.execPath, [writerPath, databasePath, backupPath, operationName], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return JSON.parse(output.trim().split('\n').at(-1));
}

const getInteger = createRandomGenerator(1);
const killCases = Array.from({ length: KILL_COUNT }, (_, index) => [
  OPERATION_NAMES[index % OPERATION_NAMES.length],
  getInteger(0, MAX_KILL_DELAY_MS),
]);

test.each(killCases)(
  'a kill during %s after %i ms leaves every acknowledged write and no partial one',
  async (operationName, delayMs) => {
    const allowedStates = await killWriter(operationName, delayMs);

    const connection = createNodeConnection(databasePath);
    const { database } = await createTestContext({ connection });
    expect(await connection.executeQuery('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
    expect(allowedStates).toContainEqual(await getLedgerState(database));
    expect(await findInvariantViolations(database)).toEqual([]);
    await database.destroy();
  },
);
