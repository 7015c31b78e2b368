import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ImportScreen(_: StaticScreenProps<{ accountId?: string }>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Import a file" />
    </Screen>
  );
}
