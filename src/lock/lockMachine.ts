import { and, assertEvent, assign, enqueueActions, fromCallback, fromPromise, raise, setup, stateIn } from 'xstate';
import type { LifecycleState } from '../platform/appLifecycle';
import { getNowMs, requireRecord, type LockContext, type LockServices } from './LockContext';
import { saveLockChange, verifyBiometrics, verifyPin, type AttemptResult, type LockChange } from './lockOperations';
import { getLockoutSeconds, hasBackgroundTimedOut, refreshLockout } from './lockPolicy';
import { readPinRecord, type PinRecord } from './pinRecord';

const COUNTDOWN_INTERVAL_MS = 250;

type LockEvent =
  | { type: `app.${LifecycleState}` }
  | { type: 'record.retry' }
  | { type: 'record.change'; change: LockChange }
  | { type: 'pin.submit'; pin: string }
  | { type: 'biometrics.request' }
  | { type: 'authorization.end' }
  // Raised by one region for another.
  | { type: 'attempt.accepted' }
  | { type: 'background.timeout' };

/** setup uses only the type of this value. */
const types: { context?: LockContext; events?: LockEvent; input?: LockServices } = {};

const lockSetup = setup({
  types,
  actors: {
    observeLifecycle: fromCallback<LockEvent, LockServices>(({ input, sendBack }) =>
      input.appLifecycle.subscribe((state) => sendBack({ type: `app.${state}` })),
    ),
    readRecord: fromPromise<PinRecord | null, LockServices>(({ input }) => readPinRecord(input.secureStorage)),
    verifyPin: fromPromise<AttemptResult, { context: LockContext; pin: string }>(({ input }) =>
      verifyPin(input.context, input.pin),
    ),
    verifyBiometrics: fromPromise<AttemptResult, LockContext>(({ input }) => verifyBiometrics(input)),
    saveChange: fromPromise<PinRecord | null, { context: LockContext; change: LockChange }>(({ input }) =>
      saveLockChange(input.context, input.change),
    ),
  },
  actions: {
    clearFailureKind: assign({ failureKind: null }),
    applyAttempt: enqueueActions(({ enqueue }, { record, isAccepted }: AttemptResult) => {
      enqueue.assign({ record });
      if (isAccepted) enqueue.raise({ type: 'attempt.accepted' });
    }),
    updateCountdown: assign(({ context }) => {
      const nowMs = getNowMs(context);
      const record = refreshLockout(requireRecord(context), nowMs);
      return { record, lockoutSeconds: getLockoutSeconds(record, nowMs) };
    }),
  },
  guards: {
    isLockOff: ({ context }) => context.record === null,
    isLockedOut: ({ context }) => context.record !== null && context.record.lockoutUntilMs !== null,
    hasLockoutEnded: ({ context }) => context.lockoutSeconds === 0,
    isBiometricsEnabled: ({ context }) => context.record?.isBiometricsEnabled === true,
    hasTimedOut: ({ context }) => hasBackgroundTimedOut(getNowMs(context) - context.backgroundedAtMs),
  },
});

/** Whether the app is on screen. A return from the background can pass through inactive, which is ignored. */
const visibilityRegion = lockSetup.createStateConfig({
  initial: 'active',
  states: {
    active: { on: { 'app.inactive': 'inactive', 'app.background': 'background' } },
    inactive: { on: { 'app.active': 'active', 'app.background': 'background' } },
    background: {
      entry: assign({ backgroundedAtMs: ({ context }) => getNowMs(context) }),
      on: {
        'app.active': [
          { guard: 'hasTimedOut', target: 'active', actions: raise({ type: 'background.timeout' }) },
          { target: 'active' },
        ],
      },
    },
  },
});

/** What the user may do. Changing the lock requires authorized: the PIN entered while already unlocked. */
const accessRegion = lockSetup.createStateConfig({
  initial: 'loading',
  states: {
    loading: {
      invoke: {
        src: 'readRecord',
        input: ({ context }) => context.services,
        onDone: { target: 'locked', actions: assign({ record: ({ event }) => event.output }) },
        onError: 'unreadable',
      },
    },
    unreadable: { on: { 'record.retry': 'loading' } },
    locked: {
      entry: 'clearFailureKind',
      exit: 'clearFailureKind',
      always: { guard: 'isLockOff', target: 'unlocked' },
      on: { 'attempt.accepted': 'unlocked' },
    },
    unlocked: {
      initial: 'unauthorized',
      on: {
        'background.timeout': 'locked',
        'authorization.end': { target: '.unauthorized', actions: 'clearFailureKind' },
      },
      states: {
        unauthorized: {
          always: { guard: 'isLockOff', target: 'authorized' },
          on: { 'attempt.accepted': 'authorized' },
        },
        authorized: {},
      },
    },
  },
});

/** Runs one operation at a time. The lock screen and Settings share it, and therefore share the lockout. */
const operationRegion = lockSetup.createStateConfig({
  initial: 'idle',
  states: {
    idle: {
      always: { guard: 'isLockedOut', target: 'lockedOut' },
      on: {
        'pin.submit': 'verifyingPin',
        'biometrics.request': {
          guard: and(['isBiometricsEnabled', stateIn({ access: 'locked' })]),
          target: 'verifyingBiometrics',
        },
        'record.change': { guard: stateIn({ access: { unlocked: 'authorized' } }), target: 'saving' },
      },
    },
    lockedOut: {
      entry: 'updateCountdown',
      always: { guard: 'hasLockoutEnded', target: 'idle' },
      after: { [COUNTDOWN_INTERVAL_MS]: { target: 'lockedOut', reenter: true } },
    },
    verifyingPin: {
      tags: 'busy',
      entry: 'clearFailureKind',
      invoke: {
        src: 'verifyPin',
        input({ context, event }) {
          assertEvent(event, 'pin.submit');
          return { context, pin: event.pin };
        },
        onDone: {
          target: 'idle',
          actions: [
            assign({ failureKind: ({ event }) => (event.output.isAccepted ? null : 'wrong_pin') }),
            { type: 'applyAttempt', params: ({ event }) => event.output },
          ],
        },
        onError: { target: 'idle', actions: assign({ failureKind: 'verification_failed' }) },
      },
    },
    verifyingBiometrics: {
      // The PIN stays usable if the system prompt never reports a result.
      on: { 'pin.submit': 'verifyingPin' },
      invoke: {
        src: 'verifyBiometrics',
        input: ({ context }) => context,
        onDone: { target: 'idle', actions: { type: 'applyAttempt', params: ({ event }) => event.output } },
        onError: 'idle',
      },
    },
    saving: {
      tags: 'busy',
      entry: 'clearFailureKind',
      invoke: {
        src: 'saveChange',
        input({ context, event }) {
          assertEvent(event, 'record.change');
          return { context, change: event.change };
        },
        onDone: { target: 'idle', actions: assign({ record: ({ event }) => event.output }) },
        onError: { target: 'idle', actions: assign({ failureKind: 'save_failed' }) },
      },
    },
  },
});

export const lockMachine = lockSetup.createMachine({
  id: 'lock',
  type: 'parallel',
  context: ({ input }) => ({
    services: input,
    record: null,
    failureKind: null,
    lockoutSeconds: 0,
    backgroundedAtMs: 0,
  }),
  invoke: { src: 'observeLifecycle', input: ({ context }) => context.services },
  states: { visibility: visibilityRegion, access: accessRegion, operation: operationRegion },
});
