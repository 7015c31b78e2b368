import { test } from '../AppPage';
import { SCENARIOS } from '../scenarios/allScenarios';
import { waitUntilSettled } from '../waitUntilSettled';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

async function visitMainScreens(app, captureState) {
  await app.loadApp({ data: app.defaultOptions.data ?? 'sample' });
  await captureState('accounts');
  await app.pressControls(/Checking, Balance/);
  await captureState('register');
  await app.pressControls(/, expense /);
  await captureState('transaction');
  await app.pressControls('Close', /upcoming/i);
  await captureState('upcoming');
  await app.pressControls('Back', 'Reconcile');
  await app.page.getByRole('textbox').fill('5000');
  await app.pressControls('Continue');
  await app.getControl('Later').waitFor();
  await captureState('reconcile');
  await app.pressControls('Later', 'Back');
  for (const tabName of ['Calendar', 'Charts', 'Settings']) {
    await app.pressControls(tabName);
    await captureState(tabName.toLowerCase());
  }
}

const MAIN_SCENARIOS = { main: visitMainScreens };
const ALL_SCENARIOS = { ...MAIN_SCENARIOS, ...SCENARIOS };
const VARIANTS = {
  paper: [ALL_SCENARIOS, PHONE, { theme: 'paper' }],
  graphite: [ALL_SCENARIOS, PHONE, { theme: 'graphite' }],
  small: [ALL_SCENARIOS, SMALL_PHONE, { theme: 'sky' }],
  'large-text': [ALL_SCENARIOS, PHONE, { theme: 'plum', fontScale: '2' }],
  sky: [MAIN_SCENARIOS, PHONE, { theme: 'sky' }],
  plum: [MAIN_SCENARIOS, PHONE, { theme: 'plum' }],
  midnight: [MAIN_SCENARIOS, PHONE, { theme: 'midnight' }],
  tablet: [MAIN_SCENARIOS, TABLET, {}],
  extreme: [MAIN_SCENARIOS, PHONE, { data: 'extreme' }],
  'extreme-small': [MAIN_SCENARIOS, SMALL_PHONE, { data: 'extreme' }],
  euro: [MAIN_SCENARIOS, PHONE, { locale: 'de-DE', currency: 'EUR' }],
  yen: [MAIN_SCENARIOS, PHONE, { currency: 'JPY' }],
};

for (const [variantName, [scenarios, { viewport, insets }, options]] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ viewport, colorScheme: variantName === 'graphite' ? 'dark' : 'light' });
    for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
      test(scenarioName, async ({ app, page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        Object.assign(app.defaultOptions, options);
        await runScenario(app, async (stateName, captureOptions) => {
          await waitUntilSettled(page, captureOptions);
          await page.screenshot({ path: `screenshots/${variantName}/${scenarioName}-${stateName}.png` });
        });
      });
    }
  });
}
