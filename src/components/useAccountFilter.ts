import { useState } from 'react';
import { useAccount } from '../state/useAccounts';

/** Holds the id of the selected account. It is null, for all accounts, at first and once that account is deleted. */
export function useAccountFilter(): [string | null, (accountId: string | null) => void] {
  const [accountId, setAccountId] = useState<string | null>(null);
  return [useAccount(accountId)?.id ?? null, setAccountId];
}
