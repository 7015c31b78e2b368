import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { describeRefusal } from '../../import/describeReadResult';
import type { Refusal } from '../../import/readResult';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { StepHeader } from './StepHeader';

interface RefusalStepProps {
  refusal: Refusal;
  onPickFile: () => void;
  /** Undefined unless the file has columns. */
  onEditColumns: (() => void) | undefined;
  onBack: () => void;
}

export function RefusalStep({ refusal, onPickFile, onEditColumns, onBack }: RefusalStepProps): ReactNode {
  const { title, message } = describeRefusal(refusal);
  useAnnouncement(title);
  return (
    <>
      <StepHeader onBack={onBack} />
      <ScrollContent>
        <EmptyState icon={FileX} tone="warning" title={title} message={message}>
          <Button label="Choose another file" onPress={onPickFile} />
          {onEditColumns && <Button label="Check the columns" variant="plain" onPress={onEditColumns} />}
        </EmptyState>
      </ScrollContent>
    </>
  );
}
