import type { ReactNode } from 'react';

export function OverdraftNotices(): ReactNode {
  return null;
}
