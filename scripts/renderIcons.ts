// Renders each assets/NAME.svg to assets/NAME.png, at the width and height that the SVG declares.
import { chromium } from '@playwright/test';
import { globSync, readFileSync } from 'node:fs';
import playwrightConfig from '../playwright.config';

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const svgPath of globSync('assets/*.svg')) {
      await page.setContent(readFileSync(svgPath, 'utf8'));
      await page.locator('svg').screenshot({ path: svgPath.replace(/\.svg$/, '.png'), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
