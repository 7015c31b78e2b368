import { deleteDatabaseAsync } from 'expo-sqlite';
import { createDatabaseFile, type DatabaseFile } from '../../src/platform/databaseFile';

/** The browser's SQLite storage cannot rename a file, so quarantine deletes it. */
export function createBrowserDatabaseFile(fileName: string): DatabaseFile {
  const deleteFile = (): Promise<void> => deleteDatabaseAsync(fileName);
  return { ...createDatabaseFile(fileName), delete: deleteFile, quarantine: deleteFile };
}
