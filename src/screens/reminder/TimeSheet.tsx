import { useState, type ReactNode } from 'react';
import type { TimePickerProps } from '../../platform/timePicker';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlays/Sheet';

interface TimeSheetProps extends TimePickerProps {
  renderInput: (time: string, setTime: (time: string) => void) => ReactNode;
}

/** Makes a TimePicker of an inline time input. */
export function TimeSheet({ title, initialTime, onChange, onClose, renderInput }: TimeSheetProps): ReactNode {
  const [time, setTime] = useState(initialTime);

  function confirmTime(): void {
    onClose();
    onChange(time);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={confirmTime} />}>
      <Card alignItems="center">{renderInput(time, setTime)}</Card>
    </Sheet>
  );
}
