import { test } from '../AppPage';
import { SCENARIOS } from '../scenarios/allScenarios';
import { waitUntilSettled } from '../waitUntilSettled';

const PHONE = { width: 390, height: 844 };
const VARIANTS = {
  paper: { viewport: PHONE, options: { theme: 'paper' } },
  graphite: { viewport: PHONE, options: { theme: 'graphite' }, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, options: { theme: 'sky' } },
  'large-text': { viewport: PHONE, options: { theme: 'plum', fontScale: '2' } },
};

for (const [variantName, { viewport, options, colorScheme }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ viewport, colorScheme });
    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ app, page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: viewport === PHONE ? { top: 47, bottom: 34 } : { top: 20 },
        });
        Object.assign(app.defaultOptions, options);
        await runScenario(app, async (stateName) => {
          await waitUntilSettled(page);
          await page.screenshot({ path: `screenshots/${variantName}/${scenarioName}-${stateName}.png` });
        });
      });
    }
  });
}
