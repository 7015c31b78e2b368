import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../database/SqlConnection';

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
    async open() {
      const database = await openDatabaseAsync(fileName, { useNewConnection: true });
      // Reuse saves compiling the SQL and two native calls. closeAsync finalizes the statements.
      const statementsBySql = new Map<string, SQLiteStatement>();
      return {
        async executeQuery<Row>(sql: string, parameters: readonly SqlValue[]) {
          const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
          // A statement that fails is not reused, because resetting it reports its error again.
          statementsBySql.delete(sql);
          const result = await statement.executeAsync<Row>([...parameters]);
          const rows = await result.getAllAsync();
          statementsBySql.set(sql, statement);
          return rows;
        },
        executeScript: (sql) => database.execAsync(sql),
        isInTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
      };
    },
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
