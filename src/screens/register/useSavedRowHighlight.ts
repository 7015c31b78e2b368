import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSavedTransaction } from '../../state/SavedTransactionProvider';
import type { RegisterItem } from './buildRegisterItems';

const HIGHLIGHT_DURATION_MS = 1500;

/** Scrolls to the row that the form saved, once isListCurrent, and returns its id for HIGHLIGHT_DURATION_MS. */
export function useSavedRowHighlight(
  listRef: RefObject<FlashListRef<RegisterItem> | null>,
  items: readonly RegisterItem[],
  isListCurrent: boolean,
): string | null {
  const { lastSave } = useSavedTransaction();
  const isMotionReduced = useReducedMotion();
  const [handledSave, setHandledSave] = useState(lastSave);
  const activeSave = isListCurrent && lastSave !== handledSave ? lastSave : null;

  const scrollToRow = useEffectEvent((transactionId: string) => {
    const list = listRef.current;
    const index = items.findIndex((item) => item.id === transactionId);
    if (list === null || index === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The rows at startIndex and endIndex can be partly hidden.
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (activeSave === null) return undefined;
    scrollToRow(activeSave.transactionId);
    const timer = setTimeout(() => setHandledSave(activeSave), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [activeSave]);

  return activeSave?.transactionId ?? null;
}
