import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { HiddenByLockContext } from './HiddenByLockContext';

/** Has the screen reader speak message each time it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isHiddenByLock = use(HiddenByLockContext);
  useEffect(() => {
    if (message !== undefined && !isHiddenByLock) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isHiddenByLock]);
}
