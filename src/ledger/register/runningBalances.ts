import { sql, type RawBuilder } from 'kysely';
import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import type { TransactionSummary } from '../transactions/transactionSummary';

export interface RegisterRow extends TransactionSummary {
  /** The balance of the account after this row, in ascending (date, sequence) order. */
  runningBalanceMinor: number;
}

/**
 * Selects the balance of accountId, less the totals of the months after target, less the later rows of its month.
 * Counting back makes recent rows, which the user sees most, the cheapest.
 */
function buildRunningBalance(accountId: string): RawBuilder<number> {
  return sql<number>`
    (SELECT openingBalanceMinor FROM accounts WHERE id = ${accountId})
    + (SELECT sum(totalMinor) FROM monthlyTotals WHERE accountId = ${accountId})
    - (
      SELECT coalesce(sum(totalMinor), 0) FROM monthlyTotals
      WHERE accountId = ${accountId} AND month > substr(target.date, 1, 7)
    )
    - (
      SELECT coalesce(sum(signedAmountMinor), 0) FROM transactions
      WHERE accountId = ${accountId}
        AND date BETWEEN target.date AND substr(target.date, 1, 7) || '-31'
        AND (date > target.date OR sequence > target.sequence)
    )
  `;
}

/** Queries the running balance of each row. The cost depends on the size of a month, not of the ledger. */
export async function addBalancesToNonAdjacentRows(
  database: Database,
  accountId: string,
  rows: readonly TransactionSummary[],
): Promise<RegisterRow[]> {
  const balances = await database
    .selectFrom('transactions as target')
    .select(['sequence', buildRunningBalance(accountId).as('runningBalanceMinor')])
    .where('sequence', 'in', selectValues(rows.map((row) => row.sequence)))
    .execute();
  const balancesBySequence = new Map(balances.map((balance) => [balance.sequence, balance]));
  return rows.map((row) => {
    const balance = balancesBySequence.get(row.sequence);
    if (balance === undefined) throw new Error(`sequence ${row.sequence} does not exist`);
    return { ...row, ...balance };
  });
}

/** rows must be consecutive and newest first. Queries the first balance and derives the others by subtraction. */
export async function addBalancesToAdjacentRows(
  database: Database,
  accountId: string,
  rows: readonly TransactionSummary[],
): Promise<RegisterRow[]> {
  const [newestRow] = await addBalancesToNonAdjacentRows(database, accountId, rows.slice(0, 1));
  if (newestRow === undefined) return [];
  let balanceMinor = newestRow.runningBalanceMinor;
  return rows.map((row) => {
    const registerRow = { ...row, runningBalanceMinor: balanceMinor };
    balanceMinor -= row.signedAmountMinor;
    return registerRow;
  });
}
