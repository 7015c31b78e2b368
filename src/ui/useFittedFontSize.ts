import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from './theme/createTheme';
import type { TextVariant } from './theme/textVariants';
import { useTheme } from './theme/useTheme';

/** Advance widths in Inter SemiBold, as fractions of the font size. */
const DIGIT_WIDTH = 0.66;
const PUNCTUATION_WIDTH = 0.3;

/** Returns the largest size, up to that of variant, at which the figure in text fits the content width less margin. */
export function useFittedFontSize(text: string, variant: TextVariant, margin: number): number {
  const { fontSize } = useTheme().textVariants[variant];
  const availableWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - margin;
  const digitCount = text.replace(/[.,\s]/g, '').length;
  const relativeWidth = digitCount * DIGIT_WIDTH + (text.length - digitCount) * PUNCTUATION_WIDTH;
  return Math.min(fontSize, Math.floor(availableWidth / relativeWidth));
}
