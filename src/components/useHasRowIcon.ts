import { useWindowDimensions } from 'react-native';
import { useTheme } from '../ui/theme/useTheme';

const MIN_WINDOW_WIDTH = 360;

/** False on a narrow screen or with large text, where the text of a dense row needs the width of its icon. */
export function useHasRowIcon(): boolean {
  const { width } = useWindowDimensions();
  return !useTheme().isLargeText && width >= MIN_WINDOW_WIDTH;
}
