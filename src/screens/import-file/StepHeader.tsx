import type { ReactNode } from 'react';
import { useStepBack } from '../../components/useStepBack';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function StepHeader({ onBack }: { onBack: () => void }): ReactNode {
  useStepBack(onBack);
  return <ScreenHeader title="Import a file" onExit={onBack} />;
}
