import type { ReactNode } from 'react';
import type { Account } from '../../domain/account';

export function UpcomingSummary(_: { account: Account }): ReactNode {
  return null;
}
