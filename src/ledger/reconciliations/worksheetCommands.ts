import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import type { Statement, WorksheetEntry } from '../../domain/reconciliation/worksheet';
import type { TransactionInput } from '../../domain/transaction';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';
import { writeTransaction, type StatusChange } from '../transactions/transactionCommands';
import { getLaterChecks, writeLaterChecks } from './reconciliationDrafts';

export type RowCheck = Pick<WorksheetEntry, 'id' | 'isChecked'>;

interface ChecksInput {
  statement: Statement;
  checks: readonly RowCheck[];
}

async function writeStatuses(database: Database, changes: readonly StatusChange[]): Promise<void> {
  for (const [status, group] of Map.groupBy(changes, (change) => change.status)) {
    const ids = selectValues(group.map((change) => change.transactionId));
    await database.updateTable('transactions').set({ status }).where('id', 'in', ids).execute();
  }
}

async function writeChecks(database: Database, { statement, checks }: ChecksInput): Promise<void> {
  const checkedIds = new Set(checks.filter((check) => check.isChecked).map((check) => check.id));
  const laterChecks = await getLaterChecks(database, statement.accountId);
  const rows = await database
    .selectFrom('transactions')
    .select(['id', 'date', 'status'])
    .where('id', 'in', selectValues(checks.map((check) => check.id)))
    .execute();
  const changes: StatusChange[] = [];
  for (const { id, date, status } of rows) {
    if (status === 'reconciled' || status === 'void') continue;
    const isChecked = checkedIds.has(id);
    const isLater = date > statement.statementDate;
    const uncheckedStatus = isLater ? (laterChecks.get(id) ?? status) : 'uncleared';
    changes.push({ transactionId: id, status: isChecked ? 'cleared' : uncheckedStatus });
    if (isLater && isChecked) laterChecks.set(id, uncheckedStatus);
    else laterChecks.delete(id);
  }
  await writeStatuses(database, changes);
  await writeLaterChecks(database, statement.accountId, laterChecks);
}

/**
 * Stores each check as the status cleared, so that it outlives the app's process. Unchecking a row dated after the
 * statement restores its previous status, because the bank may have cleared it since. Skips reconciled and void rows.
 */
export function saveChecks(context: LedgerContext, input: ChecksInput): Promise<void> {
  return runCommand(context, (database) => writeChecks(database, input));
}

/** Saves input and checks its row. */
export function saveCorrection(
  context: LedgerContext,
  { statement, input }: { statement: Statement; input: TransactionInput },
): Promise<void> {
  return runCommand(context, async (database) => {
    await writeTransaction(context, database, input);
    await writeChecks(database, { statement, checks: [{ id: input.id, isChecked: true }] });
  });
}
