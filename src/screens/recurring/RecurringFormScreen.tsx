import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { createBlankTemplate } from '../../components/transaction-fields/templateFormValues';
import type { RecurringRule } from '../../domain/recurringRule';
import { createSchedule } from '../../domain/schedule';
import { getRule } from '../../ledger/rules/ruleQueries';
import { useLedger } from '../../state/SessionContext';
import { useLedgerSnapshot } from '../../state/useLedgerQuery';
import { RuleForm } from './RuleForm';

/** The rule to edit, or the account of a new rule. */
type RecurringFormScreenProps = StaticScreenProps<{ ruleId: string } | { accountId: string }>;

export function RecurringFormScreen({ route: { params } }: RecurringFormScreenProps): ReactNode {
  const { clock, generateId } = useLedger();
  const query = useLedgerSnapshot(async (database): Promise<RecurringRule> => {
    if ('ruleId' in params) return getRule(database, params.ruleId);
    const today = clock.getToday();
    return {
      ...createBlankTemplate(params.accountId),
      ...createSchedule('monthly', today),
      id: generateId(),
      isActive: true,
      nextDate: today,
    };
  });

  if (query.data === undefined) return <ScreenFallback query={query} />;
  return <RuleForm initialRule={query.data} isNew={'accountId' in params} />;
}
