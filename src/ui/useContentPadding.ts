import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme/useTheme';

/** Returns the contentContainerStyle of a scroll view or list that reaches the bottom of the screen. */
export function useContentPadding(): { paddingTop: number; paddingHorizontal: number; paddingBottom: number } {
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return { paddingTop: spacing.xs, paddingHorizontal: spacing.l, paddingBottom: spacing.l + bottom };
}
