import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isLiability } from '../../domain/account';
import type { TransactionKind } from '../../domain/transaction';
import { useAccount } from '../../state/useAccounts';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { getKindChanges } from './templateFormValues';
import { useTemplateForm } from './useTemplateForm';

const KIND_OPTIONS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
] as const;

export function KindControl(): ReactNode {
  const { control, getValues, changeValues } = useTemplateForm();
  const [initialValues, setInitialValues] = useState(() => structuredClone(getValues()));
  const [kind, accountId] = useWatch({ control, name: ['kind', 'accountId'] });
  const account = useAccount(accountId);
  const isLiabilityAccount = account !== undefined && isLiability(account.type);

  function changeKind(nextKind: TransactionKind): void {
    if (nextKind === kind) return;
    const values = structuredClone(getValues());
    if (kind === initialValues.kind) {
      // A return to this kind restores what the user has entered since the form opened.
      const { payeeName, categoryId, isCategoryPicked, splits } = values;
      setInitialValues({ ...initialValues, payeeName, categoryId, isCategoryPicked, splits });
    }
    changeValues(getKindChanges(values, initialValues, nextKind, { isLiabilityAccount }));
  }

  return <SegmentedControl accessibilityLabel="Kind" options={KIND_OPTIONS} value={kind} onChange={changeKind} />;
}
