import Trash from 'lucide-react-native/icons/trash';
import { deleteRule } from '../../ledger/rules/ruleCommands';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

/** Returns the menu action that deletes ruleId after a confirmation. */
export function useDeleteRuleAction(ruleId: string, onDeleted?: () => void): SheetAction {
  const { requestConfirmation } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const deletion = useLedgerMutation(deleteRule, {
    onSuccess() {
      showSnackbar({ message: 'Recurring transaction deleted' });
      onDeleted?.();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this recurring transaction?',
      message: 'No more will be added. Those already in your register stay there.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(ruleId);
  }

  return { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => void confirmDeletion() };
}
