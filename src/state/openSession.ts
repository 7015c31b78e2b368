import { notifyManager, QueryClient } from '@tanstack/react-query';
import { openDatabase } from '../database/openDatabase';
import type { Category } from '../domain/category';
import { getCurrency } from '../domain/currency';
import type { Settings } from '../domain/settings';
import { getCategories } from '../ledger/categories/getCategories';
import { initializeLedger, isLedgerInitialized } from '../ledger/initializeLedger';
import type { LedgerContext } from '../ledger/LedgerContext';
import { getSettings } from '../ledger/settings';
import type { Services } from './Services';

/** An open database, its query cache, and the values that the first render needs. */
export interface Session {
  ledger: LedgerContext;
  queryClient: QueryClient;
  initialSettings: Settings;
  initialCategories: Category[];
}

/**
 * Data changes only through this app, so it is stale only after an invalidation. Unused results are dropped at
 * once: reading again is cheap, and a screen that opens never shows an outdated balance.
 */
function createQueryClient(): QueryClient {
  // The default scheduler is a timer, which delays each result by up to a frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function openSession({
  databaseFile,
  clock,
  cryptography,
  locale,
  secureStorage,
}: Services): Promise<Session> {
  const database = await openDatabase(await databaseFile.open());
  const ledger = { database, clock, generateId: cryptography.generateId };
  try {
    if (!(await isLedgerInitialized(database))) {
      // The iOS keychain survives a reinstall.
      await secureStorage.deleteAllItems();
      await initializeLedger(ledger, getCurrency(locale.currencyCode));
    }
    return {
      ledger,
      queryClient: createQueryClient(),
      initialSettings: await getSettings(database),
      initialCategories: await getCategories(database),
    };
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

export async function closeSession({ ledger, queryClient }: Session): Promise<void> {
  queryClient.clear();
  // Taking the connection first lets the statements that are already queued finish.
  await ledger.database.connection().execute(() => ledger.database.destroy());
}
