import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ScheduleFields } from '../../components/schedule-fields/ScheduleFields';
import { AccountSelector } from '../../components/transaction-fields/AccountSelector';
import { CategoryOrAccountRow } from '../../components/transaction-fields/CategoryOrAccountRow';
import { useProvidedFormExit } from '../../components/transaction-fields/FormExitProvider';
import { MemoRow } from '../../components/transaction-fields/MemoRow';
import { PayeeRow } from '../../components/transaction-fields/PayeeRow';
import { RefundNotice } from '../../components/transaction-fields/RefundNotice';
import { TemplateFormLayout } from '../../components/transaction-fields/TemplateFormLayout';
import { TemplateMenu } from '../../components/transaction-fields/TemplateMenu';
import type { RecurringRule } from '../../domain/recurringRule';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { RowGroup } from '../../ui/RowGroup';
import { ActiveFootnote, ActiveSwitch } from './ActiveSwitch';
import { createRuleFormSchema, toRuleFormValues } from './ruleFormSchema';
import { RulePreview } from './RulePreview';
import { SaveRuleButton } from './SaveRuleButton';
import { useDeleteRuleAction } from './useDeleteRuleAction';

export function RuleForm({ initialRule, isNew }: { initialRule: RecurringRule; isNew: boolean }): ReactNode {
  const formatter = useFormatter();
  const form = useForm({
    defaultValues: toRuleFormValues(initialRule, formatter.currency),
    resolver: zodResolver(createRuleFormSchema(formatter)),
  });
  return (
    <FormProvider {...form}>
      <TemplateFormLayout
        title="Recurring"
        isKeypadInitiallyVisible={isNew}
        menuButton={<RuleMenu ruleId={initialRule.id} isNew={isNew} />}
        footer={
          <>
            <RulePreview initialRule={initialRule} isNew={isNew} />
            <SaveRuleButton />
          </>
        }
      >
        <AccountSelector detail="Recurring" />
        <RefundNotice />
        <RowGroup inset="icon">
          <PayeeRow />
          <CategoryOrAccountRow />
          <MemoRow />
        </RowGroup>
        <Box gap="s" paddingTop="s">
          <ScheduleFields hasStartDate>
            <ActiveSwitch />
          </ScheduleFields>
          <ActiveFootnote isNew={isNew} />
        </Box>
      </TemplateFormLayout>
    </FormProvider>
  );
}

function RuleMenu({ ruleId, isNew }: { ruleId: string; isNew: boolean }): ReactNode {
  const deleteAction = useDeleteRuleAction(ruleId, useProvidedFormExit());
  return <TemplateMenu title="Recurring transaction" extraActions={isNew ? [] : [deleteAction]} />;
}
