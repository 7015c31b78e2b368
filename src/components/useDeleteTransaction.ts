import { deleteTransaction, restoreTransactions } from '../ledger/transactions/transactionCommands';
import { getReconciledAccountNames } from '../ledger/transactions/transactionQueries';
import { useLedgerMutation } from '../state/useLedgerMutation';
import { useSnackbar } from '../ui/overlays/SnackbarProvider';
import { useConfirmReconciledChange } from './useConfirmReconciledChange';

/** Returns a stable function that deletes a transaction, asks first if either side is reconciled, and offers Undo. */
export function useDeleteTransaction(onDeleted?: () => void): (transactionId: string) => void {
  const confirmReconciledChange = useConfirmReconciledChange();
  const { showSnackbar } = useSnackbar();
  const { mutate: restoreRecords } = useLedgerMutation(restoreTransactions);
  return useLedgerMutation(
    async (context, transactionId: string) => {
      const accountNames = await getReconciledAccountNames(context.database, transactionId);
      const isConfirmed = await confirmReconciledChange(accountNames, 'Delete anyway');
      return isConfirmed ? deleteTransaction(context, transactionId) : [];
    },
    {
      onSuccess(records) {
        if (records.length === 0) return;
        showSnackbar({
          message: records.length > 1 ? 'Transfer deleted from both accounts' : 'Transaction deleted',
          action: { label: 'Undo', onPress: () => restoreRecords(records) },
        });
        onDeleted?.();
      },
    },
  ).mutate;
}
