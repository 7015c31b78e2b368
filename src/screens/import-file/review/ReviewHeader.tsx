import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-3';
import Landmark from 'lucide-react-native/icons/landmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { DISCARD_CONFIRMATION } from '../../../components/useFormExit';
import { useStepBack } from '../../../components/useStepBack';
import { MenuButton } from '../../../ui/MenuButton';
import { useDialogs } from '../../../ui/overlays/DialogProvider';
import { ScreenHeader } from '../../../ui/ScreenHeader';

export interface ReviewExits {
  onBack: () => void;
  onChangeAccounts: () => void;
  /** Undefined unless the file has columns. */
  onEditColumns: (() => void) | undefined;
  onRestart: () => void;
}

/** Holds every way out of the review. Each asks first if isDirty. */
export function ReviewHeader({
  isDirty,
  onBack,
  onChangeAccounts,
  onEditColumns,
  onRestart,
}: ReviewExits & { isDirty: boolean }): ReactNode {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();

  async function leaveReview(onLeave: (() => void) | undefined): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onLeave?.();
  }

  useStepBack(() => void leaveReview(onBack));

  const actions = [
    { label: 'Change account', icon: Landmark, onPress: () => void leaveReview(onChangeAccounts) },
    {
      label: 'Change columns',
      icon: Columns,
      isHidden: !onEditColumns,
      onPress: () => void leaveReview(onEditColumns),
    },
    { label: 'Start over', icon: RotateCcw, onPress: () => void leaveReview(onRestart) },
  ];
  return (
    <ScreenHeader
      title="Review import"
      exitKind="close"
      onExit={() => void leaveReview(() => navigation.goBack())}
      action={<MenuButton title="Import options" actions={actions} />}
    />
  );
}
