import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { useAccounts } from '../../state/useAccounts';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { UpcomingSummary } from '../upcoming/UpcomingSummary';
import { RegisterBalances } from './RegisterBalances';
import { RegisterContent } from './RegisterContent';
import { RegisterMenu } from './RegisterMenu';
import { EMPTY_SEARCH, RegisterSearchBar, type RegisterSearch } from './RegisterSearchBar';
import { RegisterToolbar } from './RegisterToolbar';

export function RegisterScreen({ route }: StaticScreenProps<{ accountId: string }>): ReactNode {
  const { accountId } = route.params;
  const isHeightCompact = useIsHeightCompact();
  const [search, setSearch] = useState<RegisterSearch | null>(null);
  const accountsQuery = useAccounts();
  const account = accountsQuery.data?.find(({ id }) => id === accountId);
  if (account === undefined) return <ScreenFallback query={accountsQuery} />;

  const isSearching = search !== null;
  const balances = (
    <RegisterBalances accountId={accountId} onShowUncleared={() => setSearch({ text: '', isUnclearedOnly: true })} />
  );
  const listHeader = (
    <>
      {isHeightCompact && balances}
      <UpcomingSummary accountId={accountId} />
    </>
  );
  return (
    <Screen
      bottomBar={!isSearching && <RegisterToolbar accountId={accountId} onSearch={() => setSearch(EMPTY_SEARCH)} />}
    >
      {isSearching ? (
        <RegisterSearchBar account={account} search={search} onChange={setSearch} onClose={() => setSearch(null)} />
      ) : (
        <>
          <ScreenHeader title={account.name} action={<RegisterMenu account={account} />} />
          {!isHeightCompact && balances}
        </>
      )}
      <RegisterContent accountId={accountId} search={search} header={isSearching ? null : listHeader} />
    </Screen>
  );
}
