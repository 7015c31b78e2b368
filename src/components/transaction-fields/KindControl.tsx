import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isLiability } from '../../domain/account';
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
  const [initialValues] = useState(() => structuredClone(getValues()));
  const [kind, accountId] = useWatch({ control, name: ['kind', 'accountId'] });
  const account = useAccount(accountId);
  const isLiabilityAccount = account !== undefined && isLiability(account.type);
  return (
    <SegmentedControl
      accessibilityLabel="Kind"
      options={KIND_OPTIONS}
      value={kind}
      onChange={(nextKind) => {
        if (nextKind !== kind) changeValues(getKindChanges(getValues(), initialValues, nextKind, isLiabilityAccount));
      }}
    />
  );
}
