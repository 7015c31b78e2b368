import type { Database } from '../../src/database/tables';
import type { Category } from '../../src/domain/category';
import { addDays, addMonths, getMonthRange } from '../../src/domain/dates';
import type { TransactionInput } from '../../src/domain/transaction';
import { saveAccount } from '../../src/ledger/accounts/accountCommands';
import { getAccounts } from '../../src/ledger/accounts/accountQueries';
import { getCategories } from '../../src/ledger/categories/getCategories';
import type { LedgerContext } from '../../src/ledger/LedgerContext';
import { recordPayeeUse } from '../../src/ledger/payees/recordPayeeUse';
import { runCommand } from '../../src/ledger/runCommand';
import { buildTransactionRecords, getRecordEnvironment } from '../../src/ledger/transactions/buildTransactionRecords';
import { insertTransactionRecords } from '../../src/ledger/transactions/transactionRecords';
import type { DataSet, SampleTransaction } from './DataSet';

const DAYS_UNTIL_CLEARED = 2;
const BATCH_SIZE = 5000;

function getByName<Item extends { name: string }>(items: readonly Item[], name: string): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (item === undefined) throw new Error(`no account or category has name ${name}`);
  return item;
}

function toInput(
  id: string,
  sample: SampleTransaction,
  accounts: { id: string; name: string }[],
  categories: Category[],
): TransactionInput {
  const category = sample.category === undefined ? undefined : getByName(categories, sample.category);
  return {
    id,
    accountId: getByName(accounts, sample.account).id,
    kind: sample.toAccount === undefined ? (category?.kind ?? 'expense') : 'transfer',
    direction: sample.amountMinor > 0 ? 'inflow' : 'outflow',
    peerAccountId: sample.toAccount === undefined ? null : getByName(accounts, sample.toAccount).id,
    payeeName: sample.payee ?? '',
    categoryId: category?.id ?? null,
    splits: Object.entries(sample.amountsByCategory ?? {}).map(([name, amountMinor]) => ({
      categoryId: getByName(categories, name).id,
      amountMinor,
      memo: null,
    })),
    amountMinor: Math.abs(sample.amountMinor),
    date: sample.date,
    checkNumber: sample.checkNumber ?? null,
    memo: sample.memo ?? null,
    isVoid: sample.isVoid ?? false,
  };
}

async function insertPayees(context: LedgerContext, database: Database, inputs: TransactionInput[]): Promise<void> {
  const lastInputsByPayee = new Map(inputs.map((input) => [input.payeeName, input]));
  for (const input of inputs) {
    if (input.kind === 'transfer' || lastInputsByPayee.get(input.payeeName) !== input) continue;
    await recordPayeeUse(database, {
      id: context.generateId(),
      name: input.payeeName,
      lastAmountMinor: input.amountMinor,
      lastCategoryId: input.categoryId,
      lastKind: input.kind,
    });
  }
}

/** Reconciles every account through the end of last month, and clears all but the latest rows. */
async function settleOldRows(context: LedgerContext, database: Database): Promise<void> {
  const today = context.clock.getToday();
  const statementDate = getMonthRange(addMonths(today, -1)).to;
  const unclearedRows = database.updateTable('transactions').where('status', '=', 'uncleared');
  for (const { id: accountId, todayBalanceMinor } of await getAccounts(database, statementDate)) {
    const id = context.generateId();
    const completedAt = `${addDays(statementDate, 1)}T12:00:00.000Z`;
    await database
      .insertInto('reconciliations')
      .values({ id, accountId, statementDate, statementBalanceMinor: todayBalanceMinor, completedAt })
      .execute();
    await unclearedRows
      .set({ status: 'reconciled', reconciliationId: id })
      .where('accountId', '=', accountId)
      .where('date', '<=', statementDate)
      .execute();
  }
  await unclearedRows.set({ status: 'cleared' }).where('date', '<=', addDays(today, -DAYS_UNTIL_CLEARED)).execute();
}

export async function insertDataSet(context: LedgerContext, dataSet: DataSet): Promise<void> {
  const accounts = dataSet.accounts.map((account) => ({
    ...account,
    id: context.generateId(),
    openingDate: dataSet.openingDate,
  }));
  for (const account of accounts) await saveAccount(context, account);
  const categories = await getCategories(context.database);
  const inputs = dataSet.transactions.map((sample) => toInput(context.generateId(), sample, accounts, categories));
  await runCommand(context, async (database) => {
    const environment = await getRecordEnvironment(context, database);
    for (let offset = 0; offset < inputs.length; offset += BATCH_SIZE) {
      const batch = inputs.slice(offset, offset + BATCH_SIZE);
      await insertTransactionRecords(
        database,
        batch.flatMap((input) => buildTransactionRecords(input, environment)),
      );
    }
    await insertPayees(context, database, inputs);
    await settleOldRows(context, database);
  });
}
