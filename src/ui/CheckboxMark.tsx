import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';

/** Decorative: the control that contains it carries the role and the state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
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
}
