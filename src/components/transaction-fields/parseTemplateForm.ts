import type { z } from 'zod';
import { evaluateAmountExpression } from '../../domain/amountExpression';
import { getMaxAmountMinor } from '../../domain/money';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { normalizeName } from '../../domain/text';
import { getSplitRemainderMinor, type TransactionTemplate } from '../../domain/transaction';
import type { TemplateFormValues } from './templateFormValues';

interface ParseOptions {
  formatter: MoneyFormatter;
  /** A void row needs neither an amount nor a payee. */
  isVoid?: boolean;
}

function validateAmount(amountMinor: number | null, { formatter, isVoid }: ParseOptions): string | null {
  const maxAmountMinor = getMaxAmountMinor(formatter.currency.exponent);
  if (amountMinor === null) return 'An amount can’t be divided by zero.';
  if (amountMinor < (isVoid ? 0 : 1)) return 'Enter an amount greater than zero.';
  if (amountMinor > maxAmountMinor) return `Enter an amount up to ${formatter.formatMoney(maxAmountMinor)}.`;
  return null;
}

function validatePeerAccount({ kind, accountId, peerAccountId, isPeerOptional }: TemplateFormValues): string | null {
  if (kind !== 'transfer') return null;
  if (peerAccountId === null) return isPeerOptional ? null : 'Choose the other account.';
  return peerAccountId === accountId ? 'Choose two different accounts.' : null;
}

function validatePayee(
  { kind, payeeName, peerAccountId, isPeerOptional }: TemplateFormValues,
  { isVoid }: ParseOptions,
): string | null {
  const hasDefaultPayee = kind === 'transfer' && (peerAccountId !== null || !isPeerOptional);
  return isVoid || hasDefaultPayee || normalizeName(payeeName) !== '' ? null : 'Enter a payee.';
}

function validateSplits({ splits }: TemplateFormValues, amountMinor: number | null): string | null {
  if (splits.length === 0 || amountMinor === null || getSplitRemainderMinor(amountMinor, splits) === 0) return null;
  return 'The split no longer adds up to the amount. Tap to adjust it.';
}

/** The body of a zod transform: reports each invalid field to context, and returns the template. */
export function parseTemplateForm(
  values: TemplateFormValues,
  context: z.RefinementCtx,
  options: ParseOptions,
): TransactionTemplate {
  const amountMinor = evaluateAmountExpression(values.amountExpression, options.formatter.currency.exponent);
  const messagesByField = {
    amountExpression: validateAmount(amountMinor, options),
    payeeName: validatePayee(values, options),
    peerAccountId: validatePeerAccount(values),
    categoryId: validateSplits(values, amountMinor),
  };
  for (const [field, message] of Object.entries(messagesByField)) {
    if (message !== null) context.addIssue({ code: 'custom', path: [field], message });
  }
  const { accountId, kind, direction, payeeName, categoryId, splits, memo } = values;
  const peerAccountId = kind === 'transfer' ? values.peerAccountId : null;
  return {
    accountId,
    kind,
    direction,
    peerAccountId,
    payeeName,
    categoryId,
    splits,
    amountMinor: amountMinor ?? 0,
    memo,
  };
}
