import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../database/SqlConnection';

export async function openSqlConnection(fileName: string): Promise<SqlConnection> {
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
}
