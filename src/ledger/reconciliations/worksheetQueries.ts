import { sql } from 'kysely';
import type { Database, SqlBoolean } from '../../database/tables';
import type { Statement, Worksheet, WorksheetEntry } from '../../domain/reconciliation/worksheet';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { getLaterChecks } from './reconciliationDrafts';

export type WorksheetRow = TransactionSummary & WorksheetEntry;

/** Returns the opening balance of accountId plus its reconciled rows. */
export async function getReconciledBalanceMinor(database: Database, accountId: string): Promise<number> {
  const { balanceMinor } = await database
    .selectFrom('accounts')
    .leftJoin('monthlyTotals', 'monthlyTotals.accountId', 'accounts.id')
    .select(sql<number>`openingBalanceMinor + coalesce(sum(reconciledMinor), 0)`.as('balanceMinor'))
    .where('id', '=', accountId)
    .groupBy('id')
    .executeTakeFirstOrThrow();
  return balanceMinor;
}

/** A cleared row is checked, except that one dated after the statement must also be in the draft's LaterChecks. */
export async function getWorksheet(database: Database, statement: Statement): Promise<Worksheet<WorksheetRow>> {
  const { accountId, statementDate } = statement;
  const laterChecks = await getLaterChecks(database, accountId);
  const summaries = await database
    .selectFrom('transactions')
    .select([...TRANSACTION_SUMMARY_COLUMNS, sql<SqlBoolean>`importKey IS NOT NULL`.as('isImported')])
    .where('accountId', '=', accountId)
    .where('status', 'in', ['uncleared', 'cleared'])
    // The unary plus stops SQLite from scanning the whole account in register order to avoid a sort.
    .orderBy(sql`+date`)
    .orderBy('sequence')
    .execute();
  const rows = summaries.map((summary) => {
    const isLater = summary.date > statementDate;
    const isChecked = summary.status === 'cleared' && (!isLater || laterChecks.has(summary.id));
    return { ...summary, isLater, isChecked, isImported: summary.isImported === 1 };
  });
  return { statement, rows, reconciledBalanceMinor: await getReconciledBalanceMinor(database, accountId) };
}
