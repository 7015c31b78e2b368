import { changeLock } from '../../lock/lockActor';
import type { LockChange } from '../../lock/lockOperations';
import { useLockActor } from '../../state/LockProvider';
import { useDialogs } from '../../ui/overlays/DialogProvider';

/** Returns a function that saves a change to the lock, tells the user of a failure, and resolves to whether it saved. */
export function useLockChange(): (change: LockChange) => Promise<boolean> {
  const lockActor = useLockActor();
  const { showAlert } = useDialogs();
  return async (change) => {
    const isSaved = await changeLock(lockActor, change);
    if (!isSaved) showAlert({ title: 'Couldn’t save', message: 'Your passcode settings are as they were. Try again.' });
    return isSaved;
  };
}
