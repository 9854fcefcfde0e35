import type { Reminder, Reminders, ReminderTarget } from '../../src/services/reminders/Reminders';

export class FakeReminders implements Reminders {
  readonly pending = new Map<string, Reminder>();
  isGranted = false;
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  requestCount = 0;
  private listener: ((target: ReminderTarget) => void) | null = null;
  private launchTarget: ReminderTarget | null = null;

  async hasPermission() {
    return this.isGranted;
  }

  async requestPermission() {
    this.requestCount++;
    this.isGranted = this.grantsPermission;
    return this.isGranted;
  }

  async schedule(reminder: Reminder) {
    this.pending.set(reminder.id, reminder);
  }

  async cancel(id: string) {
    this.pending.delete(id);
  }

  addOpenListener(listener: (target: ReminderTarget) => void) {
    this.listener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => {
      this.listener = null;
    };
  }

  /** Simulates a tap on a notification, which launches the app if it has no listener. */
  openNotification(target: ReminderTarget) {
    if (this.listener) this.listener(target);
    else this.launchTarget = target;
  }

  listPendingTimes() {
    return [...this.pending.values()].map(({ at }) => at).sort((first, second) => first - second);
  }
}
