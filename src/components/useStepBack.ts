import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useBackButton } from '../ui/useBackButton';

/** For a step that shares its route with earlier steps: Android's Back and the iOS swipe call onBack and do not leave. */
export function useStepBack(onBack: () => void): void {
  const navigation = useNavigation();
  useBackButton(onBack);
  // The native stack dispatches POP for a swipe. Every other action, such as that of goBack, comes from the app itself.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
