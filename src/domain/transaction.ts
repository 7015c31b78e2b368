import type { IsoDate } from './dates';
import { negateAmount, sumAmounts } from './money';

export const TRANSACTION_KINDS = ['expense', 'income', 'transfer'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const DIRECTIONS = ['inflow', 'outflow'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A void row keeps its amount, so that it can be unvoided, but counts in no total. */
export const TRANSACTION_STATUSES = ['uncleared', 'cleared', 'reconciled', 'void'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const MAX_PAYEE_NAME_LENGTH = 200;
export const MAX_MEMO_LENGTH = 1000;
export const CHECK_NUMBER_PATTERN = /^\d{1,10}$/;

export interface SplitPart {
  categoryId: string | null;
  /** Non-zero. Positive follows the direction of the row; negative opposes it, as tax withheld from pay does. */
  amountMinor: number;
  memo: string | null;
}

/** The fields that a transaction and a recurring rule have in common. */
export interface TransactionTemplate {
  accountId: string;
  kind: TransactionKind;
  /** Relative to accountId. Income is always an inflow; an expense with inflow direction is a refund. */
  direction: Direction;
  /** The other account of a transfer. Null for other kinds, and for a transfer whose other account was deleted. */
  peerAccountId: string | null;
  /** For a transfer, an empty name stands for the name of the other account. */
  payeeName: string;
  /** Null for a transfer and for a split row. */
  categoryId: string | null;
  /** Empty, or parts that sum to amountMinor. */
  splits: readonly SplitPart[];
  /** Positive. Zero is allowed only for a void row. */
  amountMinor: number;
  memo: string | null;
}

/** A transaction as the user edits it, seen from accountId. */
export interface TransactionInput extends TransactionTemplate {
  id: string;
  date: IsoDate;
  checkNumber: string | null;
  isVoid: boolean;
}

export function getDefaultDirection(kind: TransactionKind): Direction {
  return kind === 'income' ? 'inflow' : 'outflow';
}

export function reverseDirection(direction: Direction): Direction {
  return direction === 'inflow' ? 'outflow' : 'inflow';
}

export function getSignedAmountMinor(row: { direction: Direction; amountMinor: number }): number {
  return row.direction === 'inflow' ? row.amountMinor : negateAmount(row.amountMinor);
}

export function isRefund(row: { kind: TransactionKind; direction: Direction }): boolean {
  return row.kind === 'expense' && row.direction === 'inflow';
}

export function sumSplitParts(parts: readonly { amountMinor: number }[]): number {
  return sumAmounts(parts.map((part) => part.amountMinor));
}

/** Returns the part of totalMinor that parts leave unassigned. It is negative if they exceed totalMinor. */
export function getSplitRemainderMinor(totalMinor: number, parts: readonly { amountMinor: number }[]): number {
  return totalMinor - sumSplitParts(parts);
}
