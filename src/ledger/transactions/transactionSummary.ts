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

/** Only a row without a category can have split parts. */
const SPLIT_COUNT_COLUMN = sql<number>`
  CASE WHEN categoryId IS NULL THEN (SELECT count(*) FROM splits WHERE transactionId = transactions.id) ELSE 0 END
`.as('splitCount');

/** Selects a TransactionSummary from transactions. */
export const TRANSACTION_SUMMARY_COLUMNS = [...STORED_COLUMNS, SPLIT_COUNT_COLUMN] as const;
