import type { Insertable, Selectable } from 'kysely';
import { insertRows, selectValues } from '../../database/bulkStatements';
import type { Database, TransactionTable } from '../../database/tables';
import { foldForSearch } from '../../domain/text';
import type { SplitPart } from '../../domain/transaction';

type DerivedColumn = 'payeeSearchText' | 'detailSearchText' | 'signedAmountMinor';

/** One register row with its split parts and without derived columns. A transfer is two records. */
export interface TransactionRecord extends Omit<Selectable<TransactionTable>, DerivedColumn | 'sequence'> {
  /** Null until SQLite assigns the next sequence on insert. */
  sequence: number | null;
  splits: readonly SplitPart[];
}

function getDetailText({ memo, checkNumber, splits }: TransactionRecord): string {
  const details = [memo, checkNumber === null ? null : `#${checkNumber}`, ...splits.map((part) => part.memo)];
  return details.filter((text) => text !== null).join('\n');
}

function toTransactionRow(record: TransactionRecord): Insertable<TransactionTable> {
  return {
    sequence: record.sequence ?? undefined,
    id: record.id,
    accountId: record.accountId,
    kind: record.kind,
    direction: record.direction,
    payeeName: record.payeeName,
    categoryId: record.categoryId,
    amountMinor: record.amountMinor,
    date: record.date,
    checkNumber: record.checkNumber,
    memo: record.memo,
    status: record.status,
    isAdjustment: record.isAdjustment,
    transferPeerId: record.transferPeerId,
    recurringId: record.recurringId,
    reconciliationId: record.reconciliationId,
    importKey: record.importKey,
    createdAt: record.createdAt,
    payeeSearchText: foldForSearch(record.payeeName),
    detailSearchText: foldForSearch(getDetailText(record)),
  };
}

/** The only writer of new transaction rows. Records without a sequence are ordered as in records. */
export async function insertTransactionRecords(
  database: Database,
  records: readonly TransactionRecord[],
): Promise<void> {
  const splitRows = records.flatMap((record) =>
    record.splits.map((part, partIndex) => ({ ...part, transactionId: record.id, partIndex })),
  );
  await insertRows(database, 'transactions', records.map(toTransactionRow));
  await insertRows(database, 'splits', splitRows);
}

/** Returns the records that exist for transactionIds and their transfer peers, ordered by sequence. */
export async function getRecordsWithPeers(
  database: Database,
  transactionIds: readonly string[],
): Promise<TransactionRecord[]> {
  const ids = selectValues(transactionIds);
  const rows = await database
    .selectFrom('transactions')
    .selectAll()
    .where('id', 'in', ids)
    .union(database.selectFrom('transactions').selectAll().where('transferPeerId', 'in', ids))
    .orderBy('sequence')
    .execute();
  if (rows.length === 0) return [];
  const splitRows = await database
    .selectFrom('splits')
    .selectAll()
    .where('transactionId', 'in', selectValues(rows.map((row) => row.id)))
    .orderBy('partIndex')
    .execute();
  const splitRowsById = Map.groupBy(splitRows, (row) => row.transactionId);
  return rows.map(({ payeeSearchText, detailSearchText, signedAmountMinor, ...columns }) => ({
    ...columns,
    splits: (splitRowsById.get(columns.id) ?? []).map(({ transactionId, partIndex, ...part }) => part),
  }));
}

/** Foreign keys delete the split parts, and unlink any transfer peer that is not in records. */
export async function deleteTransactionRecords(database: Database, records: readonly { id: string }[]): Promise<void> {
  if (records.length === 0) return;
  const ids = selectValues(records.map((record) => record.id));
  await database.deleteFrom('transactions').where('id', 'in', ids).execute();
}
