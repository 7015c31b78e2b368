import type { ReactNode } from 'react';

export function BackupSettingsRow(): ReactNode {
  return null;
}
