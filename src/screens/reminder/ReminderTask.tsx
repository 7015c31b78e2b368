import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../state/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

/** A locked phone displays this text, so it contains nothing from the ledger. */
const REMINDER_TEXT = { title: 'Anything to write down?', body: 'Add today’s transactions to your register.' };

/** Keeps the scheduled notification equal to the reminder settings. */
export function ReminderTask(): ReactNode {
  const { appLifecycle, reminders } = useServices();
  const { isReminderEnabled, reminderTime } = useSettings();
  const { showSnackbar } = useSnackbar();

  useEffect(() => {
    async function applySettings(): Promise<void> {
      try {
        if (isReminderEnabled) await reminders.scheduleReminder({ ...REMINDER_TEXT, time: reminderTime });
        else await reminders.cancelReminder();
      } catch {
        // ReminderRow reports a missing permission.
        if (await reminders.hasPermission()) showSnackbar({ message: 'Couldn’t update your daily reminder.' });
      }
    }

    void applySettings();
    // Android does not move a scheduled alarm when the time zone changes.
    return appLifecycle.subscribe((state) => {
      if (state === 'active' && isReminderEnabled) void applySettings();
    });
  }, [appLifecycle, reminders, isReminderEnabled, reminderTime, showSnackbar]);

  return null;
}
