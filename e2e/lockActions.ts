import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** Starts on a tab and ends on the Passcode screen. */
export async function setPin(app: AppPage, pin: string) {
  await app.pressControls('Settings', /^Passcode/, 'Turn passcode on', ...pin, 'Continue', ...pin, 'Save PIN');
  await app.getControl('Change PIN').waitFor();
}

/** Requires a stored PIN of four digits other than 0000. */
export async function enterWrongPins(app: AppPage, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await app.pressControls(...'0000');
    await expect(app.page.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  }
}

/** Edits the record that the next launch reads, which avoids waiting through lockouts. */
export async function updatePinRecord(app: AppPage, fields: { failureCount?: number; isBiometricsEnabled?: boolean }) {
  await app.page.evaluate((changes) => {
    const key = 'secure:pinRecord';
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }));
  }, fields);
}

/** react-native-web reports a hidden page as the background state. */
export async function setPageVisibility(app: AppPage, visibilityState: 'hidden' | 'visible') {
  await app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
