import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RefundNotice } from '../../components/transaction-fields/RefundNotice';
import { Notice } from '../../ui/Notice';
import type { TransactionFormValues } from './transactionFormSchema';

export function VoidOrRefundNotice(): ReactNode {
  const { control } = useFormContext<TransactionFormValues>();
  const isVoid = useWatch({ control, name: 'isVoid' });
  if (!isVoid) return <RefundNotice />;
  return <Notice icon={Ban} tone="warning" title="Void" message="Stays in the register and counts in no balance." />;
}
