import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { THEME_IDS } from '../../src/domain/settings';
import { test } from '../AppPage';
import { SCENARIOS } from '../scenarios/allScenarios';
import { waitUntilSettled } from '../waitUntilSettled';

const MIN_TOUCH_SIZE = 44;
/** A row's label is a sentence that starts with its title. This rule wants all of the row's text, verbatim. */
const DISABLED_AXE_RULES = ['label-content-name-mismatch'];

async function getSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(DISABLED_AXE_RULES).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

function getSmallControlNames(app) {
  return app
    .getControl(/./)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
}

/** By default the scenarios share out the five themes. E2E_ALL_THEMES=1 runs each scenario in every theme. */
function getThemeIds(scenarioIndex) {
  return process.env.E2E_ALL_THEMES ? THEME_IDS : [THEME_IDS[scenarioIndex % THEME_IDS.length]];
}

for (const [scenarioIndex, [scenarioName, runScenario]] of Object.entries(SCENARIOS).entries()) {
  for (const theme of getThemeIds(scenarioIndex)) {
    test(`${scenarioName} in ${theme} is accessible and sends no request to another origin`, async ({ app, page }) => {
      test.slow();
      app.defaultOptions.theme = theme;

      await runScenario(app, async (stateName) => {
        await waitUntilSettled(page);
        expect.soft(await getSeriousViolations(page), `axe violations in ${stateName}`).toEqual([]);
        expect.soft(await getSmallControlNames(app), `small controls in ${stateName}`).toEqual([]);
      });

      expect(app.requestOrigins).toEqual(new Set([new URL(page.url()).origin]));
    });
  }
}
