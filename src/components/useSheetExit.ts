import { useDialogs } from '../ui/overlays/DialogProvider';
import { DISCARD_CONFIRMATION } from './useFormExit';

/** Returns a function that calls onClose, and asks first while the form in the sheet isDirty. */
export function useSheetExit(isDirty: boolean, onClose: () => void): () => void {
  const { requestConfirmation } = useDialogs();

  async function confirmExit(): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return () => void confirmExit();
}
