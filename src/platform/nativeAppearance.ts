import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** The parts of the window that the system draws. */
export interface NativeAppearance {
  /** Sets the appearance of pickers, share sheets and system bars. auto follows the phone's setting. */
  setColorScheme(scheme: 'light' | 'dark' | 'auto'): void;
  /** Sets the color of the root view, which shows during rotation and screen transitions. */
  setBackgroundColor(color: string): void;
}

export const deviceNativeAppearance: NativeAppearance = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
