import {
  archiveAccount,
  deleteAccount,
  reorderAccounts,
  saveAccount,
  unarchiveAccount,
} from '../../src/ledger/accounts/accountCommands';
import { deleteCategory, saveCategory } from '../../src/ledger/categories/categoryCommands';
import { getCategories } from '../../src/ledger/categories/getCategories';
import { deletePayee, renamePayee } from '../../src/ledger/payees/payeeCommands';
import { searchPayees } from '../../src/ledger/payees/payeeQueries';
import { insertAccount } from '../ledgerFixtures';
import { getModelRegister, removeRows } from './ledgerModel';

/** The category, payee and archive steps must change no figure, so they leave the model alone. */
export const ACCOUNT_STEPS = {
  async addAccount({ context, model, getInteger }) {
    const openingBalanceMinor = getInteger(-1000_00, 1000_00);
    model.accounts.push(await insertAccount(context, { name: context.generateId(), openingBalanceMinor }));
  },

  async editAccount({ context, model, getInteger, pickItem }) {
    const changes = { name: context.generateId(), openingBalanceMinor: getInteger(-1000_00, 1000_00) };
    await saveAccount(context, Object.assign(pickItem(model.accounts), changes));
  },

  async reorderAccounts({ context, model }) {
    await reorderAccounts(
      context,
      model.accounts.reverse().map(({ id }) => id),
    );
  },

  async archiveAndUnarchiveAccounts({ context, model, pickItem }) {
    await archiveAccount(context, { accountId: pickItem(model.accounts).id, shouldPauseRules: false });
    await unarchiveAccount(context, pickItem(model.accounts).id);
  },

  async deleteAccount({ context, model, pickItem }) {
    if (model.accounts.length <= 2) return;
    const { id } = pickItem(model.accounts);
    await deleteAccount(context, id);
    removeRows(model, getModelRegister(model, id));
    model.accounts = model.accounts.filter((account) => account.id !== id);
    model.rules = model.rules.filter((rule) => rule.accountId !== id && rule.peerAccountId !== id);
  },

  async replaceCategory({ context, pickItem }) {
    const category = pickItem(await getCategories(context.database));
    const id = context.generateId();
    await saveCategory(context, { ...category, id, name: id, parentId: null });
    await deleteCategory(context, { categoryId: category.id, replacementId: pickItem([id, null]) });
  },

  async renameAndDeletePayee({ context, pickItem }) {
    const payee = pickItem(await searchPayees(context.database, 'a'));
    if (!payee) return;
    await renamePayee(context, { payeeId: payee.id, name: pickItem(['Cafe', 'Bakery']) });
    await deletePayee(context, payee.id);
  },
};
