import { sql } from 'kysely';
import type { Database } from '../../database/tables';

/** The records that are filed under a category or its subcategories. A split record counts once. */
export interface CategoryUsage {
  subcategoryCount: number;
  transactionCount: number;
  ruleCount: number;
}

export function getCategoryUsage(database: Database, categoryId: string): Promise<CategoryUsage> {
  const isInSubtree = sql`categoryId IN (SELECT id FROM categories WHERE ${categoryId} IN (id, parentId))`;
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM categories WHERE parentId = ${categoryId})`.as('subcategoryCount'),
      sql<number>`
        (SELECT count(*) FROM transactions WHERE ${isInSubtree})
        + (SELECT count(DISTINCT transactionId) FROM splits WHERE ${isInSubtree})
      `.as('transactionCount'),
      sql<number>`
        (SELECT count(*) FROM recurringRules WHERE ${isInSubtree})
        + (SELECT count(DISTINCT ruleId) FROM ruleSplits WHERE ${isInSubtree})
      `.as('ruleCount'),
    ])
    .executeTakeFirstOrThrow();
}
