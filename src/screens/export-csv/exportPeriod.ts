import { addMonths, type DateRange, type IsoDate } from '../../domain/dates';
import { getPeriodRange, PERIOD_PRESETS } from '../../domain/reportPeriod';

export const EXPORT_PERIODS = ['all', ...PERIOD_PRESETS, 'last_year', 'custom'] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

export interface DateSelection {
  period: ExportPeriod;
  /** Kept while another period is selected. */
  customRange: DateRange;
}

/** Returns null for every date. */
export function getExportRange({ period, customRange }: DateSelection, today: IsoDate): DateRange | null {
  switch (period) {
    case 'all':
      return null;
    case 'last_year':
      return getPeriodRange({ kind: 'this_year' }, addMonths(today, -12));
    case 'custom':
      return customRange;
    default:
      return getPeriodRange({ kind: period }, today);
  }
}
