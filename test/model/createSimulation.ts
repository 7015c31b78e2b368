import { MemoryFileStorage } from '../../dev/MemoryFileStorage';
import { createRandomGenerator } from '../../dev/sample-data/createRandomGenerator';
import { addDays } from '../../src/domain/dates';
import { getCategories } from '../../src/ledger/categories/getCategories';
import { createTestContext } from '../createTestContext';
import { getRegisterRows } from '../ledgerFixtures';
import { createModel, getModelRegister } from './ledgerModel';

/** Returns a real ledger, its model, and the seeded choices that the commands make. */
export async function createSimulation(seed) {
  const getInteger = createRandomGenerator(seed);
  let idCount = 0;
  const generateId = () => String(++idCount).padStart(8, '0');
  const context = {
    ...(await createTestContext()),
    generateId,
    appVersion: '1.0.0',
    fileStorage: new MemoryFileStorage(),
  };
  const model = createModel();

  const pickItem = (items) => items[getInteger(0, Math.max(items.length - 1, 0))];
  const pickDate = () => addDays(context.clock.getToday(), getInteger(-70, 10));

  /** Returns each model row of accountId with the stored row at the same index of the register. */
  async function getRowPairs(accountId = pickItem(model.accounts).id) {
    const storedRows = (await getRegisterRows(context, accountId)).reverse();
    return getModelRegister(model, accountId).map((modelRow, index) => ({ modelRow, storedRow: storedRows[index] }));
  }

  async function createInput() {
    const accountId = pickItem(model.accounts).id;
    const peerAccount = pickItem(model.accounts.filter(({ id }) => id !== accountId));
    const kind = pickItem(peerAccount ? ['expense', 'income', 'transfer'] : ['expense', 'income']);
    const categories = (await getCategories(context.database)).filter((category) => category.kind === kind);
    const createPart = (amountMinor) => ({ amountMinor, categoryId: pickItem(categories)?.id ?? null, memo: null });
    const amountMinor = getInteger(2, 500_00);
    const isSplit = kind !== 'transfer' && getInteger(1, 4) === 1;
    const id = generateId();
    return {
      ...createPart(amountMinor),
      id,
      accountId,
      kind,
      direction: kind === 'income' ? 'inflow' : pickItem(['inflow', 'outflow', 'outflow']),
      peerAccountId: kind === 'transfer' ? peerAccount.id : null,
      payeeName: pickItem(['Cafe', 'Market', 'Garage']),
      splits: isSplit
        ? pickItem([
            [1, amountMinor - 1],
            [amountMinor + 5, -5],
          ]).map(createPart)
        : [],
      date: pickDate(),
      checkNumber: id,
      isVoid: getInteger(1, 10) === 1,
    };
  }

  return { context, model, backups: [], getInteger, pickItem, pickDate, getRowPairs, createInput };
}
