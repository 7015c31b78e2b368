import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/createTheme';

export interface TagProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export function Tag({ label, icon, tone }: TagProps): ReactNode {
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      flexShrink={1}
      gap="xs"
      minHeight={20}
      paddingHorizontal="s"
      borderRadius="pill"
      backgroundColor={`${tone}Fill`}
    >
      <Icon icon={icon} color={tone} size={13} strokeWidth={2.25} />
      <Text variant="detailStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Box>
  );
}
