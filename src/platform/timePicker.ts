import type { ComponentType } from 'react';

export interface TimePickerProps {
  title: string;
  /** `HH:mm`, 24-hour. */
  initialTime: string;
  /** Called when the user confirms a time. */
  onChange: (time: string) => void;
  /** Called when the user confirms or cancels. */
  onClose: () => void;
}

/** A picker for a time of day that is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
