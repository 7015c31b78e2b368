export type SqlValue = string | number | null;

/** One open SQLite connection. Callers await each call before they make the next. */
export interface SqlConnection {
  /** Runs one statement and returns its rows. */
  executeQuery<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}
