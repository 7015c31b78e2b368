import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { getAccounts, getAccountUsage } from '../../ledger/accounts/accountQueries';
import { useLedger } from '../../state/SessionContext';
import { useLedgerSnapshot } from '../../state/useLedgerQuery';
import { AccountForm } from './AccountForm';

type AccountFormScreenProps = StaticScreenProps<{
  /** The account to edit. An id that does not exist yet becomes the id of the new account. */
  accountId?: string;
}>;

export function AccountFormScreen({ route }: AccountFormScreenProps): ReactNode {
  const { clock, generateId } = useLedger();
  const query = useLedgerSnapshot(async (database) => {
    const accountId = route.params.accountId ?? generateId();
    return {
      accountId,
      accounts: await getAccounts(database, clock.getToday()),
      usage: await getAccountUsage(database, accountId),
    };
  });
  if (query.data === undefined) return <ScreenFallback query={query} />;
  return <AccountForm {...query.data} />;
}
