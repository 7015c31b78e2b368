import { createBox } from '@shopify/restyle';
import type { Theme } from './theme/createTheme';

export const Box = createBox<Theme>();
