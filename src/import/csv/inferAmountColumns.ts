import type { ColumnIndexes } from '../csvMapping';
import { isAmountText, parseAmount } from '../values/parseAmount';
import { countConfirmedSteps } from './runningBalance';
import { hasMostly, type ColumnSample } from './sampleColumns';

interface NumericColumn {
  index: number;
  amounts: (number | null)[];
}

/** Columns are only compared with each other, so any exponent that holds every currency serves. */
const COMPARISON_EXPONENT = 4;

/** Bare integers are usually references, so they count only if no column has a sign, a symbol or a fraction. */
function findNumericColumns(columns: ColumnSample[]): NumericColumn[] {
  const numericColumns = columns.filter((column) => hasMostly(column, isAmountText));
  const moneyColumns = numericColumns.filter(({ values }) =>
    values.some((value) => /\D/.test(value) && isAmountText(value)),
  );
  return (moneyColumns.length > 0 ? moneyColumns : numericColumns).map(({ index, cells }) => ({
    index,
    amounts: cells.map(
      (cell) => parseAmount(cell, '.', COMPARISON_EXPONENT) ?? parseAmount(cell, ',', COMPARISON_EXPONENT),
    ),
  }));
}

function findBalanceColumn(columns: NumericColumn[], amounts: (number | null)[]): NumericColumn | undefined {
  return columns.find((column) => {
    const steps = column.amounts.map((balanceMinor, index) => ({ balanceMinor, amountMinor: amounts[index] ?? 0 }));
    const stepCount = Math.max(countConfirmedSteps(steps, 1), countConfirmedSteps(steps, -1));
    return column.amounts !== amounts && stepCount * 2 >= steps.length;
  });
}

/** Returns whether no line has a non-zero amount in both columns. */
function areExclusive(left: NumericColumn, right: NumericColumn): boolean {
  return left.amounts.every((amount, index) => !amount || !right.amounts[index]);
}

/**
 * Finds the amount among columns that no header names. Returns no role if several columns could be the amount.
 * The first column of an exclusive pair is returned as debit; the sign rules confirm or reverse that.
 */
export function inferAmountColumns(columns: ColumnSample[]): ColumnIndexes {
  const candidates = findNumericColumns(columns).filter(({ amounts }) => amounts.some(Boolean));
  for (const [position, debit] of candidates.entries()) {
    const credit = candidates[position + 1];
    if (credit === undefined || !areExclusive(debit, credit)) continue;
    const amounts = debit.amounts.map((amount, index) => Math.abs(credit.amounts[index] ?? 0) - Math.abs(amount ?? 0));
    const balance = findBalanceColumn(candidates, amounts);
    return { debit: debit.index, credit: credit.index, ...(balance && { balance: balance.index }) };
  }
  for (const amount of candidates) {
    const balance = findBalanceColumn(candidates, amount.amounts);
    if (balance) return { amount: amount.index, balance: balance.index };
  }
  return candidates.length === 1 ? { amount: candidates[0]?.index } : {};
}
