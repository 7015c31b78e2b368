import type { Database } from './tables';

/** Runs the statements of read with no write between them. Joins the caller's transaction if there is one. */
export function runReadTransaction<Result>(
  database: Database,
  read: (database: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? read(database) : database.transaction().setAccessMode('read only').execute(read);
}
