import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function PayeesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Payees" />
    </Screen>
  );
}
