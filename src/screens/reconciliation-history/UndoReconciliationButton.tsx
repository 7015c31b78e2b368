import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { undoReconciliation } from '../../ledger/reconciliations/reconciliationCommands';
import type { ReconciliationSummary } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

export function UndoReconciliationButton({ summary }: { summary: ReconciliationSummary }): ReactNode {
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const undoing = useLedgerMutation(undoReconciliation, {
    onSuccess: () => showSnackbar({ message: 'Reconciliation undone' }),
  });

  async function confirmUndo(): Promise<void> {
    const adjustmentText =
      summary.adjustmentMinor === 0
        ? ''
        : ` Its adjustment of ${formatSignedMoney(summary.adjustmentMinor)} is deleted.`;
    const isConfirmed = await requestConfirmation({
      title: 'Undo this reconciliation?',
      message: `Its transactions go back to cleared.${adjustmentText} The next time you reconcile, you’ll start from this statement.`,
      confirmLabel: 'Undo it',
      isDestructive: true,
    });
    if (isConfirmed) undoing.mutate(summary.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Button
      label="Undo reconciliation"
      icon={Undo2}
      variant="plain"
      isBusy={undoing.isPending}
      onPress={() => void confirmUndo()}
    />
  );
}
