import type { IsoDate } from './dates';
import { compareText } from './text';

/** Returns a copy of items in ascending date order. Items of one date keep their order. */
export function sortByDate<Item extends { date: IsoDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareText(left.date, right.date));
}
