import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ChartsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Charts" />
    </Screen>
  );
}
