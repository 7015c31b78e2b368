import { getMaxAmountMinor } from '../../src/domain/money';
import { getAccountNamesById } from '../../src/ledger/accounts/accountQueries';
import { updateSettings } from '../../src/ledger/settings';
import { closeSession, openSession, type Session } from '../../src/state/openSession';
import type { Services } from '../../src/state/Services';
import type { DevOptions } from '../devOptions';
import { createExtremeData } from './createExtremeData';
import { createHouseholdData } from './createHouseholdData';
import { insertDataSet } from './insertDataSet';
import { insertSampleRules } from './insertSampleRules';

/** The large household has about 100,000 transactions over twenty years. */
const HOUSEHOLD_SIZES = { sample: { monthCount: 3, scale: 1 }, large: { monthCount: 240, scale: 14 } };

async function insertData({ ledger, initialSettings }: Session, data: DevOptions['data']): Promise<void> {
  const today = ledger.clock.getToday();
  if (data === 'extreme') {
    await insertDataSet(ledger, createExtremeData(today, getMaxAmountMinor(initialSettings.currency.exponent)));
  } else if (data !== 'empty') {
    await insertDataSet(ledger, createHouseholdData({ today, ...HOUSEHOLD_SIZES[data] }));
    await insertSampleRules(ledger);
  }
}

/** Inserts options.data if the database has no accounts, and stores options.theme. */
export async function seedDatabase(services: Services, options: DevOptions): Promise<void> {
  const session = await openSession(services);
  if ((await getAccountNamesById(session.ledger.database)).size === 0) await insertData(session, options.data);
  if (options.theme) await updateSettings(session.ledger, { themeId: options.theme });
  await closeSession(session);
}
