import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../src/domain/Clock';
import { countDaysBetween } from '../src/domain/dates';
import { getDateInTimeZone } from '../src/domain/getDateInTimeZone';
import type { Locale } from '../src/platform/locale';
import type { TextSize } from '../src/platform/textSize';
import type { DevOptions } from './devOptions';

const SUNDAY_FIRST_REGION_PATTERN = /-(US|CA|JP|MX|BR|IN)$/;

/** Shifts clock by whole days, so that it starts on options.today and keeps running. */
export function overrideClock(clock: Clock, { today }: DevOptions): Clock {
  if (today === undefined) return clock;
  const offsetMs = countDaysBetween(clock.getToday(), today) * millisecondsInDay;
  const getTimestamp = (): string => new Date(Date.parse(clock.getTimestamp()) + offsetMs).toISOString();
  return { ...clock, getTimestamp, getToday: () => getDateInTimeZone(getTimestamp(), clock.getTimeZone()) };
}

export function overrideLocale(
  deviceLocale: Locale,
  { locale, currency = deviceLocale.currencyCode }: DevOptions,
): Locale {
  if (locale === undefined) return { ...deviceLocale, currencyCode: currency };
  return {
    languageTag: locale,
    currencyCode: currency,
    firstWeekday: SUNDAY_FIRST_REGION_PATTERN.test(locale) ? 0 : 1,
  };
}

export function overrideTextSize(textSize: TextSize, { fontScale }: DevOptions): TextSize {
  return fontScale === undefined ? textSize : { ...textSize, getFontScale: () => fontScale };
}
