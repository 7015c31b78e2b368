import { TextInput } from 'react-native';
import type { TimePickerProps } from '../src/platform/timePicker';
import { TimeSheet } from '../src/screens/reminder/TimeSheet';

export function FakeTimePicker(props: TimePickerProps) {
  return (
    <TimeSheet
      {...props}
      renderInput={(time, setTime) => <TextInput aria-label="Time" value={time} onChangeText={setTime} />}
    />
  );
}
