import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { parseSearchTerm } from '../../domain/parseSearchTerm';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccounts } from '../../state/useAccounts';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { UpcomingSummary } from '../upcoming/UpcomingSummary';
import { RegisterBalances } from './RegisterBalances';
import { RegisterEmptyState, SearchEmptyState } from './RegisterEmptyState';
import { RegisterList } from './RegisterList';
import { RegisterMenu } from './RegisterMenu';
import { RegisterSearchBar, type RegisterSearch } from './RegisterSearchBar';
import { RegisterToolbar } from './RegisterToolbar';

export function RegisterScreen({ route }: StaticScreenProps<{ accountId: string }>): ReactNode {
  const { accountId } = route.params;
  const { notation } = useFormatter();
  const isHeightCompact = useIsHeightCompact();
  const [search, setSearch] = useState<RegisterSearch | null>(null);
  const accountsQuery = useAccounts();
  const account = accountsQuery.data?.find(({ id }) => id === accountId);
  if (account === undefined) return <ScreenFallback query={accountsQuery} />;

  if (search !== null) {
    const filter = { searchTerm: parseSearchTerm(search.text, notation), isUnclearedOnly: search.isUnclearedOnly };
    return (
      <Screen>
        <RegisterSearchBar account={account} search={search} onChange={setSearch} onClose={() => setSearch(null)} />
        <RegisterList
          key="search"
          accountId={accountId}
          filter={filter}
          emptyState={<SearchEmptyState filter={filter} />}
        />
      </Screen>
    );
  }

  const balances = (
    <RegisterBalances account={account} onShowUncleared={() => setSearch({ text: '', isUnclearedOnly: true })} />
  );
  return (
    <Screen
      bottomBar={
        <RegisterToolbar accountId={accountId} onSearch={() => setSearch({ text: '', isUnclearedOnly: false })} />
      }
    >
      <ScreenHeader title={account.name} action={<RegisterMenu account={account} />} />
      {!isHeightCompact && balances}
      <RegisterList accountId={accountId} emptyState={<RegisterEmptyState accountId={accountId} />}>
        {isHeightCompact && balances}
        <UpcomingSummary account={account} />
      </RegisterList>
    </Screen>
  );
}
