import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BackupContext } from '../src/backup/BackupContext';
import { parseBackup } from '../src/backup/format/parseBackup';
import { restoreBackup } from '../src/backup/restore/restoreBackup';
import type { LedgerContext } from '../src/ledger/LedgerContext';
import { createTestBackupServices } from './createTestBackupServices';
import { createTestContext } from './createTestContext';

/** A file of schemaVersion 1. It never changes: every later version of the app must restore it. */
export const VERSION_1_TEXT = readFileSync(join(__dirname, 'fixtures', 'backup-version-1.json'), 'utf8');

export const UPLOAD_FAILURES = ['unauthorized', 'refused', 'unreachable', 'drive_full', 'checksum_mismatch'] as const;

export async function createBackupContext(options?: Parameters<typeof createTestContext>[0]) {
  const context = await createTestContext(options);
  return { ...context, ...createTestBackupServices(context.clock), appVersion: '1.0.0' };
}

export function restoreText(context: BackupContext, text: string, sourceKind: 'drive' | 'file' | 'snapshot' = 'file') {
  return restoreBackup(context, { backup: parseBackup(text), sourceKind });
}

/** Returns the schema and the rows of every table in storage order, without using the backup code. */
export async function dumpDatabase({ database }: LedgerContext) {
  const { rows: schema } = await sql<{ type: string; name: string }>`
    SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY name
  `.execute(database);
  const dump: Record<string, unknown[]> = { schema };
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    dump[name] = (await sql`SELECT * FROM ${sql.table(name)}`.execute(database)).rows;
  }
  return dump;
}
