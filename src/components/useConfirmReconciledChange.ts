import { useDialogs } from '../ui/overlays/DialogProvider';

/** Returns a function that asks before a change to reconciled rows. With no accountNames it resolves to true at once. */
export function useConfirmReconciledChange(): (
  accountNames: readonly string[],
  confirmLabel: string,
) => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  return async (accountNames, confirmLabel) =>
    accountNames.length === 0 ||
    requestConfirmation({
      title: 'This is already reconciled',
      message: `You reconciled this transaction in ${accountNames.join(' and ')}. After this change, your register may no longer agree with that statement.`,
      confirmLabel,
      isDestructive: true,
    });
}
