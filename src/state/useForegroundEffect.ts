import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';
import { useToday } from './TodayProvider';

/** Calls runTask on mount, on each return to the foreground and at midnight. runTask must be idempotent. */
export function useForegroundEffect(runTask: () => void): void {
  const { appLifecycle } = useServices();
  const today = useToday();
  const runLatestTask = useEffectEvent(runTask);
  useEffect(() => {
    runLatestTask();
    return appLifecycle.subscribe((state) => {
      if (state === 'active') runLatestTask();
    });
  }, [appLifecycle, today]);
}
