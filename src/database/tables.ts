import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { AccountInput } from '../domain/account';
import type { Category, CategoryKind } from '../domain/category';
import type { IsoDate } from '../domain/dates';
import type { Schedule } from '../domain/schedule';
import type { ThemeId } from '../domain/settings';
import type { Direction, SplitPart, TransactionKind, TransactionStatus } from '../domain/transaction';

export type SqlBoolean = 0 | 1;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

interface AccountTable extends AccountInput {
  isArchived: Generated<SqlBoolean>;
  sortOrder: number;
  /** The CSV column mapping that the user last confirmed for this account. */
  csvMappingJson: string | null;
  createdAt: string;
}

interface CategoryTable extends Category {
  isBuiltIn: SqlBoolean;
}

interface PayeeTable {
  id: string;
  name: string;
  /** foldCase(name). */
  nameKey: string;
  /** foldForSearch(name). */
  searchText: string;
  lastAmountMinor: number;
  lastCategoryId: string | null;
  lastKind: CategoryKind;
  /** Higher is more recently used. */
  recencyRank: number;
}

export interface TransactionTable {
  /** Order of entry, and so the order within a day. Never reused. */
  sequence: Generated<number>;
  id: string;
  accountId: string;
  kind: TransactionKind;
  direction: Direction;
  payeeName: string;
  categoryId: string | null;
  amountMinor: number;
  date: IsoDate;
  checkNumber: string | null;
  memo: string | null;
  status: TransactionStatus;
  /** 1 for a row that was added to balance a reconciliation, until the user classifies it. Charts exclude it. */
  isAdjustment: SqlBoolean;
  transferPeerId: string | null;
  recurringId: string | null;
  reconciliationId: string | null;
  /** Identifies the statement line that this row was imported from or matched with. */
  importKey: string | null;
  createdAt: string;
  /** Derived by insertTransactionRecords. */
  payeeSearchText: string;
  detailSearchText: string;
  /** The effect on the balance: negative for an outflow, 0 for a void row. */
  signedAmountMinor: GeneratedAlways<number>;
}

interface SplitTable extends SplitPart {
  transactionId: string;
  partIndex: number;
}

/** Maintained by triggers on transactions. */
interface MonthlyTotalTable {
  accountId: string;
  /** `YYYY-MM`. */
  month: string;
  totalMinor: number;
  /** Cleared and reconciled rows. */
  clearedMinor: number;
  reconciledMinor: number;
  unclearedCount: number;
}

/** What charts count: each split part, and each row without parts. Transfers, void rows and adjustments have none. */
interface ReportPartView {
  transactionId: string;
  sequence: number;
  accountId: string;
  kind: CategoryKind;
  date: IsoDate;
  /** A category's id, or the empty string if uncategorized. */
  categoryKey: string;
  signedAmountMinor: number;
}

/** The sums of reportParts. Maintained by triggers on transactions and splits. */
interface CategoryTotalTable extends Pick<ReportPartView, 'kind' | 'categoryKey'> {
  /** An account's id, or the empty string for all accounts. */
  accountKey: string;
  /** `YYYY-MM`. */
  month: string;
  totalMinor: number;
  /** At least 1. */
  partCount: number;
}

/** What a search can match in one account on one day. Triggers mark a day as stale; refreshSearchIndex computes it. */
interface SearchIndexTable {
  accountId: string;
  date: IsoDate;
  isStale: Generated<SqlBoolean>;
  /** The folded payees and details, one per line. Null if the day is stale, empty or too large to index. */
  texts: string | null;
  /** The amounts of the transactions and split parts in minor units, each between two spaces. */
  amounts: string | null;
}

interface RecurringRuleTable extends Schedule {
  id: string;
  accountId: string;
  kind: TransactionKind;
  direction: Direction;
  peerAccountId: string | null;
  payeeName: string;
  categoryId: string | null;
  amountMinor: number;
  memo: string | null;
  /** The scheduled date of the first occurrence that has not been posted or skipped, before any weekend shift. */
  nextDate: IsoDate;
  isActive: SqlBoolean;
}

interface RuleSplitTable extends SplitPart {
  ruleId: string;
  partIndex: number;
}

interface StatementColumns {
  accountId: string;
  statementDate: IsoDate;
  statementBalanceMinor: number;
}

interface ReconciliationDraftTable extends StatementColumns {
  /** Maps the id of each checked row dated after statementDate to its status before the check. */
  laterChecksJson: Generated<string>;
}

interface ReconciliationTable extends StatementColumns {
  /** Order of completion. */
  sequence: Generated<number>;
  id: string;
  completedAt: string;
}

/** At most one row. It describes this database's contents, so a restore deletes it. */
interface LatestImportTable {
  id: Generated<1>;
  fileName: string;
  importedAt: string;
  undoJson: string;
}

/** Exactly one row. */
interface SettingsTable {
  id: Generated<1>;
  currencyCode: string;
  currencyExponent: number;
  themeId: ThemeId | null;
  isFillAmountEnabled: Generated<SqlBoolean>;
  isReminderEnabled: Generated<SqlBoolean>;
  reminderTime: Generated<string>;
  lastAccountId: string | null;
  reviewPromptedVersion: string | null;
  /** formSaveCount counts the transactions saved from the form under app version formSaveVersion. */
  formSaveVersion: string | null;
  formSaveCount: Generated<number>;
}

/** Exactly one row. */
interface BackupStateTable {
  id: Generated<1>;
  /** Incremented by each ledger command that changes a row. */
  revision: Generated<number>;
  backedUpRevision: Generated<number>;
  /** Timestamp of the oldest change that no backup holds. */
  firstPendingChangeAt: string | null;
  lastBackupAt: string | null;
  lastDriveBackupAt: string | null;
  automaticBackupMode: Generated<'not_offered' | 'off' | 'on'>;
  automaticBackupFailureKind: string | null;
  noticeDismissedAt: string | null;
}

export interface Tables {
  accounts: AccountTable;
  categories: CategoryTable;
  payees: PayeeTable;
  transactions: TransactionTable;
  splits: SplitTable;
  monthlyTotals: MonthlyTotalTable;
  categoryTotals: CategoryTotalTable;
  reportParts: ReportPartView;
  searchIndex: SearchIndexTable;
  recurringRules: RecurringRuleTable;
  ruleSplits: RuleSplitTable;
  reconciliations: ReconciliationTable;
  reconciliationDrafts: ReconciliationDraftTable;
  latestImport: LatestImportTable;
  settings: SettingsTable;
  backupState: BackupStateTable;
}

/** The open database, or a transaction on it. */
export type Database = Kysely<Tables>;
