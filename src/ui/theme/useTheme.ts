import { useTheme as useRestyleTheme } from '@shopify/restyle';
import type { Theme } from './createTheme';

export const useTheme = useRestyleTheme<Theme>;
