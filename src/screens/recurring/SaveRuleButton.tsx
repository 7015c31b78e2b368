import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { describeRuleSave } from '../../components/describeRuleSave';
import { useProvidedFormExit } from '../../components/transaction-fields/FormExitProvider';
import { useInvalidSubmitHandler } from '../../components/transaction-fields/useInvalidSubmitHandler';
import type { RuleInput } from '../../domain/recurringRule';
import { saveRule } from '../../ledger/rules/ruleCommands';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Button } from '../../ui/Button';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import type { RuleFormValues } from './ruleFormSchema';

export function SaveRuleButton(): ReactNode {
  const { handleSubmit } = useFormContext<RuleFormValues, unknown, RuleInput>();
  const { haptics } = useServices();
  const formatter = useFormatter();
  const { showSnackbar } = useSnackbar();
  const exitForm = useProvidedFormExit();
  const handleInvalidSubmit = useInvalidSubmitHandler();

  const saving = useLedgerMutation(saveRule, {
    onSuccess({ rule, postedOccurrences }) {
      haptics.playSuccess();
      showSnackbar({ message: describeRuleSave(rule, postedOccurrences.length, formatter) });
      exitForm();
    },
  });

  const submitForm = handleSubmit((input) => saving.mutate(input), handleInvalidSubmit);
  return <Button label="Save" isBusy={saving.isPending} onPress={() => void submitForm()} />;
}
