import { expect } from '@playwright/test';
import { test } from '../AppPage';
import { waitUntilSettled } from '../waitUntilSettled';

const RED = 'rgb(185, 44, 36)';
const GREEN = 'rgb(18, 112, 58)';

test('acceptance 7: a day with an expense and an income shows a red and a green dot, and lists both', async ({
  app,
}) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '10', payee: 'Cafe' });
  await app.addTransaction({ amount: '50', payee: 'Payroll', kind: 'Income' });

  await app.pressControls('Calendar', 'Monday, January 4');
  const day = app.getControl('Thursday, January 21, expense, income');
  await expect(day.getByTestId('Dot')).toHaveCount(2);
  await expect(day.getByTestId('Dot').first()).toHaveCSS('background-color', RED);
  await expect(day.getByTestId('Dot').last()).toHaveCSS('background-color', GREEN);
  await day.click();

  await expect(app.getControl(/^Cafe, expense \$10\.00/)).toBeVisible();
  await expect(app.getControl(/^Payroll, income \$50\.00/)).toBeVisible();
});

test('acceptance 8: a parent bar sums its subcategories and drills into them', async ({ app }) => {
  await app.loadApp();
  await app.addAccount('Checking', '100');
  await app.addTransaction({ amount: '30', payee: 'Market', category: 'Groceries' });
  await app.addTransaction({ amount: '10', payee: 'Cafe', category: 'Dining' });

  await app.pressControls('Charts');
  await expect(app.getControl(/^Food,/)).toHaveText('Food100%$40.00');
  await app.pressControls(/^Food,/);

  await expect(app.getControl(/^Groceries,/)).toHaveText('Groceries75%$30.00');
  await expect(app.getControl(/^Dining,/)).toHaveText('Dining25%$10.00');
});

test('a swipe to the left shows the next month, and Today returns', async ({ app }) => {
  await app.loadApp();
  await app.pressControls('Calendar');

  await app.dragElement(app.getControl('Friday, January 15'), -150, 0);
  await expect(app.getControl('Monday, February 1')).toBeChecked();
  await app.pressControls('Today');

  await expect(app.getControl('Thursday, January 21')).toBeChecked();
});

test('scrubbing the line shows the total through that date until release', async ({ app, page }) => {
  await app.loadApp({ data: 'sample' });
  await app.pressControls('Charts', 'Income');
  await waitUntilSettled(page);
  const { x, y, width, height } = await page.getByRole('img', { name: /^Running total/ }).boundingBox();

  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  // The gesture activates after it has been held.
  await page.waitForTimeout(400);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await expect(page.getByRole('group', { name: 'Received Jan 1 – 11, $2,164.18' })).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('group', { name: 'Received Jan 1 – 21, $4,304.18' })).toBeVisible();
});
