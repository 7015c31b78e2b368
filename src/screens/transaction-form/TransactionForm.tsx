import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { CategoryOrAccountRow } from '../../components/transaction-fields/CategoryOrAccountRow';
import { MemoRow } from '../../components/transaction-fields/MemoRow';
import { PayeeRow } from '../../components/transaction-fields/PayeeRow';
import { RecentPayeeChips } from '../../components/transaction-fields/RecentPayeeChips';
import { TemplateFormLayout } from '../../components/transaction-fields/TemplateFormLayout';
import type { TransactionInput } from '../../domain/transaction';
import { useFormatter } from '../../state/FormatterProvider';
import { RowGroup } from '../../ui/RowGroup';
import { BalancePreview } from './BalancePreview';
import { DateAndCheckRow } from './DateAndCheckRow';
import { MakeRecurringRow } from './MakeRecurringRow';
import { RecurrenceFields, RecurrencePreview } from './RecurrenceFields';
import { RuleLinkRow } from './RuleLinkRow';
import { SaveTransactionButton } from './SaveTransactionButton';
import { createTransactionFormSchema, toTransactionFormValues } from './transactionFormSchema';
import { TransactionMenu } from './TransactionMenu';
import { VoidOrRefundNotice } from './VoidOrRefundNotice';

interface TransactionFormProps {
  initialInput: TransactionInput;
  isNew: boolean;
  /** The rule that the stored transaction is an occurrence of. */
  recurringId: string | null;
}

/** Each child subscribes to the fields that it shows, so a keypad digit does not re-render this component. */
export function TransactionForm({ initialInput, isNew, recurringId }: TransactionFormProps): ReactNode {
  const formatter = useFormatter();
  const form = useForm({
    defaultValues: toTransactionFormValues(initialInput, formatter.currency),
    resolver: zodResolver(createTransactionFormSchema(formatter)),
  });
  const storedInput = isNew ? null : initialInput;
  return (
    <FormProvider {...form}>
      <TemplateFormLayout
        title={isNew ? 'New transaction' : 'Edit transaction'}
        menuButton={<TransactionMenu storedInput={storedInput} />}
        footer={
          <>
            <RecurrencePreview isNew={isNew} />
            <SaveTransactionButton isNew={isNew} />
          </>
        }
      >
        <BalancePreview storedInput={storedInput} />
        <VoidOrRefundNotice />
        {isNew && <RecentPayeeChips />}
        <RowGroup inset="icon">
          <PayeeRow />
          <CategoryOrAccountRow />
          <DateAndCheckRow />
          <MemoRow />
          {recurringId === null ? <MakeRecurringRow /> : <RuleLinkRow ruleId={recurringId} />}
        </RowGroup>
        <RecurrenceFields />
      </TemplateFormLayout>
    </FormProvider>
  );
}
