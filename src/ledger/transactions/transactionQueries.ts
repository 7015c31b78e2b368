import { runReadTransaction } from '../../database/runReadTransaction';
import type { Database } from '../../database/tables';
import type { TransactionInput, TransactionStatus } from '../../domain/transaction';
import { getAccountNamesById } from '../accounts/accountQueries';
import type { LedgerContext } from '../LedgerContext';
import { getRecordEnvironment } from './buildTransactionRecords';
import { planTransactionSave } from './planTransactionSave';
import { getRecordsWithPeers } from './transactionRecords';

export interface StoredTransaction extends TransactionInput {
  status: TransactionStatus;
  recurringId: string | null;
  isAdjustment: boolean;
}

/** Returns a value that saveTransaction stores unchanged. Throws if transactionId does not exist. */
export function getTransaction(database: Database, transactionId: string): Promise<StoredTransaction> {
  return runReadTransaction(database, async (snapshot) => {
    const records = await getRecordsWithPeers(snapshot, [transactionId]);
    const record = records.find(({ id }) => id === transactionId);
    if (record === undefined) throw new Error(`transactionId ${transactionId} does not exist`);
    const peerAccountId = records.find(({ id }) => id !== transactionId)?.accountId ?? null;
    const accountNamesById = await getAccountNamesById(snapshot);
    const hasDefaultPayee = peerAccountId !== null && record.payeeName === accountNamesById.get(peerAccountId);
    const { sequence, transferPeerId, reconciliationId, importKey, createdAt, ...fields } = record;
    return {
      ...fields,
      peerAccountId,
      payeeName: hasDefaultPayee ? '' : record.payeeName,
      isVoid: record.status === 'void',
      isAdjustment: record.isAdjustment === 1,
    };
  });
}

/** Returns the names of the accounts in which transactionId or its transfer peer is reconciled. */
export async function getReconciledAccountNames(database: Database, transactionId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('transactions')
    .innerJoin('accounts', 'accounts.id', 'transactions.accountId')
    .select(['accounts.name', 'status'])
    .where((where) => where.or({ 'transactions.id': transactionId, transferPeerId: transactionId }))
    .execute();
  return rows.filter((row) => row.status === 'reconciled').map((row) => row.name);
}

/** Returns the names of the accounts in which saving input would take a row out of its reconciliation. */
export async function getAccountNamesUnreconciledBySave(
  context: LedgerContext,
  input: TransactionInput,
): Promise<string[]> {
  const environment = await getRecordEnvironment(context, context.database);
  const { previousRecords, nextRecords } = await planTransactionSave(context.database, input, environment);
  return previousRecords
    .filter((previous) => previous.status === 'reconciled')
    .filter((previous) => !nextRecords.some((next) => next.id === previous.id && next.status === 'reconciled'))
    .flatMap((previous) => environment.accountNamesById.get(previous.accountId) ?? []);
}
