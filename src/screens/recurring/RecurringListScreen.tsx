import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function RecurringListScreen(_: StaticScreenProps<{ accountId: string }>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Recurring" />
    </Screen>
  );
}
