import { waitFor, type ActorRefFrom, type EventFrom, type SnapshotFrom } from 'xstate';
import type { LockFailureKind } from './LockContext';
import type { lockMachine } from './lockMachine';
import type { LockChange } from './lockOperations';
import { ERASE_FAILURE_COUNT } from './lockPolicy';
import { MIN_PIN_LENGTH } from './pinRecord';

export type LockActor = ActorRefFrom<typeof lockMachine>;

/** What the screens need from the machine. It has neither the hash nor the salt. */
export interface LockStatus {
  isLoading: boolean;
  isUnreadable: boolean;
  /** Also true while loading and while unreadable. */
  isLocked: boolean;
  isEnabled: boolean;
  /** Whether changeLock is permitted. */
  isAuthorized: boolean;
  isAppActive: boolean;
  isBiometricsEnabled: boolean;
  /** True while a PIN is verified or a change is saved. */
  isBusy: boolean;
  canErase: boolean;
  pinLength: number;
  failureCount: number;
  failureKind: LockFailureKind | null;
  lockoutSeconds: number;
}

export function getLockStatus(snapshot: SnapshotFrom<typeof lockMachine>): LockStatus {
  const { record, failureKind, lockoutSeconds } = snapshot.context;
  const failureCount = record?.failureCount ?? 0;
  return {
    isLoading: snapshot.matches({ access: 'loading' }),
    isUnreadable: snapshot.matches({ access: 'unreadable' }),
    isLocked: !snapshot.matches({ access: 'unlocked' }),
    isEnabled: record !== null,
    isAuthorized: snapshot.matches({ access: { unlocked: 'authorized' } }),
    isAppActive: snapshot.matches({ visibility: 'active' }),
    isBiometricsEnabled: record?.isBiometricsEnabled ?? false,
    isBusy: snapshot.hasTag('busy'),
    canErase: failureCount >= ERASE_FAILURE_COUNT,
    pinLength: record?.pinLength ?? MIN_PIN_LENGTH,
    failureCount,
    failureKind,
    lockoutSeconds,
  };
}

/** Resolves to false if the machine refuses event in its current state, or if the operation fails. */
async function runOperation(actor: LockActor, event: EventFrom<typeof lockMachine>): Promise<boolean> {
  if (!actor.getSnapshot().can(event)) return false;
  actor.send(event);
  const { context } = await waitFor(actor, (snapshot) => !snapshot.hasTag('busy'));
  return context.failureKind === null;
}

/** Unlocks the app or, if it is unlocked, authorizes changeLock. Resolves to whether pin was accepted. */
export function submitPin(actor: LockActor, pin: string): Promise<boolean> {
  return runOperation(actor, { type: 'pin.submit', pin });
}

/** Resolves to whether change was saved. */
export function changeLock(actor: LockActor, change: LockChange): Promise<boolean> {
  return runOperation(actor, { type: 'record.change', change });
}
