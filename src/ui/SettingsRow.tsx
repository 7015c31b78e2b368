import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import type { Tone } from './theme/createTheme';

interface SettingsRowProps extends Omit<ListRowProps, 'leading'> {
  icon: LucideIcon;
  tone: Tone;
}

/** A row with a small tile that leads to another screen or sheet. */
export function SettingsRow({ icon, tone, ...rowProps }: SettingsRowProps): ReactNode {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size="small" />} hasChevron {...rowProps} />;
}
