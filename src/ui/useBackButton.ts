import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { HiddenByLockContext } from './HiddenByLockContext';
import { ScreenFocusContext } from './ScreenFocusContext';

/** While the caller is on screen, Android's Back calls onBack instead of navigating. The latest caller wins. */
export function useBackButton(onBack: () => void): void {
  const isScreenFocused = use(ScreenFocusContext);
  const isHiddenByLock = use(HiddenByLockContext);

  // A hidden caller passes the event on and stays subscribed, so the callers keep their order after the unlock.
  const handleBack = useEffectEvent(() => {
    if (isHiddenByLock) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isScreenFocused]);
}
