import { useState } from 'react';
import { updateSettings } from '../../ledger/settings';
import { useServices } from '../../state/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { useLedgerMutation } from '../../state/useLedgerMutation';

interface ReminderSwitch {
  isOn: boolean;
  /** The user has asked for the reminder, but the system denies notifications. */
  isBlocked: boolean;
  setIsOn: (isOn: boolean) => void;
  /** Withdraws the request for a reminder that isBlocked. */
  cancelRequest: () => void;
}

/** Combines the stored setting with the notification permission, which can change while the app is in the background. */
export function useReminderSwitch(): ReminderSwitch {
  const { reminders } = useServices();
  const { isReminderEnabled } = useSettings();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  const { mutate: setIsOn } = useLedgerMutation(async (context, isOn: boolean) => {
    if (isOn) {
      const isGranted = await reminders.requestPermission();
      setHasPermission(isGranted);
      setWasRequestDenied(!isGranted);
      if (!isGranted) return;
    }
    await updateSettings(context, { isReminderEnabled: isOn });
  });

  /** Completes a denied request once the user has allowed notifications in the system settings. */
  async function refreshPermission(): Promise<void> {
    const isGranted = await reminders.hasPermission();
    setHasPermission(isGranted);
    if (isGranted && wasRequestDenied) setIsOn(true);
  }

  useForegroundEffect(() => void refreshPermission());

  function cancelRequest(): void {
    setWasRequestDenied(false);
    setIsOn(false);
  }

  return {
    isOn: isReminderEnabled && hasPermission,
    isBlocked: (isReminderEnabled || wasRequestDenied) && !hasPermission,
    setIsOn,
    cancelRequest,
  };
}
