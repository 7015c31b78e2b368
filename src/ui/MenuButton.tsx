import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { ActionSheet, type SheetAction } from './overlays/ActionSheet';
import { useDisclosure } from './useDisclosure';

export function MenuButton({ title, actions }: { title: string; actions: readonly SheetAction[] }): ReactNode {
  const menu = useDisclosure();
  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={menu.open} />
      {menu.isOpen && <ActionSheet title={title} actions={actions} onClose={menu.close} />}
    </>
  );
}
