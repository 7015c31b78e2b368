import type { AccountInput } from '../../src/domain/account';
import type { IsoDate } from '../../src/domain/dates';

/** Refers to accounts and categories by name. */
export interface SampleTransaction {
  date: IsoDate;
  account: string;
  /** Negative for money out. A positive amount in an expense category is a refund. */
  amountMinor: number;
  payee?: string;
  category?: string;
  /** Makes this a transfer. */
  toAccount?: string;
  amountsByCategory?: Record<string, number>;
  checkNumber?: string;
  memo?: string;
  isVoid?: boolean;
}

export interface DataSet {
  openingDate: IsoDate;
  accounts: Omit<AccountInput, 'id' | 'openingDate'>[];
  /** In date order. */
  transactions: SampleTransaction[];
}
