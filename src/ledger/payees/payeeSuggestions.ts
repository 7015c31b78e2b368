import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { CategoryKind } from '../../domain/category';
import type { Payee } from '../../domain/payee';
import { foldForSearch, normalizeName } from '../../domain/text';
import { PAYEE_COLUMNS } from './payeeQueries';

const SUGGESTION_LIMIT = 12;

/** Returns the payees most recently used with kind, newest first. */
export function getRecentPayees(database: Database, kind: CategoryKind): Promise<Payee[]> {
  return database
    .selectFrom('payees')
    .select(PAYEE_COLUMNS)
    .where('lastKind', '=', kind)
    .orderBy('recencyRank', 'desc')
    .limit(SUGGESTION_LIMIT)
    .execute();
}

/** Returns payees whose name contains text: an exact match, then prefix matches, then the most recently used. */
export function getPayeeSuggestions(database: Database, text: string): Promise<Payee[]> {
  const term = foldForSearch(normalizeName(text));
  const matchPosition = sql<number>`instr(searchText, ${term})`;
  return database
    .selectFrom('payees')
    .select(PAYEE_COLUMNS)
    .where(matchPosition, '>', 0)
    .orderBy(sql`searchText = ${term}`, 'desc')
    .orderBy(sql`${matchPosition} = 1`, 'desc')
    .orderBy('recencyRank', 'desc')
    .limit(SUGGESTION_LIMIT)
    .execute();
}
