import type { ReactNode } from 'react';
import type { DateRange } from '../domain/dates';
import { Separator } from '../ui/Separator';
import { DateRow } from './DateRow';

interface DateRangeRowsProps {
  value: DateRange;
  /** Also receives a range that ends before it starts, which the rows show as an error. */
  onChange: (range: DateRange) => void;
}

/** The From and To rows of a card. */
export function DateRangeRows({ value, onChange }: DateRangeRowsProps): ReactNode {
  return (
    <>
      <DateRow label="From" value={value.from} onChange={(from) => onChange({ ...value, from })} />
      <Separator inset="icon" />
      <DateRow
        label="To"
        value={value.to}
        onChange={(to) => onChange({ ...value, to })}
        errorMessage={value.to < value.from ? 'Choose a date on or after the From date.' : undefined}
      />
    </>
  );
}
