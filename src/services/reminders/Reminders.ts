export type ReminderTarget = { clubId: string; meetingId: string };

export type Reminder = ReminderTarget & {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  /** Delivery time in milliseconds since the Unix epoch. */
  at: number;
  title: string;
  body: string;
};

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the platform still allows it. Resolves with the resulting grant. */
  requestPermission(): Promise<boolean>;
  schedule(reminder: Reminder): Promise<void>;
  /** Cancels a pending notification. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  addOpenListener(listener: (target: ReminderTarget) => void): () => void;
}
