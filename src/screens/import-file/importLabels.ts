import type { MoneyFormatter } from '../../domain/moneyFormatter';

interface ImportCounts {
  clearedCount: number;
  addedCount: number;
}

/** Returns `Clear 2 and add 3`, without a part whose count is 0. */
export function describePendingImport({ clearedCount, addedCount }: ImportCounts, formatter: MoneyFormatter): string {
  const { formatInteger, formatCount } = formatter;
  if (clearedCount > 0 && addedCount > 0)
    return `Clear ${formatInteger(clearedCount)} and add ${formatInteger(addedCount)}`;
  if (clearedCount > 0) return `Clear ${formatCount(clearedCount, 'transaction')}`;
  return addedCount > 0 ? `Add ${formatCount(addedCount, 'transaction')}` : 'Finish';
}

/** Returns `2 cleared and 3 added`, without a part whose count is 0. */
export function describeFinishedImport({ clearedCount, addedCount }: ImportCounts, formatter: MoneyFormatter): string {
  const { formatInteger, formatCount } = formatter;
  if (clearedCount > 0 && addedCount > 0)
    return `${formatInteger(clearedCount)} cleared and ${formatInteger(addedCount)} added`;
  if (clearedCount > 0) return `${formatCount(clearedCount, 'transaction')} cleared`;
  return addedCount > 0 ? `${formatCount(addedCount, 'transaction')} added` : 'Nothing was added or cleared';
}
