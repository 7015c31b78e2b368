import type { ReactNode } from 'react';

export function AutomaticBackupTask(): ReactNode {
  return null;
}
