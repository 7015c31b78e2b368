import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { Payee } from '../../domain/payee';
import { foldCase, foldForSearch, normalizeName } from '../../domain/text';

export const PAYEE_COLUMNS = ['id', 'name', 'lastAmountMinor', 'lastCategoryId', 'lastKind'] as const;

/** Returns every payee whose name contains text, ignoring case and accents, ordered by name. */
export function searchPayees(database: Database, text: string): Promise<Payee[]> {
  return database
    .selectFrom('payees')
    .select(PAYEE_COLUMNS)
    .where(sql<number>`instr(searchText, ${foldForSearch(normalizeName(text))})`, '>', 0)
    .orderBy('searchText')
    .execute();
}

/** Returns the payee that has name in any letter case. */
export function findPayeeByName(database: Database, name: string): Promise<Payee | undefined> {
  return database
    .selectFrom('payees')
    .select(PAYEE_COLUMNS)
    .where('nameKey', '=', foldCase(normalizeName(name)))
    .executeTakeFirst();
}
