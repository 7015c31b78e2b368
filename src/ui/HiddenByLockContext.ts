import { createContext } from 'react';

/** True in the part of the tree that stays mounted behind the lock screen, while the app is locked. */
export const HiddenByLockContext = createContext(false);
