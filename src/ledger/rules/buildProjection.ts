import { isLiability, type Account } from '../../domain/account';
import type { DateRange, IsoDate } from '../../domain/dates';
import type { RecurringRule } from '../../domain/recurringRule';
import { sortByDate } from '../../domain/sortByDate';
import type { TransactionSummary } from '../transactions/transactionSummary';

type EntrySource =
  | { type: 'transaction'; row: TransactionSummary }
  | { type: 'occurrence'; rule: RecurringRule; scheduledDate: IsoDate };

/** A future-dated row or an unposted occurrence. effectMinor is its signed amount in the projected account. */
export type UpcomingEntry = EntrySource & { date: IsoDate; effectMinor: number };

/** balanceMinor is the balance after the entry. */
export type ProjectedEntry = UpcomingEntry & { balanceMinor: number };

interface BalancePoint {
  date: IsoDate;
  balanceMinor: number;
}

export interface Projection {
  account: Account;
  /** Starts today. */
  range: DateRange;
  /** In date order. An occurrence that is overdue for posting has a date before range.from. */
  entries: ProjectedEntry[];
  /** Today's balance, then the balance after each entry. Every date is in range. */
  points: BalancePoint[];
  /** The earliest of the points with the lowest balance. */
  lowestPoint: BalancePoint;
  endingBalanceMinor: number;
  /** The date of the first outflow that leaves an asset account below zero. */
  overdraftDate: IsoDate | null;
}

/** Applies upcomingEntries to today's balance of account in date order. Entries of one date keep their order. */
export function buildProjection(
  account: Account,
  range: DateRange,
  upcomingEntries: readonly UpcomingEntry[],
): Projection {
  let balanceMinor = account.todayBalanceMinor;
  let lowestPoint = { date: range.from, balanceMinor };
  let overdraftDate: IsoDate | null = null;
  const points = [lowestPoint];
  const entries: ProjectedEntry[] = [];
  for (const entry of sortByDate(upcomingEntries)) {
    balanceMinor += entry.effectMinor;
    const point = { date: entry.date > range.from ? entry.date : range.from, balanceMinor };
    entries.push({ ...entry, balanceMinor });
    points.push(point);
    if (balanceMinor < lowestPoint.balanceMinor) lowestPoint = point;
    if (balanceMinor < 0 && entry.effectMinor < 0 && !isLiability(account.type)) overdraftDate ??= point.date;
  }
  return { account, range, entries, points, lowestPoint, endingBalanceMinor: balanceMinor, overdraftDate };
}
