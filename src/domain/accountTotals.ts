import { ACCOUNT_TYPES, isLiability, type Account, type AccountType } from './account';
import { negateAmount, sumAmounts } from './money';

export interface AccountGroup {
  type: AccountType;
  accounts: Account[];
}

export interface NetWorth {
  assetsMinor: number;
  /** Positive when money is owed. */
  liabilitiesMinor: number;
  netWorthMinor: number;
}

export function sumBalances(accounts: readonly Account[]): number {
  return sumAmounts(accounts.map((account) => account.balanceMinor));
}

/** Includes archived accounts. */
export function computeNetWorth(accounts: readonly Account[]): NetWorth {
  return {
    assetsMinor: sumBalances(accounts.filter((account) => !isLiability(account.type))),
    liabilitiesMinor: negateAmount(sumBalances(accounts.filter((account) => isLiability(account.type)))),
    netWorthMinor: sumBalances(accounts),
  };
}

/** Returns the unarchived accounts by type, without empty groups. */
export function groupActiveAccounts(accounts: readonly Account[]): AccountGroup[] {
  return ACCOUNT_TYPES.map((type) => ({
    type,
    accounts: accounts.filter((account) => account.type === type && !account.isArchived),
  })).filter((group) => group.accounts.length > 0);
}
