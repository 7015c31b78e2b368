import {
  deleteTransaction,
  restoreTransactions,
  saveTransaction,
  setTransactionStatus,
} from '../../src/ledger/transactions/transactionCommands';
import { getTransaction } from '../../src/ledger/transactions/transactionQueries';
import { addTransaction, buildSides, linkSides, removeRows } from './ledgerModel';

function applyEdit(row, side) {
  const hasSameEffect = ['accountId', 'kind', 'date', 'signedMinor'].every((field) => row[field] === side[field]);
  let { status } = row;
  if (status === 'reconciled' && !hasSameEffect) status = 'cleared';
  if (status === 'void' || side.status === 'void') status = side.status;
  Object.assign(row, side, { status });
}

export const TRANSACTION_STEPS = {
  async addTransactions({ context, model, createInput, getInteger }) {
    for (let count = getInteger(1, 4); count > 0; count--) {
      const input = await createInput();
      await saveTransaction(context, input);
      addTransaction(model, input);
    }
  },

  async editTransaction({ context, model, createInput, getRowPairs, pickItem, pickDate }) {
    const { modelRow, storedRow } = pickItem(await getRowPairs()) ?? {};
    if (!modelRow) return;
    const changes = pickItem([
      { memo: 'edited' },
      { date: pickDate() },
      { isVoid: modelRow.status !== 'void' },
      await createInput(),
    ]);
    const input = { ...(await getTransaction(context.database, storedRow.id)), ...changes, id: storedRow.id };
    await saveTransaction(context, input);

    const [side, peerSide] = buildSides(input);
    applyEdit(modelRow, side);
    if (input.kind === 'transfer' || input.categoryId !== null || input.splits.length > 0) {
      modelRow.isAdjustment = false;
    }
    if (modelRow.peer && peerSide) applyEdit(modelRow.peer, peerSide);
    else if (modelRow.peer) removeRows(model, [modelRow.peer]);
    else if (peerSide) {
      linkSides(modelRow, peerSide);
      model.rows.push(peerSide);
    }
  },

  async setStatus({ context, getRowPairs, pickItem }) {
    const { modelRow, storedRow } = pickItem(await getRowPairs()) ?? {};
    if (!modelRow) return;
    const status = pickItem(['uncleared', 'cleared']);
    await setTransactionStatus(context, { transactionId: storedRow.id, status });
    if (modelRow.status !== 'void') modelRow.status = status;
  },

  async deleteTransaction({ context, model, getRowPairs, pickItem }) {
    const { modelRow, storedRow } = pickItem(await getRowPairs()) ?? {};
    if (!modelRow) return;
    await deleteTransaction(context, storedRow.id);
    removeRows(model, [modelRow, modelRow.peer]);
  },

  async undoDeletion({ context, getRowPairs, pickItem }) {
    const { storedRow } = pickItem(await getRowPairs()) ?? {};
    if (storedRow) await restoreTransactions(context, await deleteTransaction(context, storedRow.id));
  },
};
