import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isRefund } from '../../domain/transaction';
import { Notice } from '../../ui/Notice';
import { useTemplateForm } from './useTemplateForm';

export function RefundNotice(): ReactNode {
  const { control } = useTemplateForm();
  const [kind, direction] = useWatch({ control, name: ['kind', 'direction'] });
  if (!isRefund({ kind, direction })) return null;
  return <Notice icon={Undo2} tone="accent" title="Refund" message="Adds to your balance and lowers spending." />;
}
