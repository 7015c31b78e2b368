import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Locale } from '../src/platform/locale';
import { openSession } from '../src/state/openSession';
import { createTestServices } from './createTestServices';
import { insertAccount } from './ledgerFixtures';
import { flushUpdates } from './userActions';

/**
 * Returns fake services on a new database file, and a LedgerContext with its own connection to that file for
 * arranging and checking data. renderApp launches the app; a second call is a relaunch.
 */
export async function createTestApp({ today = '2026-03-15', locale = {} as Partial<Locale> } = {}) {
  const services = createTestServices(locale);
  services.clock.setToday(today);
  const { ledger: context } = await openSession(services);
  let isMounted = false;

  async function renderApp() {
    if (isMounted) await screen.unmount();
    isMounted = true;
    await render(<App services={services} />);
    await screen.findAllByRole('heading');
    await flushUpdates();
  }

  return { services, context, renderApp };
}

/** As createTestApp on 2026-03-15, with the account Checking, whose opening balance is 100.00. */
export async function createCheckingApp() {
  const app = await createTestApp({ today: '2026-03-15' });
  const { id: accountId } = await insertAccount(app.context, { name: 'Checking', openingBalanceMinor: 100_00 });
  return { ...app, accountId };
}
