import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'role' | 'leading' | 'onPress'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  const checkbox = (
    <Box
      width={28}
      height={28}
      alignItems="center"
      justifyContent="center"
      borderRadius="small"
      borderWidth={1.5}
      borderColor={isChecked ? 'accent' : 'outline'}
      backgroundColor={isChecked ? 'accent' : 'transparent'}
    >
      {isChecked && <Icon icon={Check} color="onAccent" size={18} strokeWidth={3} />}
    </Box>
  );
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      leading={checkbox}
      onPress={() => onChange(!isChecked)}
    />
  );
}
