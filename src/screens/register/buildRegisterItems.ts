import { getMonthKey, type IsoDate } from '../../domain/dates';
import type { RegisterRow } from '../../ledger/register/runningBalances';

interface RegisterHeading {
  id: string;
  /** Null for the rows dated after today. */
  month: IsoDate | null;
}

export type RegisterItem = RegisterHeading | RegisterRow;

export function isHeading(item: RegisterItem): item is RegisterHeading {
  return 'month' in item;
}

/** Inserts a heading before the upcoming rows and before each month. rows are newest first. */
export function buildRegisterItems(rows: readonly RegisterRow[], today: IsoDate): RegisterItem[] {
  const rowsByMonth = Map.groupBy(rows, (row) => (row.date > today ? null : `${getMonthKey(row.date)}-01`));
  return [...rowsByMonth].flatMap(([month, monthRows]) => [{ id: month ?? 'upcoming', month }, ...monthRows]);
}
