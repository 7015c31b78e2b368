import type { IsoDate } from '../../domain/dates';
import { negateAmount } from '../../domain/money';
import type { Direction } from '../../domain/transaction';
import type { ClosingBalance } from '../statement';

export interface BalanceStep {
  amountMinor: number;
  balanceMinor: number | null;
}

type DatedStep = BalanceStep & { date: IsoDate };

/** Counts the steps whose balance is the previous balance plus sign times their amount. */
function countForwardSteps(steps: readonly BalanceStep[], sign: 1 | -1): number {
  let stepCount = 0;
  let expectedMinor: number | null = null;
  for (const { amountMinor, balanceMinor } of steps) {
    if (expectedMinor !== null) expectedMinor += sign * amountMinor;
    if (balanceMinor === null) continue;
    if (balanceMinor === expectedMinor) stepCount++;
    expectedMinor = balanceMinor;
  }
  return stepCount;
}

/** Counts the steps that the balance confirms, whether the file lists the oldest or the newest row first. */
export function countConfirmedSteps(steps: readonly BalanceStep[], sign: 1 | -1 = 1): number {
  return Math.max(countForwardSteps(steps, sign), countForwardSteps(steps.toReversed(), sign));
}

function listForwardDirections(steps: readonly BalanceStep[]): (Direction | null)[] {
  return steps.map(({ amountMinor, balanceMinor }, index) => {
    const previousMinor = steps[index - 1]?.balanceMinor ?? null;
    if (previousMinor === null || amountMinor === 0) return null;
    if (balanceMinor === previousMinor + amountMinor) return 'inflow';
    return balanceMinor === previousMinor - amountMinor ? 'outflow' : null;
  });
}

/** Returns the direction in which each unsigned step moves the balance, or null unless the balance moves both ways. */
export function findBalanceDirections(steps: readonly BalanceStep[]): (Direction | null)[] | null {
  const forward = listForwardDirections(steps);
  const backward = listForwardDirections(steps.toReversed()).reverse();
  const directions = backward.filter(Boolean).length > forward.filter(Boolean).length ? backward : forward;
  return directions.includes('inflow') && directions.includes('outflow') ? directions : null;
}

/** Returns -1 if the balance is the amount owed on a card, which grows as money goes out. */
function getBalanceSign(steps: readonly BalanceStep[]): 1 | -1 {
  return countConfirmedSteps(steps, -1) > countConfirmedSteps(steps, 1) ? -1 : 1;
}

/** The dates decide or, if the first and last are equal, the running balance. rows are in file order. */
export function isNewestFirst(rows: readonly DatedStep[]): boolean {
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!firstRow || !lastRow) return false;
  if (firstRow.date !== lastRow.date) return firstRow.date > lastRow.date;
  const sign = getBalanceSign(rows);
  return countForwardSteps(rows.toReversed(), sign) > countForwardSteps(rows, sign);
}

/** Returns the balance after the newest of rows, which are in file order with money out negative. */
export function findClosingBalance(rows: readonly DatedStep[]): ClosingBalance | null {
  const newestRow = isNewestFirst(rows) ? rows[0] : rows.at(-1);
  if (newestRow === undefined) return null;
  const { date, balanceMinor } = newestRow;
  if (balanceMinor === null || rows.some((row) => row.date > date)) return null;
  const statementBalanceMinor = getBalanceSign(rows) === 1 ? balanceMinor : negateAmount(balanceMinor);
  return { statementDate: date, statementBalanceMinor };
}
