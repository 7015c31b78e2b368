import { sql } from 'kysely';
import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import type { TransactionSummary } from '../transactions/transactionSummary';

export interface RegisterRow extends TransactionSummary {
  /** The balance of the account after this row, in ascending (date, sequence) order. */
  runningBalanceMinor: number;
}

/** The opening balance, plus the totals of earlier months, plus the rows of target's month up to target. */
const runningBalanceMinor = sql<number>`
  (SELECT openingBalanceMinor FROM accounts WHERE id = target.accountId)
  + (
    SELECT coalesce(sum(totalMinor), 0) FROM monthlyTotals
    WHERE accountId = target.accountId AND month < substr(target.date, 1, 7)
  )
  + (
    SELECT sum(signedAmountMinor) FROM transactions
    WHERE accountId = target.accountId
      AND date BETWEEN substr(target.date, 1, 7) AND target.date
      AND (date < target.date OR sequence <= target.sequence)
  )
`.as('runningBalanceMinor');

/** Queries the running balance of each row. The cost depends on the size of a month, not of the ledger. */
export async function addBalancesToNonAdjacentRows(
  database: Database,
  rows: readonly TransactionSummary[],
): Promise<RegisterRow[]> {
  const balances = await database
    .selectFrom('transactions as target')
    .select(['sequence', runningBalanceMinor])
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
  rows: readonly TransactionSummary[],
): Promise<RegisterRow[]> {
  const [newestRow] = await addBalancesToNonAdjacentRows(database, rows.slice(0, 1));
  if (newestRow === undefined) return [];
  let balanceMinor = newestRow.runningBalanceMinor;
  return rows.map((row) => {
    const registerRow = { ...row, runningBalanceMinor: balanceMinor };
    balanceMinor -= row.signedAmountMinor;
    return registerRow;
  });
}
