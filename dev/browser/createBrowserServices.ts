import type { Biometrics } from '../../src/platform/biometrics';
import type { NativeAppearance } from '../../src/platform/nativeAppearance';
import type { Services } from '../../src/state/Services';
import type { DevOptions } from '../devOptions';
import { FakeReminders } from '../FakeReminders';
import { browserFilePicker } from './browserFilePicker';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserSecureStorage } from './createBrowserSecureStorage';

const browserBiometrics: Biometrics = {
  getEnrolledKind: () => Promise.resolve('face_id'),
  authenticate: () => Promise.resolve(window.confirm('Simulated Face ID: OK succeeds, Cancel fails.')),
};

const browserAppearance: NativeAppearance = {
  setColorScheme: (scheme) =>
    document.body.style.setProperty('color-scheme', scheme === 'auto' ? 'light dark' : scheme),
  setBackgroundColor: (color) => document.body.style.setProperty('background-color', color),
};

/** Returns stand-ins for the services that a browser lacks. Failure mode: `notifications:denied`. */
export function createBrowserServices(options: DevOptions): Partial<Services> {
  return {
    appSwitcherProtection: { enable: () => Promise.resolve(), disable: () => Promise.resolve() },
    biometrics: browserBiometrics,
    filePicker: browserFilePicker,
    nativeAppearance: browserAppearance,
    reminders: new FakeReminders(!options.fail.includes('notifications:denied')),
    secureStorage: createBrowserSecureStorage(options.fail),
    TimePicker: BrowserTimePicker,
  };
}
