import { test as baseTest, type Page } from '@playwright/test';
import { getKeyLabels } from '../test/getKeyLabels';
import { waitUntilSettled } from './waitUntilSettled';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch'] as const;

/** Drives the dev entry by accessible names. A string must match the whole name. */
export class AppPage {
  /** Added to the query string of each call to loadApp. */
  defaultOptions: Record<string, string> = { today: '2027-01-21' };

  /** The origin of each network request that the page or its workers have made. */
  readonly requestOrigins = new Set<string>();

  constructor(readonly page: Page) {
    page.context().on('request', (request) => this.requestOrigins.add(new URL(request.url()).origin));
  }

  /** options are those of dev/devOptions.ts. */
  async loadApp(options: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ ...this.defaultOptions, ...options })}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 100_000 });
  }

  getControl(name: string | RegExp) {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true })).reduce((left, right) =>
      left.or(right),
    );
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getBalance(text: string) {
    return this.page.getByRole('group', { name: `Balance ${text}`, exact: true });
  }

  /** Presses each control in turn. */
  async pressControls(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl(name).first().click();
  }

  async enterText(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async enterAmount(keys: string) {
    await this.pressControls(...getKeyLabels(keys));
  }

  async enterPayee(name: string) {
    await this.pressControls(/^Payee/);
    await this.enterText('Payee name', name);
    await this.pressControls('Done');
  }

  async dragElement(locator, offsetX: number, offsetY: number) {
    await waitUntilSettled(this.page);
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    // A sortable item activates after it has been held.
    await this.page.waitForTimeout(400);
    await this.page.mouse.move(x + offsetX, y + offsetY, { steps: 20 });
    await this.page.waitForTimeout(200);
    await this.page.mouse.up();
  }

  /** Starts and ends on the Accounts tab. */
  async addAccount(name: string, balance: string, type = 'Checking') {
    await this.pressControls(/^Add (your first )?account$/, type);
    await this.enterText('Name', name);
    await this.enterText(['Credit card', 'Loan'].includes(type) ? 'Amount owed' : 'Opening balance', balance);
    await this.pressControls('Save');
    await this.getControl(new RegExp(`^${name}, Balance`)).waitFor();
  }

  /** Starts and ends on a tab or a register. */
  async addTransaction({ amount, payee = '', kind = 'Expense', category = '', toAccount = '' }) {
    await this.pressControls('Add transaction', toAccount ? 'Transfer' : kind);
    await this.enterAmount(amount);
    if (payee) await this.enterPayee(payee);
    if (category) await this.pressControls(/^Category/, category);
    if (toAccount) await this.pressControls('To account', new RegExp(`^${toAccount}`));
    await this.pressControls('Save');
    await this.getControl('Save').waitFor({ state: 'hidden' });
  }
}

/** Fails a test during which the page throws. */
export const test = baseTest.extend<{ app: AppPage }>({
  async app({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new AppPage(page));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
