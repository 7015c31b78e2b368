import type { MoneyFormatter } from '../../domain/moneyFormatter';

interface ImportCounts {
  clearedCount: number;
  addedCount: number;
  correctedCount: number;
}

/** Returns `Clear 2 and add 3`, without a part whose count is 0. */
export function describePendingImport(counts: ImportCounts, formatter: MoneyFormatter): string {
  const { clearedCount, addedCount, correctedCount } = counts;
  const { formatInteger, formatCount } = formatter;
  if (clearedCount > 0 && addedCount > 0) {
    return `Clear ${formatInteger(clearedCount)} and add ${formatInteger(addedCount)}`;
  }
  if (clearedCount > 0) return `Clear ${formatCount(clearedCount, 'transaction')}`;
  if (addedCount > 0) return `Add ${formatCount(addedCount, 'transaction')}`;
  return correctedCount > 0 ? `Correct ${formatCount(correctedCount, 'amount')}` : 'Finish';
}

/** Returns `2 cleared and 3 added`, without a part whose count is 0. */
export function describeFinishedImport(counts: ImportCounts, formatter: MoneyFormatter): string {
  const { clearedCount, addedCount, correctedCount } = counts;
  const { formatInteger, formatCount } = formatter;
  if (clearedCount > 0 && addedCount > 0) {
    return `${formatInteger(clearedCount)} cleared and ${formatInteger(addedCount)} added`;
  }
  if (clearedCount > 0) return `${formatCount(clearedCount, 'transaction')} cleared`;
  if (addedCount > 0) return `${formatCount(addedCount, 'transaction')} added`;
  return correctedCount > 0 ? `${formatCount(correctedCount, 'amount')} corrected` : 'Nothing was added or cleared';
}
