import type { Currency } from './currency';

export const THEME_IDS = ['paper', 'sky', 'plum', 'midnight', 'graphite'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export interface Settings {
  /** Null follows the system's light or dark appearance. */
  themeId: ThemeId | null;
  currency: Currency;
  isFillAmountEnabled: boolean;
  isReminderEnabled: boolean;
  /** `HH:mm`, 24-hour. */
  reminderTime: string;
}
