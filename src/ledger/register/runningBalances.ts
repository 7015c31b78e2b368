import { sql, type RawBuilder } from 'kysely';
import type { IsoDate } from '../../domain/dates';
import type { TransactionSummary } from '../transactions/transactionSummary';

export interface RegisterRow extends TransactionSummary {
  /** The balance of the account after this row, in ascending (date, sequence) order. */
  runningBalanceMinor: number;
}

/** Selects the balance of accountId after its newest row. */
export function buildEndingBalance(accountId: string): RawBuilder<number> {
  return sql`
    (SELECT openingBalanceMinor FROM accounts WHERE id = ${accountId})
    + (SELECT sum(totalMinor) FROM monthlyTotals WHERE accountId = ${accountId})
  `;
}

/**
 * Selects the balance of accountId through (date, sequence): the ending balance, less the totals of the later months,
 * less the later rows of that month. Counting back makes recent rows, which the user sees most, the cheapest.
 */
export function buildRunningBalance(
  accountId: string,
  date: IsoDate | RawBuilder<IsoDate>,
  sequence: number | RawBuilder<number>,
): RawBuilder<number> {
  return sql`
    ${buildEndingBalance(accountId)}
    - (
      SELECT coalesce(sum(totalMinor), 0) FROM monthlyTotals
      WHERE accountId = ${accountId} AND month > substr(${date}, 1, 7)
    )
    - (
      SELECT coalesce(sum(later.signedAmountMinor), 0) FROM transactions AS later
      WHERE later.accountId = ${accountId}
        AND later.date BETWEEN ${date} AND substr(${date}, 1, 7) || '-31'
        AND (later.date > ${date} OR later.sequence > ${sequence})
    )
  `;
}

/** Derives the running balances from that of the first row. rows must be consecutive and newest first. */
export function deriveRunningBalances(rows: readonly RegisterRow[]): RegisterRow[] {
  let balanceMinor = rows[0]?.runningBalanceMinor ?? 0;
  return rows.map((row) => {
    const registerRow = { ...row, runningBalanceMinor: balanceMinor };
    balanceMinor -= row.signedAmountMinor;
    return registerRow;
  });
}
