import { shallowEqual, useActorRef, useSelector } from '@xstate/react';
import { createContext, useEffect, type ReactNode } from 'react';
import { getLockStatus, type LockActor, type LockStatus } from '../lock/lockActor';
import { lockMachine } from '../lock/lockMachine';
import { useRequiredContext } from '../ui/useRequiredContext';
import { useServices } from './ServicesContext';

const LockActorContext = createContext<LockActor | null>(null);

/** Runs the lock machine. Mount it after openSession has settled, because that can delete a leftover PIN. */
export function LockProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { appSwitcherProtection } = services;
  const actor = useActorRef(lockMachine, { input: services });
  const isEnabled = useSelector(actor, (snapshot) => getLockStatus(snapshot).isEnabled);
  useEffect(() => {
    if (!isEnabled) return undefined;
    void appSwitcherProtection.enable();
    return () => void appSwitcherProtection.disable();
  }, [appSwitcherProtection, isEnabled]);
  return <LockActorContext value={actor}>{children}</LockActorContext>;
}

export function useLockActor(): LockActor {
  return useRequiredContext(LockActorContext, 'LockActorContext');
}

export function useLockStatus(): LockStatus {
  return useSelector(useLockActor(), getLockStatus, shallowEqual);
}

/** Unlike useLockStatus, does not re-render the caller for each attempt or second of a lockout. */
export function useIsLocked(): boolean {
  return useSelector(useLockActor(), (snapshot) => getLockStatus(snapshot).isLocked);
}
