import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import type { Account } from '../../domain/account';
import { useAccounts } from '../../state/useAccounts';
import { FinishedStep } from './FinishedStep';
import type { StatementFigures } from './statementFormSchema';
import { StatementStep } from './StatementStep';
import { useReconcileMachine } from './useReconcileMachine';
import { WorksheetStep } from './WorksheetStep';

type ReconcileScreenProps = StaticScreenProps<{
  accountId: string;
  /** Prefills step 1, in preference to the account's draft. */
  statement?: StatementFigures;
}>;

export function ReconcileScreen({ route }: ReconcileScreenProps): ReactNode {
  const { accountId, statement } = route.params;
  const query = useAccounts();
  const account = query.data?.find(({ id }) => id === accountId);
  if (account === undefined) return <ScreenFallback title="Reconcile" query={query} />;
  return <ReconcileFlow account={account} routeStatement={statement} />;
}

function ReconcileFlow({
  account,
  routeStatement,
}: {
  account: Account;
  routeStatement?: StatementFigures;
}): ReactNode {
  const { snapshot, sendEvent } = useReconcileMachine(account.type);
  const { statement, summary } = snapshot.context;
  if (summary !== null) return <FinishedStep account={account} summary={summary} />;
  if (statement !== null && snapshot.matches('worksheet')) {
    return (
      <WorksheetStep
        accountType={account.type}
        statement={statement}
        isFinishing={snapshot.matches({ worksheet: 'finishing' })}
        sendEvent={sendEvent}
      />
    );
  }
  return (
    <StatementStep
      account={account}
      prefilledFigures={statement === null ? routeStatement : undefined}
      isSaving={snapshot.matches({ statement: 'saving' })}
      onSubmit={(nextStatement) => sendEvent({ type: 'submitStatement', statement: nextStatement })}
    />
  );
}
