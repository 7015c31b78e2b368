import { Dimensions } from 'react-native';

/** The system's text size setting. */
export interface TextSize {
  /** 1 is the default size. */
  getFontScale: () => number;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export const deviceTextSize: TextSize = {
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
