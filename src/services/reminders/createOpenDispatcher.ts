import { z } from 'zod';
import type { Reminder, Reminders, ReminderTarget } from './Reminders';

const notificationDataSchema = z.object({
  clubId: z.string(),
  meetingId: z.string(),
  deliveryId: z.string(),
});

type OpenDispatcher = {
  addListener: Reminders['addOpenListener'];
  /** Ignores `data` that did not come from `createNotificationData`. */
  dispatchOpen(data: unknown): void;
};

/** A rescheduled reminder keeps its `id`, so `deliveryId` includes the delivery time. */
export function createNotificationData(reminder: Reminder): z.infer<typeof notificationDataSchema> {
  const { clubId, meetingId, id, at } = reminder;
  return { clubId, meetingId, deliveryId: `${id}@${at}` };
}

/**
 * Reports each tapped notification once, although Android reports a cold-start tap both as an event
 * and as the initial notification. The latest tap without a listener is held for the next listener.
 */
export function createOpenDispatcher(): OpenDispatcher {
  const listeners = new Set<(target: ReminderTarget) => void>();
  const openedDeliveryIds = new Set<string>();
  let pendingTarget: ReminderTarget | null = null;

  return {
    addListener(listener) {
      listeners.add(listener);
      const target = pendingTarget;
      pendingTarget = null;
      if (target !== null) listener(target);
      return () => void listeners.delete(listener);
    },
    dispatchOpen(data) {
      const parsedData = notificationDataSchema.safeParse(data).data;
      if (parsedData === undefined) return;
      const { deliveryId, ...target } = parsedData;
      if (openedDeliveryIds.has(deliveryId)) return;
      openedDeliveryIds.add(deliveryId);
      if (listeners.size === 0) pendingTarget = target;
      for (const listener of [...listeners]) listener(target);
    },
  };
}
