import { sql } from 'kysely';
import type { Database, SqlBoolean } from '../../database/tables';
import type { Account } from '../../domain/account';
import type { IsoDate } from '../../domain/dates';

/** Returns every account, archived ones included, with its balances, in the user's order. */
export async function getAccounts(database: Database, today: IsoDate): Promise<Account[]> {
  const rows = await database
    .selectFrom('accounts')
    .leftJoin('monthlyTotals', 'monthlyTotals.accountId', 'accounts.id')
    .select([
      'id',
      'name',
      'type',
      'openingBalanceMinor',
      'openingDate',
      'isArchived',
      sql<number>`openingBalanceMinor + coalesce(sum(totalMinor), 0)`.as('balanceMinor'),
      sql<number>`openingBalanceMinor + coalesce(sum(clearedMinor), 0)`.as('clearedBalanceMinor'),
      sql<number>`coalesce(sum(unclearedCount), 0)`.as('unclearedCount'),
      sql<number>`(
        SELECT coalesce(sum(signedAmountMinor), 0) FROM transactions WHERE accountId = accounts.id AND date > ${today}
      )`.as('futureTotalMinor'),
    ])
    .groupBy('id')
    .orderBy('sortOrder')
    .execute();
  return rows.map(({ isArchived, futureTotalMinor, ...row }) => ({
    ...row,
    isArchived: isArchived === 1,
    todayBalanceMinor: row.balanceMinor - futureTotalMinor,
  }));
}

export async function getAccountNamesById(database: Database): Promise<Map<string, string>> {
  const rows = await database.selectFrom('accounts').select(['id', 'name']).execute();
  return new Map(rows.map((row) => [row.id, row.name]));
}

/** Returns the unarchived account that last received a new transaction, else the first one, else null. */
export async function getDefaultAccountId(database: Database): Promise<string | null> {
  const row = await database
    .selectFrom('accounts')
    .select('id')
    .where('isArchived', '=', 0)
    .orderBy(sql`id IS (SELECT lastAccountId FROM settings)`, 'desc')
    .orderBy('sortOrder')
    .executeTakeFirst();
  return row?.id ?? null;
}

/** The records that depend on an account. Rules include transfers into it. */
export interface AccountUsage {
  transactionCount: number;
  isReconciled: boolean;
  ruleCount: number;
  activeRuleCount: number;
}

export async function getAccountUsage(database: Database, accountId: string): Promise<AccountUsage> {
  const transactions = sql`transactions WHERE accountId = ${accountId}`;
  const rules = sql`recurringRules WHERE ${accountId} IN (accountId, peerAccountId)`;
  const usage = await database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM ${transactions})`.as('transactionCount'),
      sql<SqlBoolean>`
        EXISTS (SELECT 1 FROM ${transactions} AND status = 'reconciled')
        OR EXISTS (SELECT 1 FROM reconciliations WHERE accountId = ${accountId})
      `.as('isReconciled'),
      sql<number>`(SELECT count(*) FROM ${rules})`.as('ruleCount'),
      sql<number>`(SELECT count(*) FROM ${rules} AND isActive)`.as('activeRuleCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...usage, isReconciled: usage.isReconciled === 1 };
}
