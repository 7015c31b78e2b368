import type { AccountInput } from '../../domain/account';
import type { Category } from '../../domain/category';
import type { DateRange } from '../../domain/dates';
import type { Candidate } from '../matching/registerCandidates';
import type { ClosingBalance, SkippedLine, StatementRow } from '../statement';

/**
 * matched: an uncleared register row is this transaction. suggested: one may be. new: none is.
 * present: the register has it, and nothing about it needs to change.
 */
export type RowGroup = 'matched' | 'suggested' | 'new' | 'present';

export interface PreviewRow {
  source: StatementRow;
  accountId: string;
  group: RowGroup;
  candidate: Candidate | null;
  /** The payee and category that the row gets if it is added. */
  payeeName: string;
  categoryId: string | null;
  /** One per part of source.splits. */
  splitCategoryIds: (string | null)[];
}

export interface PreviewAccount {
  account: AccountInput;
  /** The commit creates the account. */
  isNew: boolean;
  /** In date order. */
  rows: PreviewRow[];
  /** clearedBalanceMinor is the register's, through statementDate and before the import. */
  closingBalance: (ClosingBalance & { clearedBalanceMinor: number }) | null;
}

/** What an import would do. Building it writes nothing. */
export interface ImportPreview {
  id: string;
  dateRange: DateRange;
  accounts: PreviewAccount[];
  /** The ledger's categories and those that the file would add. */
  categoriesById: ReadonlyMap<string | null, Category>;
  skippedLines: SkippedLine[];
}

export interface RowDecision {
  /** match pairs the row with its candidate; add makes it a new register row. */
  action: 'match' | 'add' | 'skip';
  categoryId: string | null;
}

/** The decisions that the user has changed. */
export type RowDecisions = ReadonlyMap<PreviewRow, RowDecision>;

const DEFAULT_ACTIONS: Record<RowGroup, RowDecision['action']> = {
  matched: 'match',
  suggested: 'add',
  new: 'add',
  present: 'match',
};

export function getDecision(row: PreviewRow, decisions: RowDecisions): RowDecision {
  return decisions.get(row) ?? { action: DEFAULT_ACTIONS[row.group], categoryId: row.categoryId };
}

export function changeDecisions(
  decisions: RowDecisions,
  rows: readonly PreviewRow[],
  changes: Partial<RowDecision>,
): RowDecisions {
  const changedDecisions = new Map(decisions);
  for (const row of rows) changedDecisions.set(row, { ...getDecision(row, decisions), ...changes });
  return changedDecisions;
}

/** Returns whether pairing row with its candidate marks the candidate cleared. */
export function isClearedByMatch({ group, candidate, source }: PreviewRow): boolean {
  return group !== 'present' && candidate?.status === 'uncleared' && source.status !== 'uncleared';
}

/** Returns whether pairing row with its candidate gives the candidate another amount. */
export function isAmountReplacedByMatch({ group, candidate, source }: PreviewRow): boolean {
  return group === 'suggested' && candidate?.signedAmountMinor !== source.amountMinor;
}
