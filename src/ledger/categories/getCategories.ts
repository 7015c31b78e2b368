import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { Category } from '../../domain/category';

/** Returns parents and subcategories of both kinds, ordered by name. */
export function getCategories(database: Database): Promise<Category[]> {
  return database
    .selectFrom('categories')
    .select(['id', 'name', 'parentId', 'kind', 'color', 'icon'])
    .orderBy(sql`name COLLATE NOCASE`)
    .execute();
}
