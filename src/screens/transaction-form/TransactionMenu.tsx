import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useProvidedFormExit } from '../../components/transaction-fields/FormExitProvider';
import { TemplateMenu } from '../../components/transaction-fields/TemplateMenu';
import { useDeleteTransaction } from '../../components/useDeleteTransaction';
import type { TransactionInput } from '../../domain/transaction';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import type { TransactionFormValues } from './transactionFormSchema';

/** storedInput is null for a transaction that has not been saved. */
export function TransactionMenu({ storedInput }: { storedInput: TransactionInput | null }): ReactNode {
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const isVoid = useWatch({ control, name: 'isVoid' });
  const deleteTransaction = useDeleteTransaction(useProvidedFormExit());

  function openDuplicate({ id, date, checkNumber, ...template }: TransactionInput): void {
    navigation.dispatch(StackActions.replace('TransactionForm', { defaults: { ...template, isVoid: false } }));
  }

  const actions: SheetAction[] = [
    { label: isVoid ? 'Unvoid' : 'Void', icon: Ban, onPress: () => setValue('isVoid', !isVoid, { shouldDirty: true }) },
  ];
  if (storedInput !== null) {
    actions.push(
      { label: 'Duplicate', icon: Copy, onPress: () => openDuplicate(storedInput) },
      { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteTransaction(storedInput.id) },
    );
  }
  return <TemplateMenu title="Transaction" extraActions={actions} />;
}
