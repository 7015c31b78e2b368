import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ReconcileScreen(
  _: StaticScreenProps<{ accountId: string; statement?: { statementDate: string; statementBalanceMinor: number } }>,
): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Reconcile" />
    </Screen>
  );
}
