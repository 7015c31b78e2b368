import type { DateRange, IsoDate } from '../domain/dates';

interface CsvFileDescription {
  /** Null for an export of every account. */
  accountName: string | null;
  range: DateRange | null;
  today: IsoDate;
}

/** Returns a name such as `joint-checking-2026-01-01-to-2026-03-31.csv`, which every file system accepts. */
export function getCsvFileName({ accountName, range, today }: CsvFileDescription): string {
  const words = (accountName ?? 'all accounts').toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['account'];
  const dates = range === null ? [today] : [range.from, 'to', range.to];
  return `${[...words, ...dates].join('-')}.csv`;
}
