import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { getCategoryAppearance } from '../../components/categoryAppearance';
import { QueryFallback } from '../../components/QueryFallback';
import type { Payee } from '../../domain/payee';
import { searchPayees } from '../../ledger/payees/payeeQueries';
import { useCategories } from '../../state/CategoriesProvider';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SearchField } from '../../ui/SearchField';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { PayeeFormSheet } from './PayeeFormSheet';

export function PayeesScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [editedPayee, setEditedPayee] = useState<Payee | null>(null);
  const query = useLedgerQuery(['payees', searchText], (database) => searchPayees(database, searchText), {
    shouldKeepPreviousData: true,
  });
  // Placeholder data is the result of the previous search text.
  const hasNoPayees = query.data?.length === 0 && searchText === '' && !query.isPlaceholderData;
  return (
    <Screen>
      <ScreenHeader title="Payees" />
      {hasNoPayees ? (
        <NoPayeesState />
      ) : (
        <>
          <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
            <SearchField label="Search payees" value={searchText} onChangeText={setSearchText} />
          </Box>
          <PayeeList query={query} onEdit={setEditedPayee} />
        </>
      )}
      {editedPayee && <PayeeFormSheet payee={editedPayee} onClose={() => setEditedPayee(null)} />}
    </Screen>
  );
}

function PayeeList({ query, onEdit }: { query: UseQueryResult<Payee[]>; onEdit: (payee: Payee) => void }): ReactNode {
  const contentPadding = useContentPadding();
  const payees = query.data;
  if (payees === undefined || query.isError) {
    return (
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    );
  }

  return (
    <VirtualList
      data={payees}
      keyExtractor={(payee) => payee.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === payees.length - 1} inset="tile">
          <PayeeListRow payee={item} onPress={() => onEdit(item)} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No matching payee" message="Check the spelling, or try a shorter word." />
      }
      contentContainerStyle={contentPadding}
    />
  );
}

function PayeeListRow({ payee, onPress }: { payee: Payee; onPress: () => void }): ReactNode {
  const appearance = getCategoryAppearance(useCategories().findCategory(payee.lastCategoryId));
  const lastAmountText = useFormatter().formatMoney(payee.lastAmountMinor);
  return (
    <ListRow
      title={payee.name}
      subtitle={`${appearance.label} · Last ${lastAmountText}`}
      accessibilityLabel={`${payee.name}, ${appearance.label}, last amount ${lastAmountText}`}
      leading={<IconTile {...appearance} />}
      hasChevron
      onPress={onPress}
    />
  );
}

function NoPayeesState(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon={Store}
        title="No payees yet"
        message="Each name you enter on a transaction is saved here and suggested next time."
      >
        <Button label="Add a transaction" onPress={() => navigation.navigate('TransactionForm', {})} />
      </EmptyState>
    </ScrollContent>
  );
}
