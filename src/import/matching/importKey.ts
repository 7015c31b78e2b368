import { foldCase } from '../../domain/text';
import type { StatementRow } from '../statement';

/** What identifies a statement row, however the user later edits the register row. payeeName is case-folded. */
export type ImportIdentity = Pick<StatementRow, 'date' | 'amountMinor' | 'bankId' | 'payeeName'>;

/** normalizeName removes tabs from every part. */
const SEPARATOR = '\t';

/** The key starts with the date, so that the keys of a period are one index range. Identical rows share a key. */
export function buildImportKey({ date, amountMinor, bankId, payeeName }: ImportIdentity): string {
  return [date, amountMinor, bankId, foldCase(payeeName)].join(SEPARATOR);
}

export function parseImportKey(importKey: string): ImportIdentity {
  const [date = '', amountText, bankId = '', payeeName = ''] = importKey.split(SEPARATOR);
  return { date, amountMinor: Number(amountText), bankId: bankId || null, payeeName };
}
