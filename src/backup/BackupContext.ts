import type { LedgerContext } from '../ledger/LedgerContext';
import type { FileStorage } from '../platform/fileStorage';

/** What a backup or a restore needs. */
export interface BackupContext extends LedgerContext {
  appVersion: string;
  fileStorage: FileStorage;
}
