import type { Account } from './account';
import { negateAmount } from './money';
import { getSignedAmountMinor, type TransactionInput } from './transaction';

type BalanceEffect = Pick<TransactionInput, 'accountId' | 'peerAccountId' | 'direction' | 'amountMinor' | 'isVoid'>;

function getEffectMinor(accountId: string, transaction: BalanceEffect | null): number {
  if (transaction === null || transaction.isVoid) return 0;
  if (transaction.accountId === accountId) return getSignedAmountMinor(transaction);
  return transaction.peerAccountId === accountId ? negateAmount(getSignedAmountMinor(transaction)) : 0;
}

/** Returns the balance that account will have once edited replaces stored, which is null for a new transaction. */
export function getBalanceAfterSave(
  account: Pick<Account, 'id' | 'balanceMinor'>,
  stored: BalanceEffect | null,
  edited: BalanceEffect,
): number {
  return account.balanceMinor - getEffectMinor(account.id, stored) + getEffectMinor(account.id, edited);
}
