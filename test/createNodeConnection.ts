import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqlConnection, SqlValue } from '../src/database/SqlConnection';

/** Opens path with node:sqlite. Foreign keys start disabled, as they do on a phone. */
export function createNodeConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false, returnArrays: true });
  const statementsBySql = new Map<string, StatementSync>();
  return {
    // Like the phone's connection, this prepares each statement once and builds the row objects in JavaScript.
    async executeQuery<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);
      const columnNames = statement.columns().map((column) => column.name);
      return statement.all(...parameters).map((values) => {
        const row: Record<string, unknown> = {};
        columnNames.forEach((name, index) => (row[name] = values[index]));
        return row as Row;
      });
    },
    executeScript: async (sql) => database.exec(sql),
    isInTransaction: async () => database.isTransaction,
    close: async () => database.close(),
  };
}
