import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { IsoDate } from '../../domain/dates';
import type { Backup } from '../format/backupSchema';

export interface LedgerSummary {
  accountCount: number;
  transactionCount: number;
  ruleCount: number;
  /** Null if there are no transactions. */
  latestDate: IsoDate | null;
}

/** The figures by which the user compares a backup with the ledger that it would replace. */
export interface BackupComparison {
  backupCreatedAt: string;
  backup: LedgerSummary;
  ledger: LedgerSummary;
}

function summarizeBackup({ accounts, transactions, recurringRules }: Backup): LedgerSummary {
  return {
    accountCount: accounts.length,
    transactionCount: transactions.length,
    ruleCount: recurringRules.length,
    latestDate: transactions.reduce<IsoDate | null>(
      (latestDate, { date }) => (latestDate === null || date > latestDate ? date : latestDate),
      null,
    ),
  };
}

function getLedgerSummary(database: Database): Promise<LedgerSummary> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM accounts)`.as('accountCount'),
      sql<number>`(SELECT count(*) FROM transactions)`.as('transactionCount'),
      sql<number>`(SELECT count(*) FROM recurringRules)`.as('ruleCount'),
      sql<IsoDate | null>`(SELECT max(date) FROM transactions)`.as('latestDate'),
    ])
    .executeTakeFirstOrThrow();
}

export async function compareWithLedger(database: Database, backup: Backup): Promise<BackupComparison> {
  return {
    backupCreatedAt: backup.createdAt,
    backup: summarizeBackup(backup),
    ledger: await getLedgerSummary(database),
  };
}
