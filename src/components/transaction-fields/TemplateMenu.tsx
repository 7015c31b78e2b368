import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isRefund, reverseDirection } from '../../domain/transaction';
import { MenuButton } from '../../ui/MenuButton';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { useDisclosure } from '../../ui/useDisclosure';
import { SplitSheet } from './SplitSheet';
import { useTemplateForm } from './useTemplateForm';

/** A form's menu: split, refund and reverse direction, followed by extraActions. */
export function TemplateMenu({
  title,
  extraActions,
}: {
  title: string;
  extraActions: readonly SheetAction[];
}): ReactNode {
  const { control, changeValues } = useTemplateForm();
  const [kind, direction] = useWatch({ control, name: ['kind', 'direction'] });
  const splitSheet = useDisclosure();
  const toggleDirection = (): void => changeValues({ direction: reverseDirection(direction) });
  const actions: SheetAction[] = [
    { label: 'Split among categories', icon: Split, isHidden: kind === 'transfer', onPress: splitSheet.open },
    {
      label: isRefund({ kind, direction }) ? 'Not a refund' : 'Mark as refund',
      icon: Undo2,
      isHidden: kind !== 'expense',
      onPress: toggleDirection,
    },
    { label: 'Reverse direction', icon: ArrowLeftRight, isHidden: kind !== 'transfer', onPress: toggleDirection },
    ...extraActions,
  ];
  return (
    <>
      <MenuButton title={title} actions={actions} />
      {splitSheet.isOpen && kind !== 'transfer' && <SplitSheet kind={kind} onClose={splitSheet.close} />}
    </>
  );
}
