import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function CalendarScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
    </Screen>
  );
}
