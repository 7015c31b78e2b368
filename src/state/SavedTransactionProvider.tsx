import { createContext, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../ui/useRequiredContext';

interface SavedTransactionState {
  /** A new object after each save from the transaction form; null before the first. */
  lastSave: { transactionId: string; isNew: boolean } | null;
  reportSave: (save: { transactionId: string; isNew: boolean }) => void;
}

const SavedTransactionContext = createContext<SavedTransactionState | null>(null);

/** Tells other screens that the form saved a transaction. */
export function SavedTransactionProvider({ children }: { children: ReactNode }): ReactNode {
  const [lastSave, reportSave] = useState<SavedTransactionState['lastSave']>(null);
  return <SavedTransactionContext value={{ lastSave, reportSave }}>{children}</SavedTransactionContext>;
}

export function useSavedTransaction(): SavedTransactionState {
  return useRequiredContext(SavedTransactionContext, 'SavedTransactionContext');
}
