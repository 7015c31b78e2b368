import { isLiability } from '../../domain/account';
import { addDays, getMonthKey, getWeekday, type IsoDate } from '../../domain/dates';
import { preventSignBreak } from '../../domain/moneyFormatter';
import type { Projection } from '../../ledger/rules/buildProjection';
import type { Formatter } from '../../state/FormatterProvider';

/** True if lowestPoint is the largest debt of a card or loan, which "lowest balance" would seem to call the smallest. */
export function isLowestPointOwed({ account, lowestPoint }: Projection): boolean {
  return isLiability(account.type) && lowestPoint.balanceMinor < 0;
}

export function describeLowestBalance(projection: Projection, { formatMoney, formatDate }: Formatter): string {
  const { balanceMinor, date } = projection.lowestPoint;
  if (isLowestPointOwed(projection)) return `Most owed ${formatMoney(Math.abs(balanceMinor))} on ${formatDate(date)}`;
  return `Lowest balance ${preventSignBreak(formatMoney(balanceMinor))} on ${formatDate(date)}`;
}

/** Returns the warning without and with the account's name, or null if projection has no overdraftDate. */
export function describeOverdraft(
  { account, overdraftDate }: Projection,
  { formatDate }: Formatter,
): { text: string; textWithAccountName: string } | null {
  if (overdraftDate === null) return null;
  if (account.todayBalanceMinor < 0) {
    return { text: 'Overdrawn now', textWithAccountName: `${account.name} is overdrawn` };
  }
  const dateText = formatDate(overdraftDate);
  return {
    text: `May be overdrawn on ${dateText}`,
    textWithAccountName: `${account.name} may be overdrawn on ${dateText}`,
  };
}

export function describeEndingBalance(
  { endingBalanceMinor, range }: Projection,
  { formatMoney, formatDate }: Formatter,
): string {
  return `Balance ${preventSignBreak(formatMoney(endingBalanceMinor))} by ${formatDate(range.to)}`;
}

interface PeriodOptions extends Pick<Formatter, 'formatDate'> {
  today: IsoDate;
  firstWeekday: number;
}

/** Returns the heading under which Upcoming lists an entry of date. */
export function getPeriodTitle(date: IsoDate, { today, firstWeekday, formatDate }: PeriodOptions): string {
  const weekStart = addDays(today, -((getWeekday(today) - firstWeekday + 7) % 7));
  if (date <= today) return 'Due now';
  if (date < addDays(weekStart, 7)) return 'This week';
  if (date < addDays(weekStart, 14)) return 'Next week';
  return getMonthKey(date) === getMonthKey(today) ? 'Later this month' : formatDate(date, 'monthYear');
}
