import type { IsoDate } from './dates';

export const ACCOUNT_TYPES = ['checking', 'savings', 'credit_card', 'loan', 'cash', 'other'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const MAX_ACCOUNT_NAME_LENGTH = 40;

export interface AccountInput {
  id: string;
  name: string;
  type: AccountType;
  /** Negative if money is owed or the account is overdrawn. */
  openingBalanceMinor: number;
  openingDate: IsoDate;
}

export interface Account extends AccountInput {
  isArchived: boolean;
  /** Includes future-dated rows. */
  balanceMinor: number;
  /** Excludes future-dated rows. */
  todayBalanceMinor: number;
  /** Counts cleared and reconciled rows. */
  clearedBalanceMinor: number;
  unclearedCount: number;
}

export function isLiability(type: AccountType): boolean {
  return type === 'credit_card' || type === 'loan';
}
