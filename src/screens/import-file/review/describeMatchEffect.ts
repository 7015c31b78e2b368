import { isAmountReplacedByMatch, isClearedByMatch, type PreviewRow } from '../../../import/preview/importPreview';

/** Returns what matching row does to the user's own transaction. */
export function describeMatchEffect(row: PreviewRow): string {
  if (isAmountReplacedByMatch(row)) return 'Yours gets the file’s amount';
  return isClearedByMatch(row) ? 'Yours will be marked cleared' : 'Yours stays as it is';
}
