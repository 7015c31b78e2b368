import { getMaxAmountMinor, negateAmount } from '../../domain/money';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { parseAmountInput } from '../../domain/parseAmountInput';
import type { SplitPart } from '../../domain/transaction';

/** A SplitPart while its amount is being typed. */
export interface SplitDraft extends Omit<SplitPart, 'amountMinor'> {
  amountText: string;
  /** The part opposes the direction of the row, as a discount or withheld tax does. */
  isDeduction: boolean;
}

export function toSplitDraft(
  { categoryId = null, amountMinor = 0, memo = null }: Partial<SplitPart>,
  formatter: MoneyFormatter,
): SplitDraft {
  const amountText = amountMinor === 0 ? '' : formatter.formatAmountInput(Math.abs(amountMinor));
  return { categoryId, memo, amountText, isDeduction: amountMinor < 0 };
}

/** Returns 0 for blank text, and null for text that is not a valid amount. */
export function parseDraftAmount({ amountText, isDeduction }: SplitDraft, { notation }: MoneyFormatter): number | null {
  const amountMinor = parseAmountInput(amountText.trim() || '0', notation);
  if (amountMinor === null || amountMinor > getMaxAmountMinor(notation.exponent)) return null;
  return isDeduction ? negateAmount(amountMinor) : amountMinor;
}

/** Returns a part for each draft that has a valid, non-zero amount. */
export function toSplitParts(drafts: readonly SplitDraft[], formatter: MoneyFormatter): SplitPart[] {
  return drafts.flatMap((draft) => {
    const amountMinor = parseDraftAmount(draft, formatter);
    return amountMinor ? { categoryId: draft.categoryId, amountMinor, memo: draft.memo } : [];
  });
}
