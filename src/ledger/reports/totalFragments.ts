import { sql, type RawBuilder } from 'kysely';
import type { CategoryKind } from '../../domain/category';
import { getMonthKey, getMonthRange, type DateRange } from '../../domain/dates';
import { buildReportCondition, type ReportFilter } from './reportFilter';

/** Sums signedAmountMinor so that money spent is positive for kind expense, and money received for kind income. */
export function sumForKind(kind: CategoryKind): RawBuilder<number> {
  return kind === 'expense' ? sql`-sum(signedAmountMinor)` : sql`sum(signedAmountMinor)`;
}

/** Returns the days of the range that are in its first month, and those in its last if that is another. */
function getOuterRanges({ from, to }: DateRange): DateRange[] {
  if (getMonthKey(from) >= getMonthKey(to)) return [{ from, to }];
  return [
    { from, to: getMonthRange(from).to },
    { from: getMonthRange(to).from, to },
  ];
}

/** The first and last months of filter can be partial, so their amounts come from the transactions. */
export function selectOuterMonths(filter: ReportFilter, column: 'date' | 'categoryKey'): RawBuilder<unknown> {
  const view = column === 'date' ? sql`reportRows` : sql`reportParts`;
  const queries = getOuterRanges(filter.range).map(
    (range) => sql`
      SELECT ${sql.id(column)}, signedAmountMinor FROM ${view} WHERE ${buildReportCondition({ ...filter, range })}
    `,
  );
  return sql.join(queries, sql` UNION ALL `);
}

/** Matches the rows of categoryTotals for the months between the first and the last of the range. */
export function buildInnerMonthCondition({ kind, range, accountId }: ReportFilter): RawBuilder<boolean> {
  return sql`
    accountKey = ${accountId ?? ''} AND kind = ${kind}
    AND month > ${getMonthKey(range.from)} AND month < ${getMonthKey(range.to)}
  `;
}
