import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { addDays, type DateRange } from '../../domain/dates';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../../ledger/transactions/transactionSummary';

/** A register row that a statement row can be the same transaction as. */
export interface Candidate extends TransactionSummary {
  importKey: string | null;
}

/** A bank dates a transaction at most this many days after the register does. */
export const MAX_POSTING_DAY_COUNT = 10;
/** A check can be cashed long after it is written. */
export const MAX_CHECK_DAY_COUNT = 366;

/** Returns the rows of accountId that can match a statement over range, in register order. */
export function getCandidates(database: Database, accountId: string, range: DateRange): Promise<Candidate[]> {
  const [from, to] = [addDays(range.from, -MAX_POSTING_DAY_COUNT), addDays(range.to, MAX_POSTING_DAY_COUNT)];
  const accountRows = database.selectFrom('transactions').select('sequence').where('accountId', '=', accountId);
  const rowsInRange = accountRows.where('date', '>=', from).where('date', '<=', to);
  // The user may have moved an imported row to any date, but its key still starts with the bank's.
  const rowsImportedInRange = accountRows.where('importKey', '>=', from).where('importKey', '<', to);
  const earlierChecks = accountRows
    .where('checkNumber', 'is not', null)
    .where('date', '>=', addDays(range.from, -MAX_CHECK_DAY_COUNT))
    .where('date', '<', from);
  return database
    .selectFrom('transactions')
    .select([...TRANSACTION_SUMMARY_COLUMNS, 'importKey'])
    .where('sequence', 'in', rowsInRange.unionAll(rowsImportedInRange).unionAll(earlierChecks))
    .orderBy('date')
    .orderBy('sequence')
    .execute();
}

/** Returns each part of the split rows of accountId over range, as our CSV export lists it. */
export function getSplitParts(
  database: Database,
  accountId: string,
  range: DateRange,
): Promise<Pick<TransactionSummary, 'date' | 'payeeName' | 'signedAmountMinor'>[]> {
  return database
    .selectFrom('transactions')
    .innerJoin('splits', 'splits.transactionId', 'transactions.id')
    .select(['date', 'payeeName', sql<number>`splits.amountMinor * sign(signedAmountMinor)`.as('signedAmountMinor')])
    .where('accountId', '=', accountId)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .execute();
}
