import type { Statement } from '../src/domain/reconciliation/worksheet';
import { saveDraft } from '../src/ledger/reconciliations/reconciliationDrafts';
import { createCheckingLedger } from './createTestContext';

/** Returns a ledger with one account that opens at 100.00, and its draft statement dated today, 2026-03-15. */
export async function createLedgerWithDraft(statementBalanceMinor: number) {
  const { context, accountId } = await createCheckingLedger('2026-03-15');
  const statement: Statement = { accountId, statementDate: '2026-03-15', statementBalanceMinor };
  await saveDraft(context, statement);
  return { context, database: context.database, accountId, statement };
}
