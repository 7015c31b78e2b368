import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Backup & Restore" />
    </Screen>
  );
}
