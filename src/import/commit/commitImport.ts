import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { writeAccount } from '../../ledger/accounts/accountCommands';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { runCommand } from '../../ledger/runCommand';
import type { CsvMapping } from '../csvMapping';
import { buildImportKey } from '../matching/importKey';
import {
  getDecision,
  isClearedByMatch,
  type ImportPreview,
  type PreviewRow,
  type RowDecisions,
} from '../preview/importPreview';
import type { ReportProgress } from '../progress';
import { addImportedRows } from './addImportedRows';
import { isVisibleChange, type RowChange, type UndoRecord } from './undoRecord';

export interface ImportInput {
  fileName: string;
  preview: ImportPreview;
  decisions: RowDecisions;
  /** Remembered for each account of preview. */
  csvMapping?: CsvMapping;
  reportProgress?: ReportProgress;
}

/** Returns the change that pairing row makes to its candidate, if any. The payee, category and date stay the user's. */
function planRowChange(row: PreviewRow): RowChange[] {
  const { candidate, source } = row;
  if (candidate === null || (row.group === 'present' && candidate.importKey !== null)) return [];
  const { id, status, amountMinor, importKey } = candidate;
  const after = {
    id,
    status: isClearedByMatch(row) ? 'cleared' : status,
    amountMinor: Math.abs(source.amountMinor) || amountMinor,
    importKey: buildImportKey(source),
  };
  return [{ before: { id, status, amountMinor, importKey }, after }];
}

async function applyRowChanges(database: Database, changes: readonly RowChange[]): Promise<void> {
  await sql`
    UPDATE transactions SET importKey = value ->> 'importKey'
    FROM jsonb_each(${JSON.stringify(changes.map((change) => change.after))})
    WHERE transactions.id = value ->> 'id'
  `.execute(database);
  // Assigning these columns rewrites three indexes and the monthly totals, even if their values stay the same.
  await sql`
    UPDATE transactions SET status = value ->> 'status', amountMinor = value ->> 'amountMinor'
    FROM jsonb_each(${JSON.stringify(changes.filter(isVisibleChange).map((change) => change.after))})
    WHERE transactions.id = value ->> 'id'
  `.execute(database);
}

/** Returns the mappings that csvMapping replaces. */
async function saveCsvMapping(
  database: Database,
  preview: ImportPreview,
  csvMapping: CsvMapping,
): Promise<UndoRecord['previousMappings']> {
  const accountIds = preview.accounts.map(({ account }) => account.id);
  const previousMappings = await database
    .selectFrom('accounts')
    .select(['id', 'csvMappingJson'])
    .where('id', 'in', accountIds)
    .execute();
  await database
    .updateTable('accounts')
    .set({ csvMappingJson: JSON.stringify(csvMapping) })
    .where('id', 'in', accountIds)
    .execute();
  return previousMappings;
}

async function isCommitted(database: Database, preview: ImportPreview): Promise<boolean> {
  const query = database
    .selectFrom('latestImport')
    .select('id')
    .where(sql`undoJson ->> 'previewId'`, '=', preview.id);
  return (await query.executeTakeFirst()) !== undefined;
}

/**
 * Applies exactly preview and decisions, without matching again, in one database transaction, and makes it the
 * import that undoImport reverts. A repeated call changes nothing. If reportProgress rejects, nothing is written.
 */
export function commitImport(context: LedgerContext, input: ImportInput): Promise<void> {
  const { fileName, preview, decisions, csvMapping } = input;
  return runCommand(context, async (database) => {
    if (await isCommitted(database, preview)) return;
    const newAccounts = preview.accounts.filter(({ isNew }) => isNew).map(({ account }) => account);
    for (const account of newAccounts) await writeAccount(context, database, account);
    const previousMappings = csvMapping ? await saveCsvMapping(database, preview, csvMapping) : [];

    const rowChanges = preview.accounts
      .flatMap(({ rows }) => rows.filter((row) => getDecision(row, decisions).action === 'match'))
      .flatMap(planRowChange);
    await applyRowChanges(database, rowChanges);
    const additions = await addImportedRows(context, database, input);
    // An import that changes nothing leaves the previous one undoable.
    if (additions.addedCount === 0 && newAccounts.length === 0 && !rowChanges.some(isVisibleChange)) return;

    const undoRecord: UndoRecord = {
      previewId: preview.id,
      ...additions,
      clearedCount: rowChanges.filter(({ before, after }) => before.status !== after.status).length,
      rowChanges,
      previousMappings,
      createdAccountIds: newAccounts.map(({ id }) => id),
    };
    const importedAt = context.clock.getTimestamp();
    await database
      .replaceInto('latestImport')
      .values({ id: 1, fileName, importedAt, undoJson: JSON.stringify(undoRecord) })
      .execute();
  });
}
