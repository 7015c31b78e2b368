import type { DailyReminder, Reminders } from '../src/platform/reminders';

/** Records the scheduled reminder and delivers nothing. */
export class FakeReminders implements Reminders {
  scheduledReminder: DailyReminder | null = null;
  systemSettingsOpenCount = 0;
  private readonly listeners = new Set<() => void>();
  private hasLaunchTap = false;

  constructor(public isPermissionGranted = true) {}

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermissionGranted);
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount++;
    return Promise.resolve();
  }

  scheduleReminder(reminder: DailyReminder): Promise<void> {
    this.scheduledReminder = reminder;
    return Promise.resolve();
  }

  cancelReminder(): Promise<void> {
    this.scheduledReminder = null;
    return Promise.resolve();
  }

  subscribeToTaps(listener: () => void): () => void {
    this.listeners.add(listener);
    if (this.hasLaunchTap) this.emitTap();
    return () => void this.listeners.delete(listener);
  }

  /** Without a subscriber, simulates the tap that launches the app. */
  emitTap(): void {
    this.hasLaunchTap = this.listeners.size === 0;
    for (const listener of this.listeners) listener();
  }
}
