import { sql } from 'kysely';
import type { Database, SqlBoolean } from '../../database/tables';
import type { Statement, Worksheet, WorksheetEntry } from '../../domain/reconciliation/worksheet';
import type { TransactionSummary } from '../transactions/transactionSummary';
import { getLaterChecks } from './reconciliationDrafts';

/** A worksheet can have thousands of rows, and the time to read one grows with its number of columns. */
const STORED_COLUMNS = ['id', 'kind', 'payeeName', 'signedAmountMinor', 'date', 'checkNumber', 'status'] as const;

type OpenRow = Pick<TransactionSummary, (typeof STORED_COLUMNS)[number]>;

export type WorksheetRow = Omit<OpenRow, 'status'> &
  Pick<TransactionSummary, 'direction' | 'amountMinor'> &
  WorksheetEntry;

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

/** Returns the uncleared and cleared rows of accountId in (date, sequence) order. */
function getOpenRows(database: Database, accountId: string): Promise<(OpenRow & { isImported: SqlBoolean })[]> {
  const accountRows = database
    .selectFrom('transactions')
    .select([...STORED_COLUMNS, 'sequence', sql<SqlBoolean>`importKey IS NOT NULL`.as('isImported')])
    .where('accountId', '=', accountId);
  // transactionsByStatus has the rows of each status in order, so SQLite merges the two and needs no sort.
  return accountRows
    .where('status', '=', 'uncleared')
    .unionAll(accountRows.where('status', '=', 'cleared'))
    .orderBy('date')
    .orderBy('sequence')
    .execute();
}

/** A cleared row is checked, except that one dated after the statement must also be in the draft's LaterChecks. */
export async function getWorksheet(database: Database, statement: Statement): Promise<Worksheet<WorksheetRow>> {
  const { accountId, statementDate } = statement;
  const laterChecks = await getLaterChecks(database, accountId);
  const rows = (await getOpenRows(database, accountId)).map((row): WorksheetRow => {
    const isLater = row.date > statementDate;
    return {
      id: row.id,
      kind: row.kind,
      direction: row.signedAmountMinor > 0 ? 'inflow' : 'outflow',
      payeeName: row.payeeName,
      amountMinor: Math.abs(row.signedAmountMinor),
      signedAmountMinor: row.signedAmountMinor,
      date: row.date,
      checkNumber: row.checkNumber,
      isLater,
      isChecked: row.status === 'cleared' && (!isLater || laterChecks.has(row.id)),
      isImported: row.isImported === 1,
    };
  });
  return { statement, rows, reconciledBalanceMinor: await getReconciledBalanceMinor(database, accountId) };
}
