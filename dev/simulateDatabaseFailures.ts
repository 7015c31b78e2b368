import { DatabaseError } from '../src/database/DatabaseError';
import type { DatabaseFile } from '../src/platform/databaseFile';

const OPEN_FAILURE_KINDS = {
  'database:open': 'unknown',
  'database:corrupt': 'corrupt',
  'database:newer': 'newer_version',
} as const;

/**
 * Wraps file so that it fails while failures, which is read on each call, contains a mode:
 * `database:open`, `database:corrupt` (until quarantined) or `database:newer` when opening, `database:full` for each
 * write, and `database:read` for each read of transactions. With `database:stall`, such a read never finishes.
 */
export function simulateDatabaseFailures(file: DatabaseFile, failures: readonly string[]): DatabaseFile {
  let isQuarantined = false;
  return {
    ...file,
    async quarantine() {
      await file.quarantine();
      isQuarantined = true;
    },
    async open() {
      for (const [mode, kind] of Object.entries(OPEN_FAILURE_KINDS)) {
        if (failures.includes(mode) && !isQuarantined) throw new DatabaseError(kind, `simulated failure ${mode}`);
      }
      const connection = await file.open();
      return {
        ...connection,
        async executeQuery(sql, parameters) {
          const isWrite = /^\s*(insert|update|delete)/i.test(sql);
          const readsTransactions = /transactions|reportRows|reportParts/.test(sql);
          if (isWrite && failures.includes('database:full')) throw new Error('database or disk is full');
          if (readsTransactions && failures.includes('database:read')) throw new Error('disk I/O error');
          if (readsTransactions && failures.includes('database:stall')) return new Promise(() => undefined);
          return connection.executeQuery(sql, parameters);
        },
      };
    },
  };
}
