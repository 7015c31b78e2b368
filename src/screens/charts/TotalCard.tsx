import { useState, type ReactNode } from 'react';
import { DateAxis } from '../../components/DateAxis';
import { LargeAmount } from '../../components/LargeAmount';
import type { DatedTotal } from '../../domain/cumulativeSeries';
import type { ChartReport } from '../../ledger/reports/getChartReport';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { TOTAL_LABELS } from './chartLabels';
import { CumulativeLine } from './CumulativeLine';

/** While a finger scrubs the line, the figure is the total through the date under it. */
export function TotalCard({ report }: { report: ChartReport }): ReactNode {
  const { kind, range } = report.filter;
  const { formatDateRange, formatMoney } = useFormatter();
  const [scrubbedPoint, setScrubbedPoint] = useState<DatedTotal | null>(null);
  const caption = `${TOTAL_LABELS[kind]} ${formatDateRange({ from: range.from, to: scrubbedPoint?.date ?? range.to })}`;
  const { totalMinor } = scrubbedPoint ?? report;

  return (
    <Card gap="xs" paddingVertical="l">
      <Box accessible role="group" aria-label={`${caption}, ${formatMoney(totalMinor)}`} paddingHorizontal="l">
        <Text variant="detail" color="textSecondary">
          {caption}
        </Text>
        <LargeAmount amountMinor={totalMinor} color="text" />
      </Box>
      <Box paddingHorizontal="l" opacity={scrubbedPoint ? 0 : 1}>
        <PeriodComparison report={report} />
      </Box>
      <CumulativeLine series={report.cumulativeSeries} onScrub={setScrubbedPoint} />
      <Box paddingHorizontal="l">
        <DateAxis range={range} />
      </Box>
    </Card>
  );
}

function PeriodComparison({ report }: { report: ChartReport }): ReactNode {
  const { changeMinor, previousRange, filter } = report;
  const { formatDateRange, formatMoney } = useFormatter();
  if (changeMinor === null) return null;

  if (changeMinor === 0) {
    return (
      <Text variant="detail" color="textSecondary">
        Same as {formatDateRange(previousRange)}
      </Text>
    );
  }

  const isFavorable = filter.kind === 'expense' ? changeMinor < 0 : changeMinor > 0;
  return (
    <Text variant="detail" color="textSecondary">
      <Text variant="detailStrong" color={isFavorable ? 'income' : 'text'}>
        {formatMoney(Math.abs(changeMinor))} {changeMinor < 0 ? 'less' : 'more'}
      </Text>
      {` than ${formatDateRange(previousRange)}`}
    </Text>
  );
}
