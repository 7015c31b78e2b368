import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { isRefund } from '../../domain/transaction';
import { Notice } from '../../ui/Notice';
import type { TransactionFormValues } from './transactionFormSchema';

export function VoidOrRefundNotice(): ReactNode {
  const { control } = useFormContext<TransactionFormValues>();
  const [kind, direction, isVoid] = useWatch({ control, name: ['kind', 'direction', 'isVoid'] });
  if (isVoid) {
    return <Notice icon={Ban} tone="warning" title="Void" message="Stays in the register and counts in no balance." />;
  }
  if (isRefund({ kind, direction })) {
    return (
      <Notice icon={Undo2} tone="accent" title="Refund" message="Adds to your balance and lowers your spending." />
    );
  }
  return null;
}
