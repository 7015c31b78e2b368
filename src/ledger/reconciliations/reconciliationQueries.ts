import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { sumAmounts } from '../../domain/money';
import type { Statement } from '../../domain/reconciliation/worksheet';
import type { Direction } from '../../domain/transaction';
import { TRANSACTION_SUMMARY_COLUMNS, type TransactionSummary } from '../transactions/transactionSummary';
import { STATEMENT_COLUMNS } from './reconciliationDrafts';
import { getReconciledBalanceMinor } from './worksheetQueries';

const RECONCILIATION_COLUMNS = [...STATEMENT_COLUMNS, 'id', 'completedAt'] as const;

export interface Reconciliation extends Statement {
  id: string;
  completedAt: string;
}

/** Returns the reconciliations of accountId, the last completed first. */
export function getReconciliations(database: Database, accountId: string): Promise<Reconciliation[]> {
  return database
    .selectFrom('reconciliations')
    .select(RECONCILIATION_COLUMNS)
    .where('accountId', '=', accountId)
    .orderBy('sequence', 'desc')
    .execute();
}

export interface LatestReconciliation extends Reconciliation {
  /** The net effect of edits to reconciled rows and the opening balance since completedAt. */
  discrepancyMinor: number;
}

export async function findLatestReconciliation(
  database: Database,
  accountId: string,
): Promise<LatestReconciliation | null> {
  const [latest] = await getReconciliations(database, accountId);
  if (latest === undefined) return null;
  const reconciledBalanceMinor = await getReconciledBalanceMinor(database, accountId);
  return { ...latest, discrepancyMinor: reconciledBalanceMinor - latest.statementBalanceMinor };
}

interface DirectionTotal {
  direction: Direction;
  rowCount: number;
  totalMinor: number;
}

export interface ReconciliationSummary extends Reconciliation {
  /** Outflows first. A direction without rows is omitted. */
  totals: DirectionTotal[];
  /** The signed amount of the adjustment, which totals includes, or 0. */
  adjustmentMinor: number;
  isLatest: boolean;
}

/** Throws if reconciliationId does not exist. */
export async function getReconciliationSummary(
  database: Database,
  reconciliationId: string,
): Promise<ReconciliationSummary> {
  const reconciliation = await database
    .selectFrom('reconciliations')
    .select(RECONCILIATION_COLUMNS)
    .where('id', '=', reconciliationId)
    .executeTakeFirstOrThrow();
  const groups = await database
    .selectFrom('transactions')
    .select([
      'direction',
      sql<number>`count(*)`.as('rowCount'),
      sql<number>`sum(signedAmountMinor)`.as('totalMinor'),
      sql<number>`sum(signedAmountMinor * isAdjustment)`.as('adjustmentMinor'),
    ])
    .where('reconciliationId', '=', reconciliationId)
    .groupBy('direction')
    .orderBy('direction', 'desc')
    .execute();
  const latest = await findLatestReconciliation(database, reconciliation.accountId);
  return {
    ...reconciliation,
    totals: groups.map(({ adjustmentMinor, ...total }) => total),
    adjustmentMinor: sumAmounts(groups.map((group) => group.adjustmentMinor)),
    isLatest: latest?.id === reconciliationId,
  };
}

/** Returns the first rowLimit rows of reconciliationId: outflows, then inflows, each in (date, sequence) order. */
export function getReconciledRows(
  database: Database,
  reconciliationId: string,
  rowLimit: number,
): Promise<TransactionSummary[]> {
  return database
    .selectFrom('transactions')
    .select(TRANSACTION_SUMMARY_COLUMNS)
    .where('reconciliationId', '=', reconciliationId)
    .orderBy('direction', 'desc')
    .orderBy('date')
    .orderBy('sequence')
    .limit(rowLimit)
    .execute();
}
