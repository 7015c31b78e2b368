import { isLiability, type AccountType } from '../domain/account';
import type { Direction } from '../domain/transaction';

export interface StatementLabels {
  balance: string;
  headings: Record<Direction, string>;
  nouns: Record<Direction, string>;
}

const ASSET_LABELS: StatementLabels = {
  balance: 'Ending balance',
  headings: { outflow: 'Payments', inflow: 'Deposits' },
  nouns: { outflow: 'payment', inflow: 'deposit' },
};

const LIABILITY_LABELS: StatementLabels = {
  balance: 'Amount owed',
  headings: { outflow: 'Charges', inflow: 'Payments & credits' },
  nouns: { outflow: 'charge', inflow: 'credit' },
};

/** Returns the words that a statement for an account of type uses. */
export function getStatementLabels(type: AccountType): StatementLabels {
  return isLiability(type) ? LIABILITY_LABELS : ASSET_LABELS;
}
