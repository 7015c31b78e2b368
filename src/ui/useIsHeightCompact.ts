import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme/useTheme';

const MIN_REGULAR_HEIGHT = 660;

/** True on a short screen or with large text, where a header that is otherwise fixed scrolls with its list. */
export function useIsHeightCompact(): boolean {
  const { height } = useWindowDimensions();
  return useTheme().isLargeText || height < MIN_REGULAR_HEIGHT;
}
