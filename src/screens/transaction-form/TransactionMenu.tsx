import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useProvidedFormExit } from '../../components/transaction-fields/FormExitProvider';
import { SplitSheet } from '../../components/transaction-fields/SplitSheet';
import { useDeleteTransaction } from '../../components/useDeleteTransaction';
import { isRefund, reverseDirection, type TransactionInput } from '../../domain/transaction';
import { MenuButton } from '../../ui/MenuButton';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { useDisclosure } from '../../ui/useDisclosure';
import type { TransactionFormValues } from './transactionFormSchema';

/** storedInput is null for a transaction that has not been saved. */
export function TransactionMenu({ storedInput }: { storedInput: TransactionInput | null }): ReactNode {
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const [kind, direction, isVoid] = useWatch({ control, name: ['kind', 'direction', 'isVoid'] });
  const deleteTransaction = useDeleteTransaction(useProvidedFormExit());
  const splitSheet = useDisclosure();
  const toggleDirection = (): void => setValue('direction', reverseDirection(direction), { shouldDirty: true });

  function openDuplicate({ id, date, checkNumber, ...template }: TransactionInput): void {
    navigation.dispatch(StackActions.replace('TransactionForm', { defaults: { ...template, isVoid: false } }));
  }

  const actions: SheetAction[] = [
    { label: 'Split among categories', icon: Split, isHidden: kind === 'transfer', onPress: splitSheet.open },
    {
      label: isRefund({ kind, direction }) ? 'Not a refund' : 'Mark as refund',
      icon: Undo2,
      isHidden: kind !== 'expense',
      onPress: toggleDirection,
    },
    { label: 'Reverse direction', icon: ArrowLeftRight, isHidden: kind !== 'transfer', onPress: toggleDirection },
    { label: isVoid ? 'Unvoid' : 'Void', icon: Ban, onPress: () => setValue('isVoid', !isVoid, { shouldDirty: true }) },
  ];
  if (storedInput !== null) {
    actions.push(
      { label: 'Duplicate', icon: Copy, onPress: () => openDuplicate(storedInput) },
      { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteTransaction(storedInput.id) },
    );
  }
  return (
    <>
      <MenuButton title="Transaction" actions={actions} />
      {splitSheet.isOpen && kind !== 'transfer' && <SplitSheet kind={kind} onClose={splitSheet.close} />}
    </>
  );
}
