import { isRefund, type TransactionInput } from '../transaction';

/**
 * Returns input with the effect signedAmountMinor. If the sign changes, a transfer or refund reverses its direction,
 * and an expense or income changes its kind and loses its category, which belongs to the other kind.
 */
export function applySignedAmount(input: TransactionInput, signedAmountMinor: number): TransactionInput {
  const direction = signedAmountMinor > 0 ? 'inflow' : 'outflow';
  const corrected: TransactionInput = { ...input, direction, amountMinor: Math.abs(signedAmountMinor) };
  if (direction === input.direction || input.kind === 'transfer' || isRefund(input)) return corrected;
  return { ...corrected, kind: direction === 'inflow' ? 'income' : 'expense', categoryId: null };
}
