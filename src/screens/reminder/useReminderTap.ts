import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsLocked } from '../../state/LockProvider';
import { useServices } from '../../state/ServicesContext';

/** Calls onTap after the user taps the reminder, as soon as isReady and the app is unlocked. */
export function useReminderTap(isReady: boolean, onTap: () => void): void {
  const { reminders } = useServices();
  const isLocked = useIsLocked();
  const [tapCount, setTapCount] = useState(0);
  const handledTapCount = useRef(0);
  const handleTap = useEffectEvent(onTap);

  useEffect(() => reminders.subscribeToTaps(() => setTapCount((count) => count + 1)), [reminders]);
  useEffect(() => {
    if (!isReady || isLocked || tapCount === handledTapCount.current) return;
    handledTapCount.current = tapCount;
    handleTap();
  }, [isReady, isLocked, tapCount]);
}
