import { MINUTE_MS } from '@/domain/formatDates';
import { listPollsAwaitingCount } from '@/domain/polls/selectPolls';
import type { CloudEvent } from '@/services/cloudSync/CloudSync';
import type { Services } from '@/services/Services';
import { createEditActions, type EditActions } from './createEditActions';
import { createMembershipActions, type MembershipActions } from './createMembershipActions';
import { createReminderReconciler } from './createReminderReconciler';
import { deleteRemovalNotice } from './removalNotices';
import { SessionManager } from './SessionManager';
import { createAppStore, type AppStore } from './store';

export type Actions = EditActions &
  MembershipActions & {
    /** Resolves after a sync and the resulting reminder updates. Never rejects. */
    sync(): Promise<void>;
    readCoverImage(clubId: string, bookId: string): Promise<string | null>;
    dismissRemovalNotice(clubId: string): Promise<void>;
  };

/** The app without its screens. It runs outside React, so that a background launch can sync. */
export type Runtime = {
  services: Services;
  store: AppStore;
  actions: Actions;
  /** Resolves once the stored data is in the store. The first sync continues afterwards. */
  start(): Promise<void>;
  stop(): Promise<void>;
};

export function createRuntime(services: Services): Runtime {
  const { appLifecycle, clock, cloudSync, connectivity, storage } = services;
  const store = createAppStore();
  const sessions = new SessionManager(services, store);
  const edits = createEditActions(sessions, store);
  const reconcileReminders = createReminderReconciler(services, store);
  let unsubscribeFunctions: (() => void)[] = [];
  let cancelTick = (): void => {};

  async function sync(): Promise<void> {
    await sessions.sync();
    await reconcileReminders();
  }

  /** Advances `now` on each minute, and syncs a poll whose closing time has passed. */
  function runTick(): void {
    const now = clock.now();
    const { zones, syncOutcome } = store.getState();
    store.setState({ now: now - (now % MINUTE_MS) });
    cancelTick();
    cancelTick = clock.startTimer(runTick, MINUTE_MS - (now % MINUTE_MS));
    // After a failed sync, the engine's backoff decides when to try again.
    if (
      syncOutcome === 'synced' &&
      Object.values(zones).some((records) => listPollsAwaitingCount(records, now).length > 0)
    ) {
      void sync();
    }
  }

  async function handleCloudEvent(event: CloudEvent): Promise<void> {
    if (event.type === 'shareReceived') store.setState({ receivedInvitationUrl: event.url });
    else await sync();
  }

  function handleConnectivity(isOnline: boolean): void {
    if (isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
    if (isOnline) void sync();
  }

  const actions: Actions = {
    ...edits,
    ...createMembershipActions(sessions, edits),
    sync,
    readCoverImage: async (clubId, bookId) =>
      sessions.getSession().replica.readCoverImage(clubId, bookId),
    dismissRemovalNotice: (clubId) => deleteRemovalNotice(storage, store, clubId),
  };

  return {
    services,
    store,
    actions,
    async start() {
      runTick();
      unsubscribeFunctions = [
        connectivity.addListener(handleConnectivity),
        cloudSync.addListener(handleCloudEvent),
        appLifecycle.addForegroundListener(() => {
          runTick();
          void reconcileReminders();
          void sync();
        }),
        store.subscribe((state, previous) => {
          if (state.zones !== previous.zones || state.accountStatus !== previous.accountStatus)
            void reconcileReminders();
        }),
      ];
      await sessions.open();
      void sync();
    },
    stop() {
      cancelTick();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      return sessions.close();
    },
  };
}
