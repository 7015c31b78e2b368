import type { IsoDate } from './dates';

export const FREQUENCIES = [
  'daily',
  'weekly',
  'biweekly',
  'semimonthly',
  'monthly',
  'quarterly',
  'semiannual',
  'yearly',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MONTHLY_PATTERNS = ['day_of_month', 'last_day', 'nth_weekday', 'last_weekday'] as const;
export type MonthlyPattern = (typeof MONTHLY_PATTERNS)[number];

export const WEEKEND_SHIFTS = ['none', 'previous_friday', 'next_monday'] as const;
export type WeekendShift = (typeof WEEKEND_SHIFTS)[number];

export interface Schedule {
  frequency: Frequency;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate | null;
  /** Day of the month, 1 to 31, clamped in shorter months. */
  anchorDay: number;
  /** The other day of a semimonthly schedule; otherwise null. */
  secondAnchorDay: number | null;
  /** The weekday patterns take their weekday and ordinal from startDate. */
  monthlyPattern: MonthlyPattern;
  weekendShift: WeekendShift;
}
