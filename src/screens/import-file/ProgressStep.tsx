import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ProgressState } from '../../components/ProgressState';
import { ScrollContent } from '../../ui/ScrollContent';
import { StepHeader } from './StepHeader';

/** A monthly statement is read sooner than this, and then no progress is seen. */
const APPEARANCE_DELAY_MS = 200;

interface ProgressStepProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep(props: ProgressStepProps): ReactNode {
  return (
    <>
      <StepHeader onBack={props.onCancel} />
      <ScrollContent>
        <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={{ flexGrow: 1 }}>
          <ProgressState {...props} message="If you cancel, your register stays as it is." />
        </Animated.View>
      </ScrollContent>
    </>
  );
}
