import { z } from 'zod';
import type { Database } from '../../database/tables';
import type { Statement } from '../../domain/reconciliation/worksheet';
import type { LedgerContext } from '../LedgerContext';
import { runCommand } from '../runCommand';

export const STATEMENT_COLUMNS = ['accountId', 'statementDate', 'statementBalanceMinor'] as const;

export const laterChecksSchema = z.record(z.string(), z.enum(['uncleared', 'cleared']));

/** Maps the id of each checked row dated after the statement to its status before the check. */
type LaterChecks = Map<string, 'uncleared' | 'cleared'>;

/** Returns the statement of the unfinished reconciliation of accountId, or null. */
export async function findDraft(database: Database, accountId: string): Promise<Statement | null> {
  const draft = await database
    .selectFrom('reconciliationDrafts')
    .select(STATEMENT_COLUMNS)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return draft ?? null;
}

/** The body of saveDraft, for a command that has its own database transaction. */
export async function writeDraft(
  database: Database,
  { accountId, statementDate, statementBalanceMinor }: Statement,
): Promise<void> {
  await database
    .insertInto('reconciliationDrafts')
    .values({ accountId, statementDate, statementBalanceMinor })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ statementDate, statementBalanceMinor }))
    .execute();
}

/** Starts a reconciliation, or changes the statement of the unfinished one and keeps its checks. */
export function saveDraft(context: LedgerContext, statement: Statement): Promise<void> {
  return runCommand(context, (database) => writeDraft(database, statement));
}

export async function getLaterChecks(database: Database, accountId: string): Promise<LaterChecks> {
  const draft = await database
    .selectFrom('reconciliationDrafts')
    .select('laterChecksJson')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return new Map(Object.entries(laterChecksSchema.parse(JSON.parse(draft?.laterChecksJson ?? '{}'))));
}

export async function writeLaterChecks(database: Database, accountId: string, laterChecks: LaterChecks): Promise<void> {
  await database
    .updateTable('reconciliationDrafts')
    .set({ laterChecksJson: JSON.stringify(Object.fromEntries(laterChecks)) })
    .where('accountId', '=', accountId)
    .execute();
}
