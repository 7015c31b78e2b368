import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  const visibleActions = actions.filter((action) => !action.isHidden);
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup inset="icon">
        {visibleActions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'expense' : 'text'}
            subtitle={description}
            leading={<Icon icon={icon} color={isDestructive ? 'expense' : 'textSecondary'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
