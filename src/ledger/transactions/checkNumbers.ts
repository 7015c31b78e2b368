import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { IsoDate } from '../../domain/dates';
import { CHECK_NUMBER_PATTERN } from '../../domain/transaction';

/**
 * Returns the successor of the latest check in register order, with its zero padding, or null if there is none.
 * The number on a deposit is from another person's checkbook, so only outflows count.
 */
export async function getNextCheckNumber(database: Database, accountId: string): Promise<string | null> {
  const latest = await database
    .selectFrom('transactions')
    .select('checkNumber')
    .where('accountId', '=', accountId)
    .where('checkNumber', 'is not', null)
    .where('direction', '=', 'outflow')
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest?.checkNumber) return null;
  const nextNumber = String(Number(latest.checkNumber) + 1).padStart(latest.checkNumber.length, '0');
  return CHECK_NUMBER_PATTERN.test(nextNumber) ? nextNumber : null;
}

export interface DuplicateCheck {
  payeeName: string;
  date: IsoDate;
}

/** Returns a row of accountId, other than transactionId, whose check number has the same numeric value. */
export async function findDuplicateCheck(
  database: Database,
  { accountId, transactionId, checkNumber }: { accountId: string; transactionId: string; checkNumber: string },
): Promise<DuplicateCheck | null> {
  const row = await database
    .selectFrom('transactions')
    .select(['payeeName', 'date'])
    .where('accountId', '=', accountId)
    .where('checkNumber', 'is not', null)
    .where(sql<boolean>`CAST(checkNumber AS INTEGER) = CAST(${checkNumber} AS INTEGER)`)
    .where('id', '<>', transactionId)
    .limit(1)
    .executeTakeFirst();
  return row ?? null;
}
