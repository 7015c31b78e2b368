import type { AccountInput } from '../src/domain/account';
import type { TransactionInput } from '../src/domain/transaction';
import { saveAccount } from '../src/ledger/accounts/accountCommands';
import { getAccounts } from '../src/ledger/accounts/accountQueries';
import type { LedgerContext } from '../src/ledger/LedgerContext';
import { getRegisterPage } from '../src/ledger/register/getRegisterPage';
import { saveTransaction } from '../src/ledger/transactions/transactionCommands';

type TransactionFields = Partial<TransactionInput> & { accountId: string; status?: 'cleared' | 'reconciled' };
type TransferFields = Omit<TransactionFields, 'accountId'> & { fromAccountId: string; toAccountId: string };

export async function insertAccount(context: LedgerContext, fields: Partial<AccountInput> = {}) {
  const input: AccountInput = {
    id: context.generateId(),
    name: 'Checking',
    type: 'checking',
    openingBalanceMinor: 0,
    openingDate: '2020-01-01',
    ...fields,
  };
  await saveAccount(context, input);
  return input;
}

/** Saves an expense dated today and returns its input. status applies to the row in accountId alone. */
export async function insertExpense(context: LedgerContext, { status, ...fields }: TransactionFields) {
  const input: TransactionInput = {
    id: context.generateId(),
    kind: 'expense',
    direction: 'outflow',
    peerAccountId: null,
    payeeName: 'Corner Market',
    categoryId: null,
    splits: [],
    amountMinor: 10_00,
    date: context.clock.getToday(),
    checkNumber: null,
    memo: null,
    isVoid: false,
    ...fields,
  };
  await saveTransaction(context, input);
  if (status) await context.database.updateTable('transactions').set({ status }).where('id', '=', input.id).execute();
  return input;
}

export function insertIncome(context: LedgerContext, fields: TransactionFields) {
  return insertExpense(context, { kind: 'income', direction: 'inflow', payeeName: 'Payroll', ...fields });
}

/** Returns the input of the outflow side. */
export function insertTransfer(context: LedgerContext, { fromAccountId, toAccountId, ...fields }: TransferFields) {
  const accounts = { accountId: fromAccountId, peerAccountId: toAccountId };
  return insertExpense(context, { kind: 'transfer', payeeName: '', ...accounts, ...fields });
}

export async function getCategoryId(context: LedgerContext, name: string) {
  const query = context.database.selectFrom('categories').select('id').where('name', '=', name);
  return (await query.executeTakeFirstOrThrow()).id;
}

export async function getAccount(context: LedgerContext, accountId: string) {
  const accounts = await getAccounts(context.database, context.clock.getToday());
  const account = accounts.find(({ id }) => id === accountId);
  if (!account) throw new Error(`accountId ${accountId} does not exist`);
  return account;
}

export async function getBalanceMinor(context: LedgerContext, accountId: string) {
  return (await getAccount(context, accountId)).balanceMinor;
}

/** Returns every row of the register, newest first. */
export async function getRegisterRows(context: LedgerContext, accountId: string) {
  return (await getRegisterPage(context.database, { accountId, pageSize: 1_000_000 })).rows;
}
