import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { findDraft } from '../../ledger/reconciliations/reconciliationDrafts';
import { findLatestReconciliation } from '../../ledger/reconciliations/reconciliationQueries';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { StatementForm, type StatementFormProps } from './StatementForm';
import type { StatementFigures } from './statementFormSchema';

interface StatementStepProps extends Pick<StatementFormProps, 'account' | 'isSaving' | 'onSubmit'> {
  /** Shown instead of the account's draft. */
  prefilledFigures: StatementFigures | undefined;
}

export function StatementStep({ prefilledFigures, ...formProps }: StatementStepProps): ReactNode {
  const accountId = formProps.account.id;
  const query = useLedgerQuery(['statementStep', accountId], async (database) => ({
    draft: await findDraft(database, accountId),
    latest: await findLatestReconciliation(database, accountId),
  }));
  if (query.data === undefined) return <ScreenFallback title="Reconcile" query={query} />;
  const { draft, latest } = query.data;
  // Undoing the latest reconciliation makes it the draft, so the key reloads the form with its figures.
  return <StatementForm key={latest?.id} initialFigures={prefilledFigures ?? draft} latest={latest} {...formProps} />;
}
