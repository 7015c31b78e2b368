import { AppState } from 'react-native';

/** Android has no inactive state. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Calls listener on each change of state. Returns a function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
