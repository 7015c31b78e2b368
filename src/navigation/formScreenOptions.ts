import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Forms rise like a modal but are pushed, because iOS would present a modal above the lock screen. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
