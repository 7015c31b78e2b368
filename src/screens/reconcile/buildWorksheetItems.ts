import type { Direction } from '../../domain/transaction';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';

const SECTION_DIRECTIONS: Direction[] = ['outflow', 'inflow'];

export type WorksheetItem =
  | { type: 'heading'; key: string; direction: Direction; rows: WorksheetRow[] }
  | { type: 'laterToggle'; key: string; rows: WorksheetRow[] }
  | { type: 'row'; key: string; row: WorksheetRow; isFirst: boolean; isLast: boolean };

/** With hasToggle, the card that holds rows starts at the toggle above them. */
function buildRowItems(rows: readonly WorksheetRow[], { hasToggle = false } = {}): WorksheetItem[] {
  return rows.map((row, index) => ({
    type: 'row',
    key: row.id,
    row,
    isFirst: index === 0 && !hasToggle,
    isLast: index === rows.length - 1,
  }));
}

/** Returns the outflows, the inflows and then the rows dated after the statement. An empty section is omitted. */
export function buildWorksheetItems(rows: readonly WorksheetRow[], areLaterRowsShown: boolean): WorksheetItem[] {
  const items = SECTION_DIRECTIONS.flatMap<WorksheetItem>((direction) => {
    const sectionRows = rows.filter((row) => !row.isLater && row.direction === direction);
    if (sectionRows.length === 0) return [];
    return [{ type: 'heading', key: direction, direction, rows: sectionRows }, ...buildRowItems(sectionRows)];
  });
  const laterRows = rows.filter((row) => row.isLater);
  if (laterRows.length === 0) return items;
  const laterItems = areLaterRowsShown ? buildRowItems(laterRows, { hasToggle: true }) : [];
  return [...items, { type: 'laterToggle', key: 'later', rows: laterRows }, ...laterItems];
}
