import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import { toDatabaseError } from './DatabaseError';
import type { SqlConnection, SqlValue } from './SqlConnection';
import type { Database, Tables } from './tables';

function toSqlValue(parameter: unknown): SqlValue {
  if (parameter === null || typeof parameter === 'string' || typeof parameter === 'number') return parameter;
  throw new TypeError(`parameter must be a string, a number or null, received type ${typeof parameter}`);
}

function throwDatabaseError(cause: unknown): never {
  throw toDatabaseError(cause);
}

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: await connection.executeQuery<Row>(sql, parameters.map(toSqlValue)).catch(throwDatabaseError) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqlConnection');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: (_, { accessMode }) =>
      connection.executeScript(accessMode === 'read only' ? 'BEGIN' : 'BEGIN IMMEDIATE').catch(throwDatabaseError),
    commitTransaction: () => connection.executeScript('COMMIT').catch(throwDatabaseError),
    async rollbackTransaction() {
      // SQLite rolls back by itself after SQLITE_FULL. A second ROLLBACK would fail and replace that error.
      if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    },
    destroy: () => connection.close(),
  };
}

/** Kysely queues every statement and transaction on the single connection, so they never interleave. */
export function createDatabase(connection: SqlConnection): Database {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
