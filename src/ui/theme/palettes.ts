import type { CategoryColor } from '../../domain/category';
import type { ThemeId } from '../../domain/settings';

export type ColorScheme = 'light' | 'dark';

export interface Palette {
  scheme: ColorScheme;
  background: string;
  surface: string;
  fill: string;
  separator: string;
  outline: string;
  text: string;
  textSecondary: string;
  accent: string;
  accentFill: string;
  onAccent: string;
  income: string;
  expense: string;
  transfer: string;
  warning: string;
  warningFill: string;
}

export const PALETTES: Record<ThemeId, Palette> = {
  paper: {
    scheme: 'light',
    background: '#F6F4EE',
    surface: '#FFFFFF',
    fill: '#ECE9E0',
    separator: '#E7E3D9',
    outline: '#8B8A80',
    text: '#1A1F1C',
    textSecondary: '#5F645E',
    accent: '#0E5E4A',
    accentFill: '#E0EFE8',
    onAccent: '#FFFFFF',
    income: '#12703A',
    expense: '#B92C24',
    transfer: '#1F5FC4',
    warning: '#7A4B00',
    warningFill: '#FBEFD3',
  },
  sky: {
    scheme: 'light',
    background: '#F1F5FA',
    surface: '#FFFFFF',
    fill: '#E4EAF3',
    separator: '#E1E7F0',
    outline: '#808B9B',
    text: '#121A27',
    textSecondary: '#566175',
    accent: '#1A56CC',
    accentFill: '#E2EBFD',
    onAccent: '#FFFFFF',
    income: '#12703A',
    expense: '#B92C24',
    transfer: '#1F5FC4',
    warning: '#7A4B00',
    warningFill: '#FBEFD3',
  },
  plum: {
    scheme: 'light',
    background: '#F9F3F6',
    surface: '#FFFFFF',
    fill: '#F0E6EC',
    separator: '#EDE2E9',
    outline: '#968590',
    text: '#241820',
    textSecondary: '#6B5B66',
    accent: '#832C6B',
    accentFill: '#F6E3F0',
    onAccent: '#FFFFFF',
    income: '#12703A',
    expense: '#B92C24',
    transfer: '#1F5FC4',
    warning: '#7A4B00',
    warningFill: '#FBEFD3',
  },
  midnight: {
    scheme: 'dark',
    background: '#0B1322',
    surface: '#152036',
    fill: '#1F2D48',
    separator: '#23314D',
    outline: '#6C7C9A',
    text: '#EEF3FC',
    textSecondary: '#9CABC6',
    accent: '#8DB6FF',
    accentFill: '#1B3157',
    onAccent: '#08142B',
    income: '#5FD79A',
    expense: '#FF8F86',
    transfer: '#8DB6FF',
    warning: '#F4C76B',
    warningFill: '#372D17',
  },
  graphite: {
    scheme: 'dark',
    background: '#000000',
    surface: '#151617',
    fill: '#232527',
    separator: '#26282A',
    outline: '#72767B',
    text: '#F4F4F2',
    textSecondary: '#A0A4A8',
    accent: '#7FE0BE',
    accentFill: '#12302A',
    onAccent: '#04211A',
    income: '#5FD79A',
    expense: '#FF8F86',
    transfer: '#8DB6FF',
    warning: '#F4C76B',
    warningFill: '#33290F',
  },
};

export const CATEGORY_PALETTE: Record<CategoryColor, Record<ColorScheme, string>> = {
  orange: { light: '#A04408', dark: '#FFAE73' },
  amber: { light: '#7F5900', dark: '#F2CB62' },
  green: { light: '#1B6B39', dark: '#72DB9B' },
  teal: { light: '#096870', dark: '#66D6DF' },
  blue: { light: '#1D59B8', dark: '#93BAFF' },
  violet: { light: '#6542C4', dark: '#BEA9FF' },
  pink: { light: '#AB2865', dark: '#FF9BC6' },
  slate: { light: '#505C6C', dark: '#B3BECD' },
};

export const SCRIM_COLOR = '#00000080';
export const SHADOW_COLOR = '#0000001F';
