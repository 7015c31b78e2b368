import type { CategoryColor } from '../../domain/category';
import type { ThemeId } from '../../domain/settings';
import { CATEGORY_PALETTE, PALETTES, SCRIM_COLOR, SHADOW_COLOR, type ColorScheme, type Palette } from './palettes';
import { createTextVariants } from './textVariants';

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const ANIMATION_DURATION_MS = 200;

const SPACING = { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
const BORDER_RADII = { none: 0, small: 8, tile: 11, control: 14, card: 20, pill: 999 };
/** 12% opacity as a hexadecimal alpha channel. */
const FILL_ALPHA = '1F';
const LARGE_TEXT_SCALE = 1.4;

/** A color that has a matching `${tone}Fill` background. */
export type Tone = CategoryColor | 'accent' | 'warning' | 'expense' | 'transfer';
export type ThemeColor = Exclude<keyof Palette, 'scheme'> | Tone | `${Tone}Fill` | 'scrim' | 'shadow' | 'transparent';

export interface Theme {
  id: ThemeId;
  scheme: ColorScheme;
  /** Layouts that put text side by side stack it instead. */
  isLargeText: boolean;
  colors: Record<ThemeColor, string>;
  spacing: typeof SPACING;
  borderRadii: typeof BORDER_RADII;
  textVariants: ReturnType<typeof createTextVariants>;
}

function createColors({ scheme, ...palette }: Palette): Theme['colors'] {
  const getColor = (name: CategoryColor): string => CATEGORY_PALETTE[name][scheme];
  const getFill = (name: CategoryColor): string => getColor(name) + FILL_ALPHA;
  return {
    ...palette,
    orange: getColor('orange'),
    orangeFill: getFill('orange'),
    amber: getColor('amber'),
    amberFill: getFill('amber'),
    green: getColor('green'),
    greenFill: getFill('green'),
    teal: getColor('teal'),
    tealFill: getFill('teal'),
    blue: getColor('blue'),
    blueFill: getFill('blue'),
    violet: getColor('violet'),
    violetFill: getFill('violet'),
    pink: getColor('pink'),
    pinkFill: getFill('pink'),
    slate: getColor('slate'),
    slateFill: getFill('slate'),
    expenseFill: palette.expense + FILL_ALPHA,
    transferFill: palette.transfer + FILL_ALPHA,
    scrim: SCRIM_COLOR,
    shadow: SHADOW_COLOR,
    transparent: 'transparent',
  };
}

export function createTheme(id: ThemeId, fontScale: number): Theme {
  return {
    id,
    scheme: PALETTES[id].scheme,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
    colors: createColors(PALETTES[id]),
    spacing: SPACING,
    borderRadii: BORDER_RADII,
    textVariants: createTextVariants(fontScale),
  };
}
