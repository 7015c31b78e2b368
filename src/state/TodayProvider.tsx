import { createContext, useCallback, useSyncExternalStore, type ReactNode } from 'react';
import type { IsoDate } from '../domain/dates';
import { useRequiredContext } from '../ui/useRequiredContext';
import { useServices } from './ServicesContext';

/** Polling, unlike a timer set for midnight, also notices a changed clock or time zone. */
const POLL_INTERVAL_MS = 5000;

const TodayContext = createContext<IsoDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, appLifecycle } = useServices();
  const subscribeToClock = useCallback(
    (checkDate: () => void) => {
      const timer = setInterval(checkDate, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(checkDate);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  const today = useSyncExternalStore(subscribeToClock, () => clock.getToday());
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the current date, and re-renders the caller when it changes. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
