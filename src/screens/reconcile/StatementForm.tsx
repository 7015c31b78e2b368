import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { BalanceField } from '../../components/BalanceField';
import { DateRow } from '../../components/DateRow';
import { useFormExit } from '../../components/useFormExit';
import type { Account } from '../../domain/account';
import type { Statement } from '../../domain/reconciliation/worksheet';
import type { LatestReconciliation } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/FieldMessage';
import { Footer } from '../../ui/Footer';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { LatestStatementSection } from './LatestStatementSection';
import {
  createStatementFormSchema,
  getDefaultStatementDate,
  getStatementFormValues,
  type StatementFigures,
} from './statementFormSchema';

export interface StatementFormProps {
  account: Account;
  initialFigures: StatementFigures | null;
  latest: LatestReconciliation | null;
  isSaving: boolean;
  onSubmit: (statement: Statement) => void;
}

export function StatementForm({ account, initialFigures, latest, isSaving, onSubmit }: StatementFormProps): ReactNode {
  const formatter = useFormatter();
  const defaultDate = getDefaultStatementDate(latest?.statementDate ?? null, useToday());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getStatementFormValues(initialFigures, account.type, defaultDate, formatter),
    resolver: zodResolver(createStatementFormSchema(account, formatter)),
  });
  const { field: statementDate } = useController({ control, name: 'statementDate' });
  const { field: balance } = useController({ control, name: 'balance' });
  useFormExit(formState.isDirty);

  return (
    <Screen>
      <ScreenHeader title="Reconcile" />
      <ScrollContent>
        <Box gap="xs" paddingHorizontal="xs">
          <Text role="heading" variant="subtitle">
            {initialFigures === null ? 'Start with your statement' : 'Continue with this statement'}
          </Text>
          <Text variant="paragraph" color="textSecondary">
            Use the closing date and balance that it shows for {account.name}.
          </Text>
        </Box>
        <Card>
          <DateRow label="Statement date" value={statementDate.value} onChange={statementDate.onChange} />
          {latest !== null && statementDate.value < latest.statementDate && (
            <Box marginStart="xxl" paddingHorizontal="l" paddingBottom="m">
              <FieldMessage
                color="warning"
                message={`Already reconciled through ${formatter.formatDate(latest.statementDate)}.`}
              />
            </Box>
          )}
        </Card>
        <BalanceField
          inputRef={balance.ref}
          assetLabel="Statement ending balance"
          accountType={account.type}
          value={balance.value}
          onChange={balance.onChange}
          errorMessage={formState.errors.balance?.message}
        />
        {latest !== null && <LatestStatementSection accountType={account.type} latest={latest} />}
      </ScrollContent>
      <Footer>
        <Button label="Continue" isBusy={isSaving} onPress={() => void handleSubmit(onSubmit)()} />
      </Footer>
    </Screen>
  );
}
