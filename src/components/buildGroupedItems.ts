export type GroupedItem<Row> =
  | { type: 'heading'; key: string; title: string; rows: Row[] }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

/** Returns list items with a heading before each group of rows that share a title, in order of first appearance. */
export function buildGroupedItems<Row>(
  rows: readonly Row[],
  getGroupTitle: (row: Row) => string,
  getKey: (row: Row) => string,
): GroupedItem<Row>[] {
  return [...Map.groupBy(rows, getGroupTitle)].flatMap(([title, groupRows]) => [
    { type: 'heading' as const, key: title, title, rows: groupRows },
    ...groupRows.map((row, index) => ({
      type: 'row' as const,
      key: getKey(row),
      row,
      isFirst: index === 0,
      isLast: index === groupRows.length - 1,
    })),
  ]);
}
