import { getCalendars, getLocales } from 'expo-localization';

export interface Locale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** The currency of a new ledger. */
  currencyCode: string;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}

export function getDeviceLocale(): Locale {
  const { languageTag, currencyCode } = getLocales()[0];
  // expo-localization numbers Sunday as 1.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? 1) - 1;
  return { languageTag, currencyCode: currencyCode ?? 'USD', firstWeekday };
}
