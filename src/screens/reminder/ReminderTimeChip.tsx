import type { ReactNode } from 'react';
import { updateSettings } from '../../ledger/settings';
import { useFormatter } from '../../state/FormatterProvider';
import { useIsLocked } from '../../state/LockProvider';
import { useServices } from '../../state/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Chip } from '../../ui/Chip';
import { useDisclosure } from '../../ui/useDisclosure';

export function ReminderTimeChip(): ReactNode {
  const { TimePicker } = useServices();
  const { reminderTime } = useSettings();
  const timeText = useFormatter().formatTimeOfDay(reminderTime);
  const { mutate: changeSettings } = useLedgerMutation(updateSettings);
  const picker = useDisclosure();
  // Android's picker is a native dialog, which would stay above the lock screen.
  const isLocked = useIsLocked();
  return (
    <>
      <Chip label={timeText} accessibilityLabel={`Reminder time, ${timeText}`} onPress={picker.open} />
      {picker.isOpen && !isLocked && (
        <TimePicker
          title="Reminder time"
          initialTime={reminderTime}
          onChange={(time) => changeSettings({ reminderTime: time })}
          onClose={picker.close}
        />
      )}
    </>
  );
}
