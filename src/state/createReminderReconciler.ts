import { computeReminders, type ExpectedReminder } from '@/domain/meetings/computeReminders';
import type { Services } from '@/services/Services';
import { coalesceCalls } from '@/services/concurrency';
import { readValue } from '@/services/storage/readValue';
import { parseJson } from '@/sync/SyncRecord';
import type { AppStore } from './store';

const SCHEDULED_REMINDERS_KEY = 'device/scheduledReminders';
const PERMISSION_REQUESTED_KEY = 'device/reminderPermissionRequested';

/** The serialized content of each pending notification, by id. `null` means that it is unknown. */
type ScheduledReminders = Record<string, string | null>;

/** Returns the function that makes the device's pending notifications match the store. */
export function createReminderReconciler(
  { reminders, storage, clock, appLifecycle }: Services,
  store: AppStore,
): () => Promise<void> {
  async function readJson(key: string): Promise<unknown> {
    return parseJson(await readValue(storage, key));
  }

  function saveScheduled(scheduled: ScheduledReminders): Promise<void> {
    return storage.setMany({ [SCHEDULED_REMINDERS_KEY]: JSON.stringify(scheduled) });
  }

  /** Prompts at most once, when a reminder is due to be scheduled and the app is visible. */
  async function obtainPermission(): Promise<boolean> {
    let isGranted = await reminders.hasPermission();
    let wasRequested = isGranted || (await readJson(PERMISSION_REQUESTED_KEY)) === true;
    if (!wasRequested && appLifecycle.isForeground() && computeExpected().length > 0) {
      isGranted = await reminders.requestPermission();
      await storage.setMany({ [PERMISSION_REQUESTED_KEY]: 'true' });
      wasRequested = true;
    }
    store.setState({ areRemindersDenied: wasRequested && !isGranted });
    return isGranted;
  }

  async function applyReminders(expected: ExpectedReminder[]): Promise<void> {
    const scheduled = ((await readJson(SCHEDULED_REMINDERS_KEY)) ?? {}) as ScheduledReminders;
    const target: ScheduledReminders = Object.fromEntries(
      expected.map((reminder) => [reminder.id, JSON.stringify(reminder)]),
    );
    const obsoleteIds = Object.keys(scheduled).filter((id) => !(id in target));
    const changed = expected.filter(({ id }) => scheduled[id] !== target[id]);
    if (obsoleteIds.length === 0 && changed.length === 0) return;

    // The ids are stored first, so that a run that is interrupted leaves no untracked notification.
    const affectedIds = [...obsoleteIds, ...changed.map(({ id }) => id)];
    await saveScheduled({
      ...scheduled,
      ...Object.fromEntries(affectedIds.map((id) => [id, null])),
    });
    for (const id of obsoleteIds) await reminders.cancel(id);
    for (const reminder of changed) await reminders.schedule(reminder);
    await saveScheduled(target);
  }

  function computeExpected(): ExpectedReminder[] {
    const { zones, userId } = store.getState();
    return computeReminders(Object.values(zones), userId, clock.now());
  }

  return coalesceCalls(async () => {
    try {
      const isGranted = await obtainPermission();
      if (store.getState().accountStatus !== 'loading')
        await applyReminders(isGranted ? computeExpected() : []);
    } catch (error) {
      // The next edit, sync or foreground event repeats the run.
      console.warn('Reconciling reminders failed.', error);
    }
  });
}
