import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../database/SqlConnection';
import { openSqlConnection } from './openSqlConnection';

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  open(): Promise<SqlConnection>;
  /** Deletes the file and any quarantined copy. The connection must be closed. */
  delete(): Promise<void>;
  /** Renames a corrupt file, so that it is kept and the next open creates a new one. The connection must be closed. */
  quarantine(): Promise<void>;
}

const QUARANTINE_PREFIX = 'corrupt-';

const getDirectory = (): Directory => new Directory(`file://${String(defaultDatabaseDirectory)}`);
const getFile = (name: string): File => new File(getDirectory(), name);

export function createDatabaseFile(fileName: string): DatabaseFile {
  return {
    open: () => openSqlConnection(fileName),
    async delete() {
      const directory = getDirectory();
      if (!directory.exists) return;
      for (const entry of directory.list()) {
        if (entry.name.startsWith(QUARANTINE_PREFIX)) entry.delete();
      }
      if (getFile(fileName).exists) await deleteDatabaseAsync(fileName);
    },
    async quarantine() {
      const prefix = `${QUARANTINE_PREFIX}${Date.now()}-`;
      for (const name of [`${fileName}-wal`, `${fileName}-shm`, fileName]) {
        const file = getFile(name);
        if (file.exists) await file.move(getFile(prefix + name));
      }
    },
  };
}
