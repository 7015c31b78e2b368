import { enterWrongPins, setPageVisibility, setPin, updatePinRecord } from '../lockActions';
import type { Scenario } from './Scenario';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  async settings(app, captureState) {
    await app.loadApp({ data: 'sample' });
    await app.pressControls('Settings', 'Daily reminder');
    await app.getControl(/^Reminder time/).waitFor();
    await captureState('list');
    await app.pressControls(/^Reminder time/);
    await captureState('reminder-time');
    await app.pressControls('Done');
    await app.getText(/^Your records stay on this phone/).scrollIntoViewIfNeeded();
    await captureState('list-end');
    await app.pressControls('Privacy');
    await captureState('privacy');
    await app.pressControls('Back', /^Currency/);
    await captureState('currency');
    await app.enterText('Search currencies', 'yen');
    await app.pressControls(/^Japanese Yen/);
    await captureState('currency-refused');
    await app.pressControls('OK');
    await app.enterText('Search currencies', 'euro');
    await app.pressControls(/^Euro/);
    await captureState('currency-dialog');
    await app.pressControls('Cancel');
    await app.enterText('Search currencies', 'doubloon');
    await captureState('currency-no-match');
    await app.loadApp({ fail: 'notifications:denied' });
    await app.pressControls('Settings', 'Daily reminder', 'Phone settings');
    await captureState('reminder-denied');
  },

  async passcode(app, captureState) {
    await app.loadApp({ fail: 'secureStorage:write' });
    await app.pressControls('Settings', /^Passcode/, 'Turn passcode on', ...'1234', 'Continue', ...'1234', 'Save PIN');
    await app.getText('Couldn’t save').waitFor();
    await captureState('save-failure');
    await app.loadApp();
    await app.pressControls('Settings', /^Passcode/);
    await captureState('off');
    await app.pressControls('Turn passcode on', ...'12345');
    await captureState('choose');
    await app.pressControls('Continue', ...'12346', 'Save PIN');
    await captureState('mismatch');
    await app.pressControls(...'1234', 'Continue', ...'12');
    await captureState('confirm');
    await app.pressControls(...'34', 'Save PIN');
    await captureState('options');
    await app.pressControls(/^Require PIN/);
    await captureState('turn-off-dialog');
    await app.pressControls('Cancel', 'Back', /^Passcode/);
    await captureState('current');
  },

  async lock(app, captureState) {
    await app.loadApp();
    await setPin(app, '1234');
    await setPageVisibility(app, 'hidden');
    await captureState('app-switcher');
    await updatePinRecord(app, { isBiometricsEnabled: true });
    await app.loadApp();
    await enterWrongPins(app, 2);
    await app.pressControls(...'12');
    await captureState('wrong-pin');
    await updatePinRecord(app, { failureCount: 9 });
    await app.loadApp();
    await enterWrongPins(app, 1);
    await captureState('lockout');
    await app.pressControls('Erase all data');
    await captureState('erase-dialog');
    await app.loadApp({ fail: 'secureStorage:read' });
    await captureState('unreadable');
  },

  async 'render-error'(app, captureState) {
    // Intl throws for a malformed language tag while the formatter is created.
    await app.loadApp({ locale: 'not_a_tag' });
    await app.getText('Something went wrong').waitFor();
    await captureState('screen');
  },
};
