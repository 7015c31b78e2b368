import type { ReactNode } from 'react';
import type { TimePickerProps } from '../../src/platform/timePicker';
import { TimeSheet } from '../../src/screens/reminder/TimeSheet';
import { useTheme } from '../../src/ui/theme/useTheme';

export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  const { colors, scheme, spacing, textVariants } = useTheme();
  const { fontFamily, fontSize } = textVariants.balance;
  return (
    <TimeSheet
      {...props}
      renderInput={(_, setTime) => (
        <input
          type="time"
          aria-label="Time"
          defaultValue={props.initialTime}
          onChange={({ target }) => {
            if (target.value !== '') setTime(target.value);
          }}
          style={{
            fontFamily,
            fontSize,
            color: colors.text,
            colorScheme: scheme,
            marginBlock: spacing.xxl,
            border: 'none',
            background: 'none',
          }}
        />
      )}
    />
  );
}
