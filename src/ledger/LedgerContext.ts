import type { Database } from '../database/tables';
import type { Clock } from '../domain/Clock';

/** What a ledger command needs. Queries take the database alone. */
export interface LedgerContext {
  database: Database;
  clock: Clock;
  generateId: () => string;
}
