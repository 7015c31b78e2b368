import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { describeRuleSave } from '../../components/describeRuleSave';
import { useProvidedFormExit } from '../../components/transaction-fields/FormExitProvider';
import { useInvalidSubmitHandler } from '../../components/transaction-fields/useInvalidSubmitHandler';
import { useConfirmReconciledChange } from '../../components/useConfirmReconciledChange';
import type { LedgerContext } from '../../ledger/LedgerContext';
import { saveRecurringTransaction } from '../../ledger/rules/ruleCommands';
import { saveTransaction } from '../../ledger/transactions/transactionCommands';
import { getAccountNamesUnreconciledBySave } from '../../ledger/transactions/transactionQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useSavedTransaction } from '../../state/SavedTransactionProvider';
import { useServices } from '../../state/ServicesContext';
import { SESSION_QUERY_NAMES, useLedgerMutation } from '../../state/useLedgerMutation';
import { Button } from '../../ui/Button';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import type { TransactionFormResult, TransactionFormValues } from './transactionFormSchema';

export function SaveTransactionButton({ isNew }: { isNew: boolean }): ReactNode {
  const { handleSubmit } = useFormContext<TransactionFormValues, unknown, TransactionFormResult>();
  const { haptics } = useServices();
  const { reportSave } = useSavedTransaction();
  const confirmReconciledChange = useConfirmReconciledChange();
  const exitForm = useProvidedFormExit();
  const handleInvalidSubmit = useInvalidSubmitHandler();
  const formatter = useFormatter();
  const { showSnackbar } = useSnackbar();

  async function saveFormResult(context: LedgerContext, { schedule, ...input }: TransactionFormResult): Promise<void> {
    if (schedule === null) return saveTransaction(context, input);
    const { rule, postedOccurrences } = await saveRecurringTransaction(context, { ...input, schedule });
    const addedCount = postedOccurrences.length + (isNew ? 1 : 0);
    showSnackbar({ message: describeRuleSave(rule, addedCount, formatter) });
  }

  const saving = useLedgerMutation(
    async (context, input: TransactionFormResult) => {
      const accountNames = await getAccountNamesUnreconciledBySave(context, input);
      const isConfirmed = await confirmReconciledChange(accountNames, 'Save anyway');
      if (isConfirmed) await saveFormResult(context, input);
      return { isSaved: isConfirmed };
    },
    {
      skippedQueryNames: SESSION_QUERY_NAMES,
      onSuccess({ isSaved }, input) {
        if (!isSaved) return;
        haptics.playSuccess();
        reportSave({ transactionId: input.id, isNew });
        exitForm();
      },
    },
  );

  const submitForm = handleSubmit((result) => saving.mutate(result), handleInvalidSubmit);
  return <Button label="Save" isBusy={saving.isPending} onPress={() => void submitForm()} />;
}
