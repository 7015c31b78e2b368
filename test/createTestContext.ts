import { openDatabase } from '../src/database/openDatabase';
import { getCurrency } from '../src/domain/currency';
import { initializeLedger, isLedgerInitialized } from '../src/ledger/initializeLedger';
import { createNodeConnection } from './createNodeConnection';
import { FakeClock } from './FakeClock';
import { insertAccount } from './ledgerFixtures';
import { nodeCryptography } from './nodeCryptography';

/** Returns a LedgerContext with the real migrations and built-in categories, by default in memory. */
export async function createTestContext({
  today = '2026-03-15',
  currencyCode = 'USD',
  connection = createNodeConnection(),
} = {}) {
  const clock = new FakeClock();
  clock.setToday(today);
  const context = { database: await openDatabase(connection), clock, generateId: nodeCryptography.generateId };
  if (!(await isLedgerInitialized(context.database))) await initializeLedger(context, getCurrency(currencyCode));
  return context;
}

/** Returns a ledger with one checking account of 100.00. */
export async function createCheckingLedger(today = '2026-03-15') {
  const context = await createTestContext({ today });
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00 });
  return { context, accountId };
}
