import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useFormatter } from '../../state/FormatterProvider';
import { ActionSheet } from '../../ui/overlays/ActionSheet';

interface DifferenceHelpSheetProps {
  differenceMinor: number;
  onAddTransaction: () => void;
  onEditStatement: () => void;
  onAdjust: () => void;
  onClose: () => void;
}

export function DifferenceHelpSheet({
  differenceMinor,
  onAddTransaction,
  onEditStatement,
  onAdjust,
  onClose,
}: DifferenceHelpSheetProps): ReactNode {
  const { formatMoney } = useFormatter();
  const actions = [
    {
      label: 'Add something you missed',
      description: 'Often a fee, interest or autopay',
      icon: Plus,
      onPress: onAddTransaction,
    },
    {
      label: 'Recheck the date and balance',
      description: 'One wrong digit is enough',
      icon: FilePen,
      onPress: onEditStatement,
    },
    {
      label: 'Finish with an adjustment',
      description: 'A last resort that records the difference',
      icon: Scale,
      onPress: onAdjust,
    },
  ];
  return (
    <ActionSheet
      title={`Still off by ${formatMoney(Math.abs(differenceMinor))}?`}
      actions={actions}
      onClose={onClose}
    />
  );
}
