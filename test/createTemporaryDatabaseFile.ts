import { mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeConnection } from './createNodeConnection';

const rootDirectory = mkdtempSync(join(tmpdir(), 'check-register-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

/** Returns a DatabaseFile in its own directory, which is deleted after the last test of the file. */
export function createTemporaryDatabaseFile() {
  const directory = mkdtempSync(join(rootDirectory, 'database-'));
  const path = join(directory, 'register.db');
  return {
    path,
    open: async () => createNodeConnection(path),
    delete: async () => readdirSync(directory).forEach((name) => rmSync(join(directory, name))),
    async quarantine() {
      for (const name of readdirSync(directory)) renameSync(join(directory, name), join(directory, `corrupt-${name}`));
    },
  };
}
