import { insertRows } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import { foldCase } from '../../domain/text';
import { getCategories } from '../../ledger/categories/getCategories';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { getPayeeNameColumns } from '../../ledger/payees/recordPayeeUse';
import type { TransactionRecord } from '../../ledger/transactions/transactionRecords';
import type { ImportPreview } from '../preview/importPreview';

/** Inserts the categories that records use, and their parents, where the ledger lacks them. Returns their ids. */
export async function insertMissingCategories(
  database: Database,
  categoriesById: ImportPreview['categoriesById'],
  records: readonly TransactionRecord[],
): Promise<string[]> {
  const usedIds = new Set(records.flatMap((record) => [record, ...record.splits].map(({ categoryId }) => categoryId)));
  const parentIds = new Set([...usedIds].map((id) => categoriesById.get(id)?.parentId));
  const existingIds = new Set((await getCategories(database)).map(({ id }) => id));
  const categories = [...categoriesById.values()].filter(
    ({ id }) => (usedIds.has(id) || parentIds.has(id)) && !existingIds.has(id),
  );
  await insertRows(
    database,
    'categories',
    categories.map((category) => ({ ...category, isBuiltIn: 0 as const })),
  );
  return categories.map(({ id }) => id);
}

/**
 * Saves the payee of each categorized record that has none, behind the payees that the user has typed, and returns
 * their ids. An uncategorized bank description would only clutter the suggestions.
 */
export async function insertMissingPayees(
  context: LedgerContext,
  database: Database,
  records: readonly TransactionRecord[],
): Promise<string[]> {
  const categorizedRecords = records.filter((record) => record.categoryId !== null && record.status !== 'void');
  const latestRecordsByKey = new Map(categorizedRecords.map((record) => [foldCase(record.payeeName), record]));
  for (const { nameKey } of await database.selectFrom('payees').select('nameKey').execute()) {
    latestRecordsByKey.delete(nameKey);
  }
  const payees = [...latestRecordsByKey.values()].map((record) => ({
    ...getPayeeNameColumns(record.payeeName),
    id: context.generateId(),
    lastAmountMinor: record.amountMinor,
    lastCategoryId: record.categoryId,
    lastKind: record.kind === 'income' ? record.kind : ('expense' as const),
    recencyRank: 0,
  }));
  await insertRows(database, 'payees', payees);
  return payees.map(({ id }) => id);
}
