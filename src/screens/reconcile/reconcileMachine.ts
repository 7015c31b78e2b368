import { assign, fromPromise, not, setup } from 'xstate';
import type { Statement } from '../../domain/reconciliation/worksheet';
import type { FinishInput } from '../../ledger/reconciliations/reconciliationCommands';
import type { ReconciliationSummary } from '../../ledger/reconciliations/reconciliationQueries';

interface ReconcileContext {
  /** Null until step 1 is first submitted. */
  statement: Statement | null;
  adjustmentMinor: number;
  /** Null until the state is finished. */
  summary: ReconciliationSummary | null;
}

export type ReconcileEvent =
  | { type: 'submitStatement'; statement: Statement }
  | { type: 'editStatement' }
  | { type: 'finish'; differenceMinor: number }
  | { type: 'requestAdjustment'; differenceMinor: number };

function rejectUnprovidedActor(): Promise<never> {
  return Promise.reject(new Error('actor must be supplied with reconcileMachine.provide'));
}

function getStatement({ statement }: ReconcileContext): Statement {
  if (statement === null) throw new Error('statement must be set by submitStatement, received null');
  return statement;
}

/** The two steps of a reconciliation. Checks are not part of its context: they are stored in the database. */
export const reconcileMachine = setup({
  types: { context: {} as ReconcileContext, events: {} as ReconcileEvent },
  actors: {
    saveDraft: fromPromise<unknown, Statement>(rejectUnprovidedActor),
    confirmAdjustment: fromPromise<boolean, number>(rejectUnprovidedActor),
    finishReconciliation: fromPromise<ReconciliationSummary, FinishInput>(rejectUnprovidedActor),
  },
  guards: {
    isBalanced: ({ event }) => 'differenceMinor' in event && event.differenceMinor === 0,
  },
}).createMachine({
  id: 'reconcile',
  context: { statement: null, adjustmentMinor: 0, summary: null },
  initial: 'statement',
  states: {
    statement: {
      initial: 'editing',
      states: {
        editing: {
          on: { submitStatement: { target: 'saving', actions: assign({ statement: ({ event }) => event.statement }) } },
        },
        saving: {
          invoke: {
            src: 'saveDraft',
            input: ({ context }) => getStatement(context),
            onDone: '#reconcile.worksheet',
            onError: 'editing',
          },
        },
      },
    },
    worksheet: {
      initial: 'checking',
      states: {
        checking: {
          on: {
            editStatement: '#reconcile.statement',
            finish: { guard: 'isBalanced', target: 'finishing', actions: assign({ adjustmentMinor: 0 }) },
            requestAdjustment: {
              guard: not('isBalanced'),
              target: 'confirmingAdjustment',
              actions: assign({ adjustmentMinor: ({ event }) => event.differenceMinor }),
            },
          },
        },
        confirmingAdjustment: {
          invoke: {
            src: 'confirmAdjustment',
            input: ({ context }) => context.adjustmentMinor,
            onDone: [{ guard: ({ event }) => event.output, target: 'finishing' }, { target: 'checking' }],
          },
        },
        finishing: {
          invoke: {
            src: 'finishReconciliation',
            input: ({ context }) => ({ statement: getStatement(context), adjustmentMinor: context.adjustmentMinor }),
            onDone: { target: '#reconcile.finished', actions: assign({ summary: ({ event }) => event.output }) },
            onError: 'checking',
          },
        },
      },
    },
    finished: { type: 'final' },
  },
});
