import type { CategoryKind } from './category';

/** A saved name that the form suggests. Transactions store their payee as text, so they outlive this record. */
export interface Payee {
  id: string;
  name: string;
  lastAmountMinor: number;
  lastCategoryId: string | null;
  lastKind: CategoryKind;
}
