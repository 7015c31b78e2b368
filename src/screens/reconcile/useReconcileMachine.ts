import { useMachine } from '@xstate/react';
import { fromPromise, type SnapshotFrom } from 'xstate';
import { getStatementLabels } from '../../components/statementLabels';
import type { AccountType } from '../../domain/account';
import { finishReconciliation } from '../../ledger/reconciliations/reconciliationCommands';
import { saveDraft } from '../../ledger/reconciliations/reconciliationDrafts';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { SESSION_QUERY_NAMES, useLedgerMutation } from '../../state/useLedgerMutation';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { reconcileMachine, type ReconcileEvent } from './reconcileMachine';

/** Runs reconcileMachine on the ledger. useLedgerMutation reports a failed write to the user. */
export function useReconcileMachine(accountType: AccountType): {
  snapshot: SnapshotFrom<typeof reconcileMachine>;
  sendEvent: (event: ReconcileEvent) => void;
} {
  const { haptics } = useServices();
  const { formatMoney } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const saving = useLedgerMutation(saveDraft, { skippedQueryNames: SESSION_QUERY_NAMES });
  const finishing = useLedgerMutation(finishReconciliation, { onSuccess: () => haptics.playSuccess() });

  function confirmAdjustment(adjustmentMinor: number): Promise<boolean> {
    const noun = getStatementLabels(accountType).nouns[adjustmentMinor > 0 ? 'inflow' : 'outflow'];
    return requestConfirmation({
      title: 'Finish with an adjustment?',
      message: `This adds a ${noun} of ${formatMoney(Math.abs(adjustmentMinor))} named “Balance adjustment”, so that your register agrees with the statement. It changes your balance and stays out of your charts.`,
      confirmLabel: 'Add adjustment and finish',
      cancelLabel: 'Keep looking',
    });
  }

  const [snapshot, sendEvent] = useMachine(
    reconcileMachine.provide({
      actors: {
        saveDraft: fromPromise(({ input }): Promise<unknown> => saving.mutateAsync(input)),
        confirmAdjustment: fromPromise(({ input }) => confirmAdjustment(input)),
        finishReconciliation: fromPromise(({ input }) => finishing.mutateAsync(input)),
      },
    }),
  );
  return { snapshot, sendEvent };
}
