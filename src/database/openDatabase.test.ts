import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeConnection } from '../../test/createNodeConnection';
import { openDatabase } from './openDatabase';

const directory = mkdtempSync(join(tmpdir(), 'open-database-'));
afterAll(() => rmSync(directory, { recursive: true }));

test('openDatabase rejects a newer schema and leaves its file unchanged', async () => {
  const path = join(directory, 'newer.db');
  const connection = createNodeConnection(path);
  await connection.executeScript('PRAGMA user_version = 999');
  await connection.close();
  const expectedBytes = readFileSync(path);

  await expect(openDatabase(createNodeConnection(path))).rejects.toMatchObject({ kind: 'newer_version' });

  expect(readFileSync(path)).toEqual(expectedBytes);
});

test('openDatabase rejects a corrupt file and leaves it unchanged', async () => {
  const path = join(directory, 'corrupt.db');
  writeFileSync(path, 'not a database'.repeat(100));

  await expect(openDatabase(createNodeConnection(path))).rejects.toMatchObject({ kind: 'corrupt' });

  expect(readFileSync(path, 'utf8')).toBe('not a database'.repeat(100));
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('openDatabase sets %s to %p', async (pragma, expectedValue) => {
  const connection = createNodeConnection(join(directory, `${pragma}.db`));

  await openDatabase(connection);

  expect(await connection.executeQuery(`PRAGMA ${pragma}`, [])).toEqual([{ [pragma]: expectedValue }]);
  await connection.close();
});
