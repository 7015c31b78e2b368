import { selectValues } from '../../database/bulkStatements';
import type { Database } from '../../database/tables';
import { foldCase, foldForSearch, normalizeName } from '../../domain/text';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';
import { getPayeeNameColumns } from './recordPayeeUse';

/** A transfer is named after an account, so it belongs to no payee. SQLite cannot fold case beyond ASCII. */
function filterByPayee<Row extends { kind: string; payeeName: string }>(rows: Row[], name: string): Row[] {
  const nameKey = foldCase(name);
  return rows.filter((row) => row.kind !== 'transfer' && foldCase(row.payeeName) === nameKey);
}

async function renameInTransactions(database: Database, oldName: string, newName: string): Promise<void> {
  // The candidates include other payees whose names differ by an accent.
  const candidates = await database
    .selectFrom('transactions')
    .select(['sequence', 'kind', 'payeeName'])
    .where('payeeSearchText', '=', foldForSearch(oldName))
    .execute();
  await database
    .updateTable('transactions')
    .set({ payeeName: newName, payeeSearchText: foldForSearch(newName) })
    .where('sequence', 'in', selectValues(filterByPayee(candidates, oldName).map((row) => row.sequence)))
    .execute();
}

async function renameInRules(database: Database, oldName: string, newName: string): Promise<void> {
  const rules = await database.selectFrom('recurringRules').select(['id', 'kind', 'payeeName']).execute();
  await database
    .updateTable('recurringRules')
    .set({ payeeName: newName })
    .where('id', 'in', selectValues(filterByPayee(rules, oldName).map((rule) => rule.id)))
    .execute();
}

/**
 * Renames the payee with its transactions and rules. If another payee has that name, the two merge: the result has
 * the other payee's spelling, and the last amount and category of whichever was used more recently.
 */
export async function renamePayee(context: LedgerContext, input: { payeeId: string; name: string }): Promise<void> {
  const requestedName = normalizeName(input.name);
  await runCommand(context, async (database) => {
    const payees = database.selectFrom('payees').select(['id', 'name', 'recencyRank']);
    const payee = await payees.where('id', '=', input.payeeId).executeTakeFirstOrThrow();
    const mergeTarget = await payees
      .where('nameKey', '=', foldCase(requestedName))
      .where('id', '<>', payee.id)
      .executeTakeFirst();
    const name = mergeTarget?.name ?? requestedName;
    const isTargetMoreRecent = mergeTarget !== undefined && mergeTarget.recencyRank > payee.recencyRank;
    const [keptPayee, deletedPayee] = isTargetMoreRecent ? [mergeTarget, payee] : [payee, mergeTarget];

    if (deletedPayee) await database.deleteFrom('payees').where('id', '=', deletedPayee.id).execute();
    await database.updateTable('payees').set(getPayeeNameColumns(name)).where('id', '=', keptPayee.id).execute();
    await renameInTransactions(database, payee.name, name);
    await renameInRules(database, payee.name, name);
  });
}

/** Removes the payee from suggestions. Its transactions and rules keep the name. */
export async function deletePayee(context: LedgerContext, payeeId: string): Promise<void> {
  await runCommand(context, (database) => database.deleteFrom('payees').where('id', '=', payeeId).execute());
}
