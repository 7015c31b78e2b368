import { runReadTransaction } from '../database/runReadTransaction';
import type { BackupContext } from './BackupContext';
import { getBackupState } from './backupState';
import { serializeLedger } from './format/serializeLedger';
import { assertWithinSizeLimit } from './format/sizeLimit';

interface BackupFile {
  /** Such as `backup-2026-03-14T09-30.json`, in UTC. */
  name: string;
  json: string;
  createdAt: string;
  /** The ledger revision that json holds. */
  revision: number;
}

/** Reads the whole ledger and changes nothing. Throws if the file would be too large to restore. */
export function createBackupFile(context: BackupContext): Promise<BackupFile> {
  return runReadTransaction(context.database, async (database) => {
    const createdAt = context.clock.getTimestamp();
    const { revision } = await getBackupState(database);
    const chunks = await serializeLedger(database, { createdAt, appVersion: context.appVersion });
    const byteCount = chunks.reduce((count, chunk) => count + new TextEncoder().encode(chunk).length, 0);
    assertWithinSizeLimit(byteCount, 'ledger_too_large');
    const minute = createdAt.slice(0, 'YYYY-MM-DDTHH:mm'.length);
    return { name: `backup-${minute.replace(':', '-')}.json`, json: chunks.join(''), createdAt, revision };
  });
}
