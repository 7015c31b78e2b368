import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Obscures the app's preview natively, because the system can capture it before React renders a cover. */
export interface AppSwitcherProtection {
  enable(): Promise<void>;
  disable(): Promise<void>;
}

/** Android's FLAG_SECURE also blocks screenshots. */
export const deviceAppSwitcherProtection: AppSwitcherProtection =
  Platform.OS === 'ios'
    ? { enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY), disable: disableAppSwitcherProtectionAsync }
    : { enable: preventScreenCaptureAsync, disable: allowScreenCaptureAsync };
