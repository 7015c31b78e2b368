import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState, type ReactNode } from 'react';
import { AccountFilterChip } from '../../components/AccountFilterChip';
import { CategoryKindControl } from '../../components/CategoryKindControl';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccountFilter } from '../../components/useAccountFilter';
import type { CategoryKind } from '../../domain/category';
import { buildParentBars } from '../../domain/categoryBars';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { getChartReport, type ChartRequest } from '../../ledger/reports/getChartReport';
import type { ReportFilter } from '../../ledger/reports/reportFilter';
import { useCategories } from '../../state/CategoriesProvider';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { useAccount } from '../../state/useAccounts';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { TabHeader } from '../../ui/TabHeader';
import { useTheme } from '../../ui/theme/useTheme';
import { useDisclosure } from '../../ui/useDisclosure';
import { CategoryBars } from './CategoryBars';
import { PERIOD_LABELS } from './chartLabels';
import { PeriodSheet } from './PeriodSheet';
import { TotalCard } from './TotalCard';

export function ChartsScreen(): ReactNode {
  const today = useToday();
  const { isLargeText } = useTheme();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [period, setPeriod] = useState<ReportPeriod>({ kind: 'this_month' });
  const [accountId, setAccountId] = useAccountFilter();
  const periodSheet = useDisclosure();
  const periodLabel = PERIOD_LABELS[period.kind];

  return (
    <Screen>
      <TabHeader title="Charts" action={<AccountFilterChip value={accountId} onChange={setAccountId} />} />
      <ScrollContent>
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
          <Box flexGrow={1} flexBasis={isLargeText ? '100%' : 0}>
            <CategoryKindControl value={kind} onChange={setKind} />
          </Box>
          <Chip label={periodLabel} accessibilityLabel={`Period, ${periodLabel}`} hasMenu onPress={periodSheet.open} />
        </Box>
        <ChartContent request={{ kind, period, accountId, today }} onChangePeriod={periodSheet.open} />
      </ScrollContent>
      {periodSheet.isOpen && <PeriodSheet value={period} onChange={setPeriod} onClose={periodSheet.close} />}
    </Screen>
  );
}

function ChartContent({ request, onChangePeriod }: { request: ChartRequest; onChangePeriod: () => void }): ReactNode {
  const { categories } = useCategories();
  const query = useLedgerQuery(['chartReport', request], (database) => getChartReport(database, request), {
    shouldKeepPreviousData: true,
  });
  if (query.data === undefined || query.isError) return <QueryFallback query={query} />;

  const { filter, categoryTotals } = query.data;
  if (categoryTotals.length === 0) return <NoDataState filter={filter} onChangePeriod={onChangePeriod} />;
  return (
    <>
      <TotalCard report={query.data} />
      <Section title="By category">
        <CategoryBars bars={buildParentBars(categoryTotals, categories)} filter={filter} includesSubcategories />
      </Section>
    </>
  );
}

function NoDataState({ filter, onChangePeriod }: { filter: ReportFilter; onChangePeriod: () => void }): ReactNode {
  const rangeText = useFormatter().formatDateRange(filter.range);
  const account = useAccount(filter.accountId);
  const kindText = filter.kind === 'expense' ? 'expenses' : 'income';
  const ownerText = account ? `${account.name} has` : 'You have';
  return (
    <EmptyState
      icon={ChartNoAxesColumn}
      title="No data for this period"
      message={`${ownerText} no ${kindText} to chart for\n${rangeText}.`}
    >
      <Button label="Choose another period" variant="secondary" onPress={onChangePeriod} />
    </EmptyState>
  );
}
