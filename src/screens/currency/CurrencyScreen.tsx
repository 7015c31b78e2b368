import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { useSettings } from '../../state/SettingsProvider';
import { useAccounts } from '../../state/useAccounts';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { OptionRow } from '../../ui/OptionRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { getCurrencyOptions } from './currencyOptions';
import { useCurrencyChange } from './useCurrencyChange';

export function CurrencyScreen(): ReactNode {
  const accountsQuery = useAccounts();
  const [searchText, setSearchText] = useState('');
  if (accountsQuery.data === undefined) return <ScreenFallback query={accountsQuery} title="Currency" />;
  return (
    <Screen>
      <ScreenHeader title="Currency" />
      <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
        <SearchField label="Search currencies" value={searchText} onChangeText={setSearchText} />
      </Box>
      <CurrencyList searchText={searchText} hasAccounts={accountsQuery.data.length > 0} />
    </Screen>
  );
}

function CurrencyList({ searchText, hasAccounts }: { searchText: string; hasAccounts: boolean }): ReactNode {
  const { currency } = useSettings();
  const selectCurrency = useCurrencyChange(hasAccounts);
  const { isLargeText } = useTheme();
  const contentPadding = useContentPadding();
  const options = getCurrencyOptions(currency, searchText);
  return (
    <VirtualList
      data={options}
      keyExtractor={(option) => option.code}
      contentContainerStyle={contentPadding}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No matching currency" message="Try its name, or a code such as EUR." />
      }
      renderItem={({ item: option, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
          <OptionRow
            title={option.name}
            subtitle={isLargeText && option.code}
            trailing={!isLargeText && <Text color="textSecondary">{option.code}</Text>}
            isSelected={option.code === currency.code}
            onPress={() => void selectCurrency(option)}
          />
        </CardSegment>
      )}
    />
  );
}
