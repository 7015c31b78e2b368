import { useEffect, type ReactNode } from 'react';
import { useSavedTransaction } from '../../state/SavedTransactionProvider';
import { useServices } from '../../state/ServicesContext';
import { useLedger } from '../../state/SessionContext';
import { countSaveForRating } from './countSaveForRating';

/** Counts each new transaction that the form saves toward the rating prompt. */
export function RatingPromptTask(): ReactNode {
  const services = useServices();
  const ledger = useLedger();
  const { lastSave } = useSavedTransaction();
  const newTransactionId = lastSave?.isNew ? lastSave.transactionId : null;
  useEffect(() => {
    // The user did not ask for the prompt, so its failure is not reported.
    if (newTransactionId !== null) countSaveForRating(ledger, services).catch(() => undefined);
  }, [ledger, services, newTransactionId]);
  return null;
}
