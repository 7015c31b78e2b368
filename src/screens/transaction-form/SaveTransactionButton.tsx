import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useProvidedFormExit } from '../../components/transaction-fields/FormExitProvider';
import { useHideKeypad } from '../../components/transaction-fields/TemplateFormLayout';
import { useConfirmReconciledChange } from '../../components/useConfirmReconciledChange';
import type { TransactionInput } from '../../domain/transaction';
import { saveTransaction } from '../../ledger/transactions/transactionCommands';
import { getAccountNamesUnreconciledBySave } from '../../ledger/transactions/transactionQueries';
import { useSavedTransaction } from '../../state/SavedTransactionProvider';
import { useServices } from '../../state/ServicesContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Button } from '../../ui/Button';
import type { TransactionFormValues } from './transactionFormSchema';

export function SaveTransactionButton({ isNew }: { isNew: boolean }): ReactNode {
  const { handleSubmit } = useFormContext<TransactionFormValues, unknown, TransactionInput>();
  const { haptics } = useServices();
  const { reportSave } = useSavedTransaction();
  const confirmReconciledChange = useConfirmReconciledChange();
  const exitForm = useProvidedFormExit();
  const hideKeypad = useHideKeypad();

  const saving = useLedgerMutation(
    async (context, input: TransactionInput) => {
      const accountNames = await getAccountNamesUnreconciledBySave(context, input);
      const isConfirmed = await confirmReconciledChange(accountNames, 'Save anyway');
      if (isConfirmed) await saveTransaction(context, input);
      return { isSaved: isConfirmed };
    },
    {
      onSuccess({ isSaved }, input) {
        if (!isSaved) return;
        haptics.playSuccess();
        reportSave({ transactionId: input.id, isNew });
        exitForm();
      },
    },
  );

  const submitForm = handleSubmit(
    (input) => saving.mutate(input),
    (errors) => {
      haptics.playError();
      // On a short screen the keypad can cover the message of another field.
      if (!errors.amountExpression) hideKeypad();
    },
  );

  return <Button label="Save" isBusy={saving.isPending} onPress={() => void submitForm()} />;
}
