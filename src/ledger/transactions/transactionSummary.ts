import { sql, type Selectable } from 'kysely';
import type { TransactionTable } from '../../database/tables';

const STORED_COLUMNS = [
  'sequence',
  'id',
  'accountId',
  'kind',
  'direction',
  'payeeName',
  'categoryId',
  'amountMinor',
  'signedAmountMinor',
  'date',
  'checkNumber',
  'memo',
  'status',
  'isAdjustment',
] as const;

/** What a list shows of a transaction. */
export interface TransactionSummary extends Pick<Selectable<TransactionTable>, (typeof STORED_COLUMNS)[number]> {
  /** 0 if the row is not split. */
  splitCount: number;
}

/** Selects a TransactionSummary from transactions. Only a row without a category can have split parts. */
export const TRANSACTION_SUMMARY_COLUMNS = [
  ...STORED_COLUMNS,
  sql<number>`
    CASE WHEN categoryId IS NULL THEN (SELECT count(*) FROM splits WHERE transactionId = transactions.id) ELSE 0 END
  `.as('splitCount'),
] as const;
