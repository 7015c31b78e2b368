import { createActor, fromPromise, waitFor } from 'xstate';
import { reconcileMachine } from './reconcileMachine';

const STATEMENT = { accountId: 'checking', statementDate: '2026-03-15', statementBalanceMinor: 90_00 };
const CHECKING_STATE = { worksheet: 'checking' } as const;

function startMachine() {
  const saveDraft = jest.fn().mockResolvedValue(undefined);
  const confirmAdjustment = jest.fn().mockResolvedValue(true);
  const finishReconciliation = jest.fn().mockResolvedValue({ id: 'reconciliation' });
  const machine = reconcileMachine.provide({
    actors: {
      saveDraft: fromPromise(({ input }) => saveDraft(input)),
      confirmAdjustment: fromPromise(({ input }) => confirmAdjustment(input)),
      finishReconciliation: fromPromise(({ input }) => finishReconciliation(input)),
    },
  });
  const actor = createActor(machine).start();

  /** Returns the state value once every actor that event invokes has settled. */
  async function sendEvent(event: Parameters<typeof actor.send>[0]) {
    actor.send(event);
    return (await waitFor(actor, (snapshot) => Object.keys(snapshot.children).length === 0)).value;
  }

  const submitStatement = () => sendEvent({ type: 'submitStatement', statement: STATEMENT });
  return { sendEvent, submitStatement, saveDraft, confirmAdjustment, finishReconciliation };
}

test('submitStatement stays in the statement state if saveDraft fails', async () => {
  const { submitStatement, saveDraft } = startMachine();
  saveDraft.mockRejectedValue(new Error('database or disk is full'));

  expect(await submitStatement()).toEqual({ statement: 'editing' });
});

test('editStatement returns to the statement state', async () => {
  const { sendEvent, submitStatement } = startMachine();
  await submitStatement();

  expect(await sendEvent({ type: 'editStatement' })).toEqual({ statement: 'editing' });
});

test('finish is ignored unless differenceMinor is 0', async () => {
  const { sendEvent, submitStatement } = startMachine();
  await submitStatement();

  expect(await sendEvent({ type: 'finish', differenceMinor: 1 })).toEqual(CHECKING_STATE);
  expect(await sendEvent({ type: 'finish', differenceMinor: 0 })).toBe('finished');
});

test('a repeated finish event invokes finishReconciliation once', async () => {
  const { sendEvent, submitStatement, finishReconciliation } = startMachine();
  await submitStatement();
  const event = { type: 'finish', differenceMinor: 0 } as const;

  await Promise.all([sendEvent(event), sendEvent(event)]);

  expect(finishReconciliation).toHaveBeenCalledTimes(1);
});

test('finish returns to the worksheet if finishReconciliation fails', async () => {
  const { sendEvent, submitStatement, finishReconciliation } = startMachine();
  finishReconciliation.mockRejectedValue(new Error('database or disk is full'));
  await submitStatement();

  expect(await sendEvent({ type: 'finish', differenceMinor: 0 })).toEqual(CHECKING_STATE);
});

test('a confirmed requestAdjustment finishes with differenceMinor as adjustmentMinor', async () => {
  const { sendEvent, submitStatement, finishReconciliation } = startMachine();
  await submitStatement();

  await sendEvent({ type: 'requestAdjustment', differenceMinor: -1_50 });

  expect(finishReconciliation).toHaveBeenCalledWith({ statement: STATEMENT, adjustmentMinor: -1_50 });
});

test('a declined requestAdjustment does not affect a subsequent finish', async () => {
  const { sendEvent, submitStatement, confirmAdjustment, finishReconciliation } = startMachine();
  confirmAdjustment.mockResolvedValue(false);
  await submitStatement();
  await sendEvent({ type: 'requestAdjustment', differenceMinor: -1_50 });

  await sendEvent({ type: 'finish', differenceMinor: 0 });

  expect(finishReconciliation.mock.calls).toEqual([[{ statement: STATEMENT, adjustmentMinor: 0 }]]);
});
