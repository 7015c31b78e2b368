import { sql } from 'kysely';
import { runWithoutSchemaObjects } from '../../database/runWithoutSchemaObjects';
import type { Database } from '../../database/tables';
import type { AccountInput } from '../../domain/account';
import { foldForSearch, normalizeName } from '../../domain/text';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';

/** Updates the payee of each transfer row that is named after accountId by default. */
async function renameTransferPayees(database: Database, accountId: string, name: string): Promise<void> {
  const account = await database.selectFrom('accounts').select('name').where('id', '=', accountId).executeTakeFirst();
  if (account === undefined || account.name === name) return;
  const peerIds = database.selectFrom('transactions').select('transferPeerId').where('accountId', '=', accountId);
  await database
    .updateTable('transactions')
    .set({ payeeName: name, payeeSearchText: foldForSearch(name) })
    .where('id', 'in', peerIds.where('transferPeerId', 'is not', null))
    .where('payeeName', '=', account.name)
    .execute();
}

/** The body of saveAccount, for a command that has its own database transaction. */
export async function writeAccount(context: LedgerContext, database: Database, input: AccountInput): Promise<void> {
  const { id, type, openingBalanceMinor, openingDate } = input;
  const fields = { name: normalizeName(input.name), type, openingBalanceMinor, openingDate };
  await renameTransferPayees(database, id, fields.name);
  await database
    .insertInto('accounts')
    .values({
      ...fields,
      id,
      sortOrder: sql`(SELECT coalesce(max(sortOrder), -1) + 1 FROM accounts)`,
      createdAt: context.clock.getTimestamp(),
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
}

/** Inserts the account last in the order, or updates it if input.id exists. */
export function saveAccount(context: LedgerContext, input: AccountInput): Promise<void> {
  return runCommand(context, (database) => writeAccount(context, database, input));
}

/** Arranges accountIds in the positions that they already occupy. Other accounts do not move. */
export async function reorderAccounts(context: LedgerContext, accountIds: readonly string[]): Promise<void> {
  await runCommand(context, async (database) => {
    const positions = await database
      .selectFrom('accounts')
      .select('sortOrder')
      .where('id', 'in', accountIds)
      .orderBy('sortOrder')
      .execute();
    for (const [index, accountId] of accountIds.entries()) {
      const position = positions[index];
      if (position === undefined) throw new Error(`accountIds must all exist, received ${accountIds.join(', ')}`);
      await database.updateTable('accounts').set(position).where('id', '=', accountId).execute();
    }
  });
}

export async function archiveAccount(
  context: LedgerContext,
  { accountId, shouldPauseRules }: { accountId: string; shouldPauseRules: boolean },
): Promise<void> {
  await runCommand(context, async (database) => {
    await database.updateTable('accounts').set({ isArchived: 1 }).where('id', '=', accountId).execute();
    if (!shouldPauseRules) return;
    await database
      .updateTable('recurringRules')
      .set({ isActive: 0 })
      .where((where) => where.or({ accountId, peerAccountId: accountId }))
      .execute();
  });
}

export async function unarchiveAccount(context: LedgerContext, accountId: string): Promise<void> {
  await runCommand(context, (database) =>
    database.updateTable('accounts').set({ isArchived: 0 }).where('id', '=', accountId).execute(),
  );
}

/** Does in one statement what the triggers of categoryTotals would do for each deleted row of accountId. */
async function subtractCategoryTotals(database: Database, accountId: string): Promise<void> {
  await sql`
    UPDATE categoryTotals AS total
    SET totalMinor = total.totalMinor - deleted.totalMinor, partCount = total.partCount - deleted.partCount
    FROM categoryTotals AS deleted
    WHERE deleted.accountKey = ${accountId} AND total.accountKey IN (${accountId}, '')
      AND (total.kind, total.month, total.categoryKey) = (deleted.kind, deleted.month, deleted.categoryKey)
  `.execute(database);
}

/** Foreign keys delete the account's rules, reconciliations and monthly totals, and unlink each transfer peer. */
export async function deleteAccount(context: LedgerContext, accountId: string): Promise<void> {
  await runCommand(context, async (database) => {
    await subtractCategoryTotals(database, accountId);
    await runWithoutSchemaObjects(database, ['trigger'], () =>
      database.deleteFrom('transactions').where('accountId', '=', accountId).execute(),
    );
    await database.deleteFrom('accounts').where('id', '=', accountId).execute();
  });
}
