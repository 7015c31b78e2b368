import { useEffect, useRef } from 'react';
import type { Statement } from '../../domain/reconciliation/worksheet';
import { saveChecks } from '../../ledger/reconciliations/worksheetCommands';
import { getTransaction } from '../../ledger/transactions/transactionQueries';
import { useSavedTransaction } from '../../state/SavedTransactionProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';

/** Checks each transaction that the form adds while the caller is mounted, if statement covers its account and date. */
export function useCheckAddedRows(statement: Statement): void {
  const { lastSave } = useSavedTransaction();
  const handledSave = useRef(lastSave);
  const { mutate: checkRow } = useLedgerMutation(async (context, id: string) => {
    const { accountId, date } = await getTransaction(context.database, id);
    if (accountId !== statement.accountId || date > statement.statementDate) return;
    await saveChecks(context, { statement, checks: [{ id, isChecked: true }] });
  });
  useEffect(() => {
    if (lastSave === handledSave.current) return;
    handledSave.current = lastSave;
    if (lastSave?.isNew) checkRow(lastSave.transactionId);
  }, [lastSave, checkRow]);
}
