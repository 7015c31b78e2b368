import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { getCategories } from '../../ledger/categories/getCategories';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { getRecordEnvironment } from '../../ledger/transactions/buildTransactionRecords';
import { insertTransactionRecords, type TransactionRecord } from '../../ledger/transactions/transactionRecords';
import { getDecision, type ImportPreview, type RowDecisions } from '../preview/importPreview';
import { forEachBatch, scaleProgress, type ReportProgress } from '../progress';
import { buildImportedRecord } from './buildImportedRecord';
import { insertMissingCategories, insertMissingPayees } from './insertDependencies';
import { linkTransfers } from './linkTransfers';
import type { UndoRecord } from './undoRecord';

type Additions = Pick<UndoRecord, 'lastSequenceBefore' | 'addedCount' | 'createdCategoryIds' | 'createdPayeeIds'>;

/** Inserts the rows whose decision is add, with the categories and payees that they need. */
export async function addImportedRows(
  context: LedgerContext,
  database: Database,
  {
    preview,
    decisions,
    reportProgress,
  }: { preview: ImportPreview; decisions: RowDecisions; reportProgress?: ReportProgress },
): Promise<Additions> {
  const environment = await getRecordEnvironment(context, database);
  // The user can create a category during the review.
  const categoriesById = new Map(preview.categoriesById);
  for (const category of await getCategories(database)) categoriesById.set(category.id, category);

  const rows = preview.accounts.flatMap((account) => account.rows);
  const records: TransactionRecord[] = [];
  const peerNamesById = new Map<string, string>();
  await forEachBatch(rows, scaleProgress(reportProgress, 0, 2), (batch) => {
    for (const row of batch) {
      const { action, categoryId } = getDecision(row, decisions);
      if (action !== 'add') continue;
      const record = buildImportedRecord(row, categoryId, categoriesById, environment);
      records.push(record);
      if (record.kind === 'transfer') peerNamesById.set(record.id, row.source.transferAccountName ?? '');
    }
  });

  const createdCategoryIds = await insertMissingCategories(database, categoriesById, records);
  const createdPayeeIds = await insertMissingPayees(context, database, records);
  await forEachBatch(records, scaleProgress(reportProgress, 1, 2), (batch) =>
    insertTransactionRecords(database, batch),
  );
  await linkTransfers(database, peerNamesById, preview.dateRange);
  const { lastSequence } = await database
    .selectFrom('transactions')
    .select(sql<number>`coalesce(max(sequence), 0)`.as('lastSequence'))
    .executeTakeFirstOrThrow();
  return {
    lastSequenceBefore: lastSequence - records.length,
    addedCount: records.length,
    createdCategoryIds,
    createdPayeeIds,
  };
}
