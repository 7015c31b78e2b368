import { getMonthKey, type IsoDate } from '../../domain/dates';
import type { RegisterRow } from '../../ledger/register/runningBalances';

/** A heading's month is null for the rows dated after today. */
export type RegisterItem =
  { type: 'heading'; key: string; month: IsoDate | null } | { type: 'row'; key: string; row: RegisterRow };

/** Inserts a heading before the upcoming rows and before each month. rows are newest first. */
export function buildRegisterItems(rows: readonly RegisterRow[], today: IsoDate): RegisterItem[] {
  const rowsByMonth = Map.groupBy(rows, (row) => (row.date > today ? null : `${getMonthKey(row.date)}-01`));
  return [...rowsByMonth].flatMap<RegisterItem>(([month, monthRows]) => [
    { type: 'heading', key: month ?? 'upcoming', month },
    ...monthRows.map((row) => ({ type: 'row' as const, key: row.id, row })),
  ]);
}
