import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';

/** A dashed circle in the position of the status mark, for something that has not happened yet. */
export function ScheduledMark({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <Box
      width={30}
      height={30}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={1}
      borderStyle="dashed"
      borderColor="outline"
    >
      <Icon icon={icon} color="textSecondary" size={14} />
    </Box>
  );
}
