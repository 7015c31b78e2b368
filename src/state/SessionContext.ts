import { createContext } from 'react';
import type { LedgerContext } from '../ledger/LedgerContext';
import { useRequiredContext } from '../ui/useRequiredContext';
import type { Session } from './openSession';

export const SessionContext = createContext<Session | null>(null);

export function useLedger(): LedgerContext {
  return useRequiredContext(SessionContext, 'SessionContext').ledger;
}
