import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection, SqlValue } from '../src/database/SqlConnection';

/** Opens path with node:sqlite. Foreign keys start disabled, as they do on a phone. */
export function createNodeConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    executeQuery: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
      database.prepare(sql).all(...parameters) as Row[],
    executeScript: async (sql) => database.exec(sql),
    isInTransaction: async () => database.isTransaction,
    close: async () => database.close(),
  };
}
