import { addDays, buildDate, isValidDate, type IsoDate } from '../../domain/dates';
import { foldForSearch } from '../../domain/text';

export const DATE_ORDERS = ['MDY', 'DMY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Month names in English, German, French, Spanish, Italian, Portuguese and Dutch, without accents. */
// prettier-ignore
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/, /^fe[bv]/, /^(mar|mrz|mrt|maa)/, /^a[pvb]r/, /^(ma[yigj]|mei)/, /^(jun|juin|giu)/,
  /^(jul|juil|lug)/, /^(aug|aou|ago)/, /^se[pt]/, /^o[cktu]t/, /^nov/, /^(de[cz]|dic)/,
];
const MAX_DATE_LENGTH = 50;
/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 70;

const TIME_PATTERN = /(t|,? +(at )?|:)\d{1,2}:\d{2}[\d:.]* ?([ap]\.?m\.?)? ?[a-z]{0,4} ?([+-][\d:]+)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const COMPACT_PATTERN = /^((?:19|20)\d\d)([01]\d)(\d\d)(?:\d{4,9}(?:\.\d+)?)? ?(?:\[.*\])?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
const NUMERIC_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)(?:[-/.] ?(\d{4}|\d\d)|' ?(\d{4}|\d\d?))$/;
const COMPACT_YEAR_LAST_PATTERN = /^(\d\d) ?(\d\d) ?(20\d\d)$/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*(?:de )?([a-z]{3,10})[-/., ]*(?:de )?'?(\d{4}|\d\d)$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,10})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+'?(\d{4}|\d\d)$/;
const YEAR_MONTH_NAME_PATTERN = /^(\d{4})[-/. ]+([a-z]{3,10})[-/. ]+(\d\d?)$/;

/** A spreadsheet cell that has lost its date format holds the number of days since SERIAL_EPOCH. */
const SERIAL_PATTERN = /^[2-6]\d{4}([.,]\d{1,12})?$/;
const SERIAL_EPOCH = '1899-12-30';

function parseYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function joinParts(yearText = '', monthText = '', dayText = ''): IsoDate | null {
  const month = Number(monthText) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthText)) + 1;
  const date = buildDate(parseYear(yearText), month, Number(dayText));
  return /^(19|20)/.test(date) && isValidDate(date) ? date : null;
}

/**
 * Returns the calendar date that text names, ignoring any time and zone, or null if it names none.
 * dateOrder applies only to all-numeric dates that do not start with a four-digit year.
 */
export function parseDate(text: string, dateOrder: DateOrder): IsoDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  if (SERIAL_PATTERN.test(text)) return addDays(SERIAL_EPOCH, parseInt(text, 10));
  const dateText = /^[\d/.-]*$/.test(text)
    ? text
    : foldForSearch(text.normalize('NFKC')).trim().replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');

  const yearFirst =
    YEAR_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText) ?? YEAR_MONTH_NAME_PATTERN.exec(dateText);
  if (yearFirst) return joinParts(yearFirst[1], yearFirst[2], yearFirst[3]);

  const numeric = NUMERIC_PATTERN.exec(dateText) ?? COMPACT_YEAR_LAST_PATTERN.exec(dateText);
  if (numeric) {
    const [first, second, third] = [numeric[1], numeric[2], numeric[3] ?? numeric[4]];
    if (dateOrder === 'YMD') return joinParts(first, second, third);
    return dateOrder === 'MDY' ? joinParts(third, first, second) : joinParts(third, second, first);
  }

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(dateText);
  if (dayFirst) return joinParts(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(dateText);
  return monthFirst && joinParts(monthFirst[3], monthFirst[1], monthFirst[2]);
}

/** False for a serial number, which is a date only in a column that is known to hold dates. */
export function isDateText(text: string): boolean {
  return (
    /\d/.test(text) &&
    !SERIAL_PATTERN.test(text) &&
    DATE_ORDERS.some((dateOrder) => parseDate(text, dateOrder) !== null)
  );
}
