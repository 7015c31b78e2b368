import type { ReactElement, ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { parseSearchTerm } from '../../domain/parseSearchTerm';
import { useFormatter } from '../../state/FormatterProvider';
import { OpeningBalanceRow } from './OpeningBalanceRow';
import { RegisterEmptyState, SearchEmptyState } from './RegisterEmptyState';
import { RegisterList } from './RegisterList';
import { EMPTY_SEARCH, type RegisterSearch } from './RegisterSearchBar';
import { useRegisterPages } from './useRegisterPages';

interface RegisterContentProps {
  accountId: string;
  /** Null while the search bar is closed. */
  search: RegisterSearch | null;
  /** Scrolls with the list, above its first row. */
  header: ReactElement | null;
}

/** Loads the rows that match search, page by page. One list shows every search, so that its rows are recycled. */
export function RegisterContent({ accountId, search, header }: RegisterContentProps): ReactNode {
  const { notation } = useFormatter();
  const { text, isUnclearedOnly } = search ?? EMPTY_SEARCH;
  const filter = { searchTerm: parseSearchTerm(text, notation), isUnclearedOnly };
  const query = useRegisterPages(accountId, filter);
  const { data, hasNextPage, fetchNextPage } = query;
  if (data === undefined || query.isError) return <QueryFallback query={query} />;

  const rows = data.pages.flatMap((page) => page.rows);
  // After the search bar closes, rows are its results until the register has been read.
  const isUnfiltered = search === null && !query.isPlaceholderData;
  const registerEmptyState = isUnfiltered ? <RegisterEmptyState accountId={accountId} /> : null;
  return (
    <RegisterList
      rows={rows}
      areRowsCurrent={query.isEnabled && !query.isRefetching}
      resetKey={search}
      header={header}
      footer={isUnfiltered && rows.length > 0 && !hasNextPage ? <OpeningBalanceRow accountId={accountId} /> : null}
      emptyState={search === null ? registerEmptyState : <SearchEmptyState filter={filter} />}
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
      }}
    />
  );
}
