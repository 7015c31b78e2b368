import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AccountSelector } from '../../components/transaction-fields/AccountSelector';
import { evaluateAmountExpression } from '../../domain/amountExpression';
import { getBalanceAfterSave } from '../../domain/getBalanceAfterSave';
import { getMaxAmountMinor } from '../../domain/money';
import type { TransactionInput } from '../../domain/transaction';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import type { TransactionFormValues } from './transactionFormSchema';

/** The account selector, with the balance that saving will leave. */
export function BalancePreview({ storedInput }: { storedInput: TransactionInput | null }): ReactNode {
  const { currency, formatMoney } = useFormatter();
  const { control } = useFormContext<TransactionFormValues>();
  const [accountId, direction, amountExpression, isVoid] = useWatch({
    control,
    name: ['accountId', 'direction', 'amountExpression', 'isVoid'],
  });
  const account = useAccount(accountId);
  if (account === undefined) return <AccountSelector />;

  const amountMinor = evaluateAmountExpression(amountExpression, currency.exponent) ?? 0;
  if (amountMinor <= 0 || amountMinor > getMaxAmountMinor(currency.exponent)) {
    return <AccountSelector detail={formatMoney(account.balanceMinor)} />;
  }
  const edited = { accountId, peerAccountId: null, direction, amountMinor, isVoid };
  return <AccountSelector detail={`${formatMoney(getBalanceAfterSave(account, storedInput, edited))} after`} />;
}
