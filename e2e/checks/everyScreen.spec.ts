import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { THEME_IDS } from '../../src/domain/settings';
import { test } from '../AppPage';
import { SCENARIOS } from '../scenarios/allScenarios';
import { waitUntilSettled } from '../waitUntilSettled';

const MIN_TOUCH_SIZE = 44;
/** A row's label is a sentence that starts with its title. This rule wants all of the row's text, verbatim. */
const DISABLED_AXE_RULES = ['label-content-name-mismatch'];

/** Describing each node that passes would take most of the time of an analysis. */
const createAxeBuilder = (page) => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });

async function getSeriousViolations(axeBuilder) {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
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

for (const [scenarioIndex, [scenarioName, runScenario]] of Object.entries(SCENARIOS).entries()) {
  const theme = THEME_IDS[scenarioIndex % THEME_IDS.length];
  test(`${scenarioName} in ${theme} is accessible and sends no request to another origin`, async ({ app, page }) => {
    test.slow();
    app.defaultOptions.theme = theme;

    await runScenario(app, async (stateName, captureOptions) => {
      await waitUntilSettled(page, captureOptions);
      const violations = await getSeriousViolations(createAxeBuilder(page).disableRules(DISABLED_AXE_RULES));
      expect.soft(violations, `axe violations in ${stateName}`).toEqual([]);
      expect.soft(await getSmallControlNames(app), `small controls in ${stateName}`).toEqual([]);
    });

    expect(app.requestOrigins).toEqual(new Set([new URL(page.url()).origin]));
  });

  // Themes differ only in their colors.
  const otherThemes = process.env.E2E_ALL_THEMES ? THEME_IDS.filter((themeId) => themeId !== theme) : [];
  for (const otherTheme of otherThemes) {
    test(`${scenarioName} in ${otherTheme} has sufficient contrast`, async ({ app, page }) => {
      test.slow();
      app.defaultOptions.theme = otherTheme;

      await runScenario(app, async (stateName, captureOptions) => {
        await waitUntilSettled(page, captureOptions);
        const violations = await getSeriousViolations(createAxeBuilder(page).withRules('color-contrast'));
        expect.soft(violations, `contrast violations in ${stateName}`).toEqual([]);
      });
    });
  }
}
