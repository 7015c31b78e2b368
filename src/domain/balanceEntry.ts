import { z } from 'zod';
import { isLiability, type AccountType } from './account';
import { getMaxAmountMinor, negateAmount } from './money';
import type { MoneyFormatter } from './moneyFormatter';
import { parseAmountInput } from './parseAmountInput';

/** A balance as a statement prints it: for a card or loan, a positive amount is owed. */
export interface BalanceEntry {
  text: string;
  /** The account is overdrawn, or a card or loan has a credit balance. */
  isNegative: boolean;
}

/** Converts a stored balance to the printed one, or the reverse. */
export function convertPrintedBalance(balanceMinor: number, type: AccountType): number {
  return isLiability(type) ? negateAmount(balanceMinor) : balanceMinor;
}

export function toBalanceEntry(balanceMinor: number, type: AccountType, formatter: MoneyFormatter): BalanceEntry {
  const printedMinor = convertPrintedBalance(balanceMinor, type);
  return { text: formatter.formatAmountInput(Math.abs(printedMinor)), isNegative: printedMinor < 0 };
}

/** Parses a BalanceEntry to the printed balance. Blank text is 0, unless requiredMessage is given. */
export function createBalanceSchema(
  formatter: MoneyFormatter,
  requiredMessage?: string,
): z.ZodType<number, BalanceEntry> {
  const maxAmountMinor = getMaxAmountMinor(formatter.currency.exponent);
  return z.object({ text: z.string().trim(), isNegative: z.boolean() }).transform(({ text, isNegative }, context) => {
    const amountMinor = parseAmountInput(text || '0', formatter.notation);
    if (text === '' && requiredMessage !== undefined) {
      context.addIssue(requiredMessage);
    } else if (amountMinor === null) {
      context.addIssue(`Enter an amount such as ${formatter.formatAmountInput(125_050)}.`);
    } else if (amountMinor > maxAmountMinor) {
      context.addIssue(`Enter an amount up to ${formatter.formatMoney(maxAmountMinor)}.`);
    } else {
      return isNegative ? negateAmount(amountMinor) : amountMinor;
    }
    return z.NEVER;
  });
}
