import type { ReactNode } from 'react';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useBackButton } from '../../ui/useBackButton';

/** Sends the header's Back and Android's to onBack, because the steps of an import share one route. */
export function StepHeader({ onBack }: { onBack: () => void }): ReactNode {
  useBackButton(onBack);
  return <ScreenHeader title="Import a file" onExit={onBack} />;
}
