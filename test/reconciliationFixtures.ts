import type { Statement } from '../src/domain/reconciliation/worksheet';
import { saveDraft } from '../src/ledger/reconciliations/reconciliationDrafts';
import { createTestContext } from './createTestContext';
import { insertAccount } from './ledgerFixtures';

/** Returns a ledger with one account that opens at 100.00, and its draft statement dated today, 2026-03-15. */
export async function createLedgerWithDraft(statementBalanceMinor: number) {
  const context = await createTestContext({ today: '2026-03-15' });
  const { id: accountId } = await insertAccount(context, { openingBalanceMinor: 100_00 });
  const statement: Statement = { accountId, statementDate: '2026-03-15', statementBalanceMinor };
  await saveDraft(context, statement);
  return { context, database: context.database, accountId, statement };
}
