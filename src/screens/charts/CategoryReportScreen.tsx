import type { StaticScreenProps } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import { buildDrillDownBars, getScopeCategoryIds, sumTotals, type CategoryScope } from '../../domain/categoryBars';
import { getCategoryTotals } from '../../ledger/reports/getCategoryTotals';
import type { ReportFilter } from '../../ledger/reports/reportFilter';
import { useCategories } from '../../state/CategoriesProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { CategoryBars } from './CategoryBars';
import { CategoryReportTotal } from './CategoryReportTotal';
import { CategoryTransactionRow } from './CategoryTransactionRow';
import { getScopeLabel } from './chartLabels';
import { useCategoryRows } from './useCategoryRows';

type CategoryReportScreenProps = StaticScreenProps<{ filter: ReportFilter; scope: CategoryScope }>;

/** One bar in detail: its total, its subcategories' bars and its transactions. */
export function CategoryReportScreen({ route }: CategoryReportScreenProps): ReactNode {
  const { filter, scope } = route.params;
  const { categories, findCategory } = useCategories();
  const contentPadding = useContentPadding();
  const inset = useHasRowIcon() ? 'tile' : 'text';
  const categoryIds = getScopeCategoryIds(categories, scope);
  const totalsQuery = useLedgerQuery(['categoryTotals', filter], (database) => getCategoryTotals(database, filter));
  const rowsQuery = useCategoryRows(filter, categoryIds);
  const title = getScopeLabel(findCategory(scope.categoryId), scope.includesSubcategories);

  if (totalsQuery.data === undefined || totalsQuery.isError) {
    return <ScreenFallback title={title} query={totalsQuery} />;
  }
  if (rowsQuery.data === undefined || rowsQuery.isError) return <ScreenFallback title={title} query={rowsQuery} />;

  const rows = rowsQuery.data;
  const bars = buildDrillDownBars(totalsQuery.data, categoryIds);
  const header = (
    <Box gap="l">
      <CategoryReportTotal filter={filter} totalMinor={sumTotals(bars)} />
      {bars.some((bar) => bar.categoryId !== scope.categoryId) && (
        <Section title="By subcategory">
          <CategoryBars bars={bars} filter={filter} includesSubcategories={false} />
        </Section>
      )}
      {rows.length > 0 && <Section title="Transactions" />}
    </Box>
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1} inset={inset}>
            <CategoryTransactionRow row={item} />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={ChartNoAxesColumn}
            title="No data for this period"
            message="Nothing is filed here now. Go back to see the other categories."
          />
        }
        onEndReached={() => {
          if (rowsQuery.hasNextPage) void rowsQuery.fetchNextPage({ cancelRefetch: false });
        }}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}
