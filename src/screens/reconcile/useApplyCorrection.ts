import { useNavigation } from '@react-navigation/native';
import { useConfirmReconciledChange } from '../../components/useConfirmReconciledChange';
import { applySignedAmount } from '../../domain/reconciliation/applySignedAmount';
import type { CorrectionHint } from '../../domain/reconciliation/findHint';
import type { Statement } from '../../domain/reconciliation/worksheet';
import { saveCorrection } from '../../ledger/reconciliations/worksheetCommands';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { getAccountNamesUnreconciledBySave, getTransaction } from '../../ledger/transactions/transactionQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

/** Returns a function that corrects and checks the row of a hint. A split row opens in the form to revise its parts. */
export function useApplyCorrection(statement: Statement): (hint: CorrectionHint<WorksheetRow>) => void {
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const confirmReconciledChange = useConfirmReconciledChange();
  const openForm = (row: WorksheetRow): void => navigation.navigate('TransactionForm', { transactionId: row.id });

  return useLedgerMutation(async (context, { rows: [row], correctedMinor }: CorrectionHint<WorksheetRow>) => {
    const transaction = await getTransaction(context.database, row.id);
    if (transaction.splits.length > 0) {
      openForm(row);
      return;
    }
    const input = applySignedAmount(transaction, correctedMinor);
    const accountNames = await getAccountNamesUnreconciledBySave(context, input);
    if (!(await confirmReconciledChange(accountNames, 'Fix anyway'))) return;
    await saveCorrection(context, { statement, input });
    showSnackbar({
      message: `${row.payeeName} changed to ${formatSignedMoney(correctedMinor)}`,
      action: { label: 'Edit', onPress: () => openForm(row) },
    });
  }).mutate;
}
