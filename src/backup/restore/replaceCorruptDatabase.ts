import { openDatabase } from '../../database/openDatabase';
import type { Clock } from '../../domain/Clock';
import { getCurrency } from '../../domain/currency';
import { initializeLedger } from '../../ledger/initializeLedger';
import type { Cryptography } from '../../platform/cryptography';
import type { DatabaseFile } from '../../platform/databaseFile';
import type { Locale } from '../../platform/locale';

interface RecoveryServices {
  clock: Clock;
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  locale: Locale;
}

/**
 * Quarantines the closed database file and creates an empty ledger to restore into. The ledger is initialized here,
 * because startup takes an uninitialized database for a reinstall and clears the PIN and the drive sign-in.
 */
export async function replaceCorruptDatabase({
  clock,
  cryptography,
  databaseFile,
  locale,
}: RecoveryServices): Promise<void> {
  await databaseFile.quarantine();
  const database = await openDatabase(await databaseFile.open());
  try {
    await initializeLedger({ database, clock, generateId: cryptography.generateId }, getCurrency(locale.currencyCode));
  } finally {
    await database.destroy();
  }
}
