import { CurrencyScreen } from '../screens/currency/CurrencyScreen';
import { PasscodeScreen } from '../screens/passcode/PasscodeScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';

export const SETTINGS_SCREENS = {
  Passcode: PasscodeScreen,
  Currency: CurrencyScreen,
  Privacy: PrivacyScreen,
};
