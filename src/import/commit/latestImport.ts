import { sql, type RawBuilder } from 'kysely';
import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { runCommand } from '../../ledger/runCommand';
import { isVisibleChange, parseUndoRecord, type UndoRecord } from './undoRecord';

export interface LatestImport extends Pick<UndoRecord, 'addedCount' | 'clearedCount'> {
  correctedCount: number;
  fileName: string;
  importedAt: string;
  /** A reconciliation includes one of its rows, so undoing it would unbalance that statement. */
  isReconciled: boolean;
}

function buildAddedRowFilter({ lastSequenceBefore, addedCount }: UndoRecord): RawBuilder<boolean> {
  return sql<boolean>`sequence BETWEEN ${lastSequenceBefore + 1} AND ${lastSequenceBefore + addedCount}`;
}

/** Selects the transfer peers that the user has since given the added rows. */
function buildLaterPeerFilter(record: UndoRecord): RawBuilder<boolean> {
  return sql<boolean>`
    sequence > ${record.lastSequenceBefore + record.addedCount}
    AND EXISTS (
      SELECT 1 FROM transactions AS peer WHERE peer.id = transactions.transferPeerId AND ${buildAddedRowFilter(record)}
    )
  `;
}

async function hasReconciledRow(database: Database, record: UndoRecord): Promise<boolean> {
  const changedIds = record.rowChanges.filter(isVisibleChange).map(({ before }) => before.id);
  const rows = database
    .selectFrom('transactions')
    .select(({ fn }) => fn.count<number>('reconciliationId').as('rowCount'));
  const counts = await rows
    .where(buildAddedRowFilter(record))
    .unionAll(rows.where(buildLaterPeerFilter(record)))
    .unionAll(rows.where('id', 'in', selectValues(changedIds)))
    .execute();
  return counts.some(({ rowCount }) => rowCount > 0);
}

export async function getLatestImport(database: Database): Promise<LatestImport | null> {
  const row = await database.selectFrom('latestImport').selectAll().executeTakeFirst();
  if (row === undefined) return null;
  const record = parseUndoRecord(row.undoJson);
  return {
    fileName: row.fileName,
    importedAt: row.importedAt,
    addedCount: record.addedCount,
    clearedCount: record.clearedCount,
    correctedCount: record.rowChanges.filter(({ before, after }) => before.amountMinor !== after.amountMinor).length,
    isReconciled: await hasReconciledRow(database, record),
  };
}

/** A transfer peer that predates the import stays, and its foreign key unlinks it. */
async function deleteAddedRows(database: Database, record: UndoRecord): Promise<void> {
  await database.deleteFrom('transactions').where(buildLaterPeerFilter(record)).execute();
  await database.deleteFrom('transactions').where(buildAddedRowFilter(record)).execute();
}

/** Restores a status or amount only while it is as the import left it, and no split or transfer depends on it. */
async function revertRowChanges(database: Database, { rowChanges }: UndoRecord): Promise<void> {
  await sql`
    UPDATE transactions SET
      importKey = value ->> '$.before.importKey',
      status = iif(status = value ->> '$.after.status', value ->> '$.before.status', status),
      amountMinor = iif(
        amountMinor = value ->> '$.after.amountMinor'
          AND transferPeerId IS NULL
          AND NOT EXISTS (SELECT 1 FROM splits WHERE transactionId = transactions.id),
        value ->> '$.before.amountMinor',
        amountMinor
      )
    FROM jsonb_each(${JSON.stringify(rowChanges)})
    WHERE transactions.id = value ->> '$.before.id'
  `.execute(database);
}

/** Deletes the payees, categories and accounts that the import created, unless the user has used them since. */
async function deleteUnusedRecords(database: Database, record: UndoRecord): Promise<void> {
  await database
    .deleteFrom('payees')
    .where('id', 'in', selectValues(record.createdPayeeIds))
    .where('recencyRank', '=', 0)
    .execute();
  const unusedCategories = database
    .deleteFrom('categories')
    .where('id', 'in', selectValues(record.createdCategoryIds))
    .where(
      sql<boolean>`
        NOT EXISTS (SELECT 1 FROM transactions WHERE categoryId = categories.id)
        AND NOT EXISTS (SELECT 1 FROM splits WHERE categoryId = categories.id)
        AND NOT EXISTS (SELECT 1 FROM recurringRules WHERE categoryId = categories.id)
        AND NOT EXISTS (SELECT 1 FROM ruleSplits WHERE categoryId = categories.id)
        AND NOT EXISTS (SELECT 1 FROM categories AS child WHERE child.parentId = categories.id)
      `,
    );
  await unusedCategories.where('parentId', 'is not', null).execute();
  await unusedCategories.where('parentId', 'is', null).execute();
  await sql`
    DELETE FROM accounts WHERE id IN ${selectValues(record.createdAccountIds)}
      AND NOT EXISTS (SELECT 1 FROM transactions WHERE accountId = accounts.id)
      AND NOT EXISTS (SELECT 1 FROM recurringRules WHERE accounts.id IN (accountId, peerAccountId))
  `.execute(database);
}

/** Reverts the latest import, if there is one. Throws if a reconciliation includes one of its rows. */
export function undoImport(context: LedgerContext): Promise<void> {
  return runCommand(context, async (database) => {
    const row = await database.deleteFrom('latestImport').returning(['fileName', 'undoJson']).executeTakeFirst();
    if (row === undefined) return;
    const record = parseUndoRecord(row.undoJson);
    if (await hasReconciledRow(database, record)) {
      throw new Error(`the import of fileName ${row.fileName} must have no row with a reconciliationId`);
    }
    await deleteAddedRows(database, record);
    await revertRowChanges(database, record);
    await deleteUnusedRecords(database, record);
    for (const { id, csvMappingJson } of record.previousMappings) {
      await database.updateTable('accounts').set({ csvMappingJson }).where('id', '=', id).execute();
    }
  });
}
