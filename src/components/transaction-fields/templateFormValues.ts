import type { Currency } from '../../domain/currency';
import { toDecimalText } from '../../domain/money';
import type { Payee } from '../../domain/payee';
import type { Settings } from '../../domain/settings';
import {
  getDefaultDirection,
  type SplitPart,
  type TransactionKind,
  type TransactionTemplate,
} from '../../domain/transaction';

/** The form state of a TransactionTemplate. The transaction and recurring forms extend it. */
export interface TemplateFormValues extends Omit<TransactionTemplate, 'amountMinor' | 'memo' | 'splits'> {
  amountExpression: string;
  /** A payee's last amount replaces only an automatic amount. The first digit replaces any that was not typed. */
  amountSource: 'automatic' | 'stored' | 'typed';
  isCategoryPicked: boolean;
  /** True for a transfer whose other account was deleted. It can be saved without one. */
  isPeerOptional: boolean;
  splits: SplitPart[];
  memo: string;
}

export function createBlankTemplate(accountId: string, kind: TransactionKind = 'expense'): TransactionTemplate {
  return {
    accountId,
    kind,
    direction: getDefaultDirection(kind),
    peerAccountId: null,
    payeeName: '',
    categoryId: null,
    splits: [],
    amountMinor: 0,
    memo: null,
  };
}

export function toTemplateFormValues(template: TransactionTemplate, currency: Currency): TemplateFormValues {
  const { accountId, kind, direction, peerAccountId, payeeName, categoryId, amountMinor } = template;
  return {
    accountId,
    kind,
    direction,
    peerAccountId,
    payeeName,
    categoryId,
    amountExpression: amountMinor === 0 ? '' : toDecimalText(amountMinor, currency),
    amountSource: amountMinor === 0 ? 'automatic' : 'stored',
    isCategoryPicked: categoryId !== null || template.splits.length > 0,
    isPeerOptional: kind === 'transfer' && peerAccountId === null && payeeName !== '',
    splits: [...template.splits],
    memo: template.memo ?? '',
  };
}

/** Returns the values that picking payee fills in. */
export function getPayeeChanges(
  values: TemplateFormValues,
  payee: Payee,
  { isFillAmountEnabled, currency }: Pick<Settings, 'isFillAmountEnabled' | 'currency'>,
): Partial<TemplateFormValues> {
  const changes: Partial<TemplateFormValues> = { payeeName: payee.name };
  if (!values.isCategoryPicked) {
    changes.categoryId = payee.lastKind === values.kind ? payee.lastCategoryId : null;
  }
  if (isFillAmountEnabled && (values.amountSource === 'automatic' || values.amountExpression === '')) {
    changes.amountExpression = toDecimalText(payee.lastAmountMinor, currency);
    changes.amountSource = 'automatic';
  }
  return changes;
}

/** Returns the values for a name that is not a saved payee. A category that another payee filled in is cleared. */
export function getNewPayeeChanges(values: TemplateFormValues, payeeName: string): Partial<TemplateFormValues> {
  return values.isCategoryPicked ? { payeeName } : { payeeName, categoryId: null };
}

/**
 * Returns the values that change with kind. Categories belong to one kind, so they are cleared, except that returning
 * to the initial kind restores those of initialValues.
 */
export function getKindChanges(
  values: TemplateFormValues,
  initialValues: TemplateFormValues,
  kind: TransactionKind,
  { isLiabilityAccount } = { isLiabilityAccount: false },
): Partial<TemplateFormValues> {
  const { direction, categoryId, isCategoryPicked, splits } = initialValues;
  if (kind === initialValues.kind) {
    return {
      kind,
      direction,
      categoryId,
      isCategoryPicked,
      splits,
      payeeName: values.payeeName || initialValues.payeeName,
    };
  }
  const uncategorized = { kind, categoryId: null, isCategoryPicked: false, splits: [] };
  if (kind !== 'transfer') return { ...uncategorized, direction: getDefaultDirection(kind) };
  // A stored row keeps its direction. A new transfer on a card or loan is a payment into it.
  const isPayment = isLiabilityAccount && initialValues.amountSource !== 'stored';
  return { ...uncategorized, direction: isPayment ? 'inflow' : direction, payeeName: '' };
}
