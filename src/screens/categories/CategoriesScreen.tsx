import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function CategoriesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Categories" />
    </Screen>
  );
}
