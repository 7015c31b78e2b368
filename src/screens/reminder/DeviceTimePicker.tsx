import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TimePicker, TimePickerProps } from '../../platform/timePicker';
import { useTheme } from '../../ui/theme/useTheme';
import { TimeSheet } from './TimeSheet';

/** The pickers work in UTC, because Hermes keeps an outdated local offset after the time zone changes. */
const TIME_ZONE_NAME = 'UTC';

const toDate = (time: string): Date => new Date(`2000-01-01T${time}:00Z`);
const toTime = (date: Date): string => date.toISOString().slice(11, 16);

function IosTimePicker(props: TimePickerProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <TimeSheet
      {...props}
      renderInput={(time, setTime) => (
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant={scheme}
          timeZoneName={TIME_ZONE_NAME}
          value={toDate(time)}
          onValueChange={(_, date) => setTime(toTime(date))}
        />
      )}
    />
  );
}

function AndroidTimePicker({ initialTime, onChange, onClose }: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: TIME_ZONE_NAME,
      value: toDate(initialTime),
      onValueChange(_, date) {
        onClose();
        onChange(toTime(date));
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

export const DeviceTimePicker: TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
