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
    const { row, stored } = pickItem(await getRowPairs()) ?? {};
    if (!row) return;
    const changes = pickItem([
      { memo: 'edited' },
      { date: pickDate() },
      { isVoid: row.status !== 'void' },
      await createInput(),
    ]);
    const input = { ...(await getTransaction(context.database, stored.id)), ...changes, id: stored.id };
    await saveTransaction(context, input);

    const [side, peerSide] = buildSides(input);
    applyEdit(row, side);
    if (input.kind === 'transfer' || input.categoryId !== null || input.splits.length > 0) row.isAdjustment = false;
    if (row.peer && peerSide) applyEdit(row.peer, peerSide);
    else if (row.peer) removeRows(model, [row.peer]);
    else if (peerSide) {
      linkSides(row, peerSide);
      model.rows.push(peerSide);
    }
  },

  async setStatus({ context, getRowPairs, pickItem }) {
    const { row, stored } = pickItem(await getRowPairs()) ?? {};
    if (!row) return;
    const status = pickItem(['uncleared', 'cleared']);
    await setTransactionStatus(context, { transactionId: stored.id, status });
    if (row.status !== 'void') row.status = status;
  },

  async deleteTransaction({ context, model, getRowPairs, pickItem }) {
    const { row, stored } = pickItem(await getRowPairs()) ?? {};
    if (!row) return;
    await deleteTransaction(context, stored.id);
    removeRows(model, [row, row.peer]);
  },

  async undoDeletion({ context, getRowPairs, pickItem }) {
    const { stored } = pickItem(await getRowPairs()) ?? {};
    if (stored) await restoreTransactions(context, await deleteTransaction(context, stored.id));
  },
};
