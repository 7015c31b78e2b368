import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { Payee } from '../../domain/payee';
import { foldCase, foldForSearch } from '../../domain/text';

/** Returns the name of a payee with the columns that are derived from it. */
export function getPayeeNameColumns(name: string): { name: string; nameKey: string; searchText: string } {
  return { name, nameKey: foldCase(name), searchText: foldForSearch(name) };
}

/** Makes payee the most recently used. An existing payee of that name keeps its id and spelling. */
export async function recordPayeeUse(database: Database, { id, name, ...lastValues }: Payee): Promise<void> {
  const usage = { ...lastValues, recencyRank: sql<number>`(SELECT coalesce(max(recencyRank), 0) + 1 FROM payees)` };
  await database
    .insertInto('payees')
    .values({ id, ...getPayeeNameColumns(name), ...usage })
    .onConflict((conflict) => conflict.column('nameKey').doUpdateSet(usage))
    .execute();
}
