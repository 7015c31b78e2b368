import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlays/Sheet';
import { PickerRow } from '../../ui/PickerRow';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { Touchable } from '../../ui/Touchable';
import { useDisclosure } from '../../ui/useDisclosure';
import { LAST_ANCHOR_DAY } from './scheduleFormValues';
import { getAnchorDayLabel } from './scheduleLabels';

const DAYS = Array.from({ length: LAST_ANCHOR_DAY }, (_, index) => index + 1);
/** Six columns: days 1 to 30 fill five rows, and the last day has a row of its own. */
const CELL_WIDTH = '16.66%';

interface AnchorDayRowProps {
  label: string;
  value: number;
  errorMessage?: string;
  onChange: (day: number) => void;
}

/** Chooses a day of the month. */
export function AnchorDayRow({ label, value, errorMessage, onChange }: AnchorDayRowProps): ReactNode {
  const sheet = useDisclosure();

  function selectDay(day: number): void {
    sheet.close();
    onChange(day);
  }

  return (
    <>
      <PickerRow
        icon={CalendarDays}
        label={label}
        value={getAnchorDayLabel(value)}
        errorMessage={errorMessage}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <Card flexDirection="row" flexWrap="wrap" padding="s">
            {DAYS.map((day) => (
              <DayCell key={day} day={day} isSelected={day === value} onPress={() => selectDay(day)} />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

function DayCell({ day, isSelected, onPress }: { day: number; isSelected: boolean; onPress: () => void }): ReactNode {
  const isLastDay = day === LAST_ANCHOR_DAY;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      width={isLastDay ? '100%' : CELL_WIDTH}
      minHeight={MIN_TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="control"
      backgroundColor={isSelected ? 'accent' : 'transparent'}
    >
      <Text variant="day" color={isSelected ? 'onAccent' : 'text'} isTabular={!isLastDay}>
        {isLastDay ? 'Last day of the month' : day}
      </Text>
    </Touchable>
  );
}
