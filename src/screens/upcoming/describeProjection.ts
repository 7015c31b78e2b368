import { addDays, getMonthKey, getWeekday, type IsoDate } from '../../domain/dates';
import type { Projection } from '../../ledger/rules/buildProjection';
import type { Formatter } from '../../state/FormatterProvider';

/** Adds a word joiner after the minus sign, because a line can otherwise break between it and a currency symbol. */
function preventSignBreak(moneyText: string): string {
  return moneyText.replace('−', '−\u2060');
}

export function describeLowestBalance({ lowestPoint }: Projection, { formatMoney, formatDate }: Formatter): string {
  return `Lowest balance ${preventSignBreak(formatMoney(lowestPoint.balanceMinor))} on ${formatDate(lowestPoint.date)}`;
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
