import { useState, type ReactNode } from 'react';
import { DateRangeRows } from '../../components/DateRangeRows';
import type { DateRange } from '../../domain/dates';
import { getChartRange, PERIOD_PRESETS, type ReportPeriod } from '../../domain/reportPeriod';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { PERIOD_LABELS } from './chartLabels';

interface PeriodSheetProps {
  value: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
  onClose: () => void;
}

export function PeriodSheet({ value, onChange, onClose }: PeriodSheetProps): ReactNode {
  const today = useToday();

  function selectPeriod(period: ReportPeriod): void {
    onClose();
    onChange(period);
  }

  return (
    <Sheet title="Period" onClose={onClose}>
      <RowGroup>
        {PERIOD_PRESETS.map((kind) => (
          <OptionRow
            key={kind}
            title={PERIOD_LABELS[kind]}
            isSelected={kind === value.kind}
            onPress={() => selectPeriod({ kind })}
          />
        ))}
      </RowGroup>
      <Section title={PERIOD_LABELS.custom}>
        <RangeFields
          initialRange={getChartRange(value, today)}
          onSubmit={(range) => selectPeriod({ kind: 'custom', range })}
        />
      </Section>
    </Sheet>
  );
}

interface RangeFieldsProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

function RangeFields({ initialRange, onSubmit }: RangeFieldsProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  const isReversed = range.to < range.from;
  return (
    <Box gap="m">
      <Card>
        <DateRangeRows value={range} onChange={setRange} />
      </Card>
      <Button label="Show these dates" variant="secondary" isDisabled={isReversed} onPress={() => onSubmit(range)} />
    </Box>
  );
}
