import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import type { Tone } from './theme/createTheme';

const METRICS_BY_SIZE = {
  small: { boxSize: 30, iconSize: 18, borderRadius: 'small' },
  medium: { boxSize: 38, iconSize: 20, borderRadius: 'tile' },
  large: { boxSize: 64, iconSize: 28, borderRadius: 'pill' },
} as const;

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: keyof typeof METRICS_BY_SIZE;
}

export function IconTile({ icon, tone, size = 'medium' }: IconTileProps): ReactNode {
  const { boxSize, iconSize, borderRadius } = METRICS_BY_SIZE[size];
  return (
    <Box
      width={boxSize}
      height={boxSize}
      alignItems="center"
      justifyContent="center"
      borderRadius={borderRadius}
      backgroundColor={`${tone}Fill`}
    >
      <Icon icon={icon} color={tone} size={iconSize} />
    </Box>
  );
}
