import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends RowContentProps {
  /** Short secondary text in the trailing position. */
  value?: string;
  hasChevron?: boolean;
  /** Omit for a row that only displays. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  value,
  hasChevron,
  onPress,
  onLongPress,
  accessibilityLabel,
  role = 'button',
  isChecked,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactNode {
  const layout = {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 'l',
    paddingVertical: contentProps.subtitle ? 'm' : 's',
  } as const;
  const content = (
    <RowContent
      trailing={value !== undefined && <Text color="textSecondary">{value}</Text>}
      accessory={hasChevron && <Icon icon={ChevronRight} color="outline" size={18} />}
      {...contentProps}
    />
  );
  if (!onPress) {
    return (
      <Box accessible={accessibilityLabel !== undefined} role="group" aria-label={accessibilityLabel} {...layout}>
        {content}
      </Box>
    );
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      opacity={isDisabled ? 0.5 : 1}
      {...layout}
    >
      {content}
    </Touchable>
  );
}
