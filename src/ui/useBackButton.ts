import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenFocusContext } from './ScreenFocusContext';

/** While the caller is on screen, Android's Back calls onBack instead of navigating. The latest caller wins. */
export function useBackButton(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  const isScreenFocused = use(ScreenFocusContext);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused]);
}
