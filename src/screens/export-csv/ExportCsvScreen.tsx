import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ExportCsvScreen(_: StaticScreenProps<{ accountId?: string }>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Export CSV" />
    </Screen>
  );
}
