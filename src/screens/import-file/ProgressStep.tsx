import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollContent } from '../../ui/ScrollContent';
import { StepHeader } from './StepHeader';

/** A monthly statement is read sooner than this, and then no progress is seen. */
const APPEARANCE_DELAY_MS = 200;

interface ProgressStepProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ title, fraction, onCancel }: ProgressStepProps): ReactNode {
  return (
    <>
      <StepHeader onBack={onCancel} />
      <ScrollContent>
        <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={{ flexGrow: 1 }}>
          <EmptyState icon={FileText} title={title} message="If you cancel, your register stays as it is.">
            <Box gap="l">
              <ProgressBar fraction={fraction} accessibilityLabel={title} />
              <Button label="Cancel" variant="plain" onPress={onCancel} />
            </Box>
          </EmptyState>
        </Animated.View>
      </ScrollContent>
    </>
  );
}
