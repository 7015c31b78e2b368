import type { Payee } from '../../domain/payee';
import { deletePayee, renamePayee } from '../../ledger/payees/payeeCommands';
import { findPayeeByName } from '../../ledger/payees/payeeQueries';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

interface PayeeActions {
  /** Asks first if name belongs to another payee, because the two then merge. */
  requestRename: (name: string) => void;
  requestRemoval: () => void;
  isRenaming: boolean;
}

/** onFinished is called after a change is saved, and not if the user cancels. */
export function usePayeeActions(payee: Payee, onFinished: () => void): PayeeActions {
  const { requestConfirmation } = useDialogs();
  const { showSnackbar } = useSnackbar();

  function confirmMerge(target: Payee): Promise<boolean> {
    return requestConfirmation({
      title: `Merge into ${target.name}?`,
      message: `Everything recorded under ${payee.name} will move to ${target.name}. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
  }

  function confirmRemoval(): Promise<boolean> {
    return requestConfirmation({
      title: `Stop suggesting ${payee.name}?`,
      message: 'Its transactions stay as they are. The name returns the next time you save a transaction with it.',
      confirmLabel: 'Stop suggesting',
      isDestructive: true,
    });
  }

  const renaming = useLedgerMutation(async (context, name: string) => {
    const target = await findPayeeByName(context.database, name);
    const isMerge = target !== undefined && target.id !== payee.id;
    if (isMerge && !(await confirmMerge(target))) return;
    await renamePayee(context, { payeeId: payee.id, name });
    showSnackbar({ message: isMerge ? `Merged into ${target.name}` : 'Payee saved' });
    onFinished();
  });

  const removal = useLedgerMutation(async (context, payeeId: string) => {
    if (!(await confirmRemoval())) return;
    await deletePayee(context, payeeId);
    showSnackbar({ message: `${payee.name} removed from suggestions` });
    onFinished();
  });

  return {
    requestRename: renaming.mutate,
    requestRemoval: () => removal.mutate(payee.id),
    isRenaming: renaming.isPending,
  };
}
