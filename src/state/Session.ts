import { shallow } from 'zustand/vanilla/shallow';
import { getRecordId } from '@/domain/records/recordIds';
import type { Services } from '@/services/Services';
import { AccountCloud } from '@/sync/AccountCloud';
import { Replica } from '@/sync/Replica';
import { SyncEngine } from '@/sync/SyncEngine';
import { getCommandContext, type SyncScope } from '@/sync/SyncScope';
import { describeRefusal } from './errorMessages';
import {
  addRemovalNotice,
  deleteRemovalNotice,
  describeRemoval,
  loadRemovalNotices,
} from './removalNotices';
import type { AppStore } from './store';

/** The replica and sync engine of the signed-in account. */
export type Session = SyncScope & { engine: SyncEngine; close(): Promise<void> };

function listQueuedBallotPollIds(replica: Replica, zoneId: string): string[] {
  if (replica.getQueueLength(zoneId) === 0) return [];
  const { poll: polls, pollResult: results } = replica.getRecords(zoneId);
  const pollIds: string[] = [];
  for (const pollId of polls.keys()) {
    if (results.has(pollId)) continue;
    const id = getRecordId('ballot', { pollId, memberId: replica.userId });
    if (replica.isQueued(zoneId, { type: 'ballot', id })) pollIds.push(pollId);
  }
  return pollIds;
}

function publishReplica(store: AppStore, replica: Replica): void {
  const zoneIds = replica.listZoneIds();
  const zones = Object.fromEntries(zoneIds.map((zoneId) => [zoneId, replica.getRecords(zoneId)]));
  const pollIds = zoneIds.flatMap((zoneId) => listQueuedBallotPollIds(replica, zoneId));
  // An unchanged value keeps its identity, so that its subscribers do not render again.
  store.setState((state) => ({
    zones: shallow(state.zones, zones) ? state.zones : zones,
    queuedChangeCount: zoneIds.reduce((sum, zoneId) => sum + replica.getQueueLength(zoneId), 0),
    queuedBallotPollIds: shallow(state.queuedBallotPollIds, pollIds)
      ? state.queuedBallotPollIds
      : pollIds,
  }));
}

/** Loads the stored data of the account `userId` and keeps `store` up to date with it. */
export async function openSession(
  { storage, cloudSync, clock }: Services,
  store: AppStore,
  userId: string,
): Promise<Session> {
  const replica = await Replica.load(storage, userId);
  const storedNotices = await loadRemovalNotices(storage, userId);
  const scope = { replica, cloud: new AccountCloud(cloudSync, userId), clock };
  const engine = new SyncEngine(scope, {
    onSyncEnd: (syncOutcome) => store.setState({ syncOutcome }),
    onRefusal: (zoneId, code) =>
      store.setState({
        refusal: { message: describeRefusal(getCommandContext(scope, zoneId), code) },
      }),
    onZoneSynced: (zoneId) => deleteRemovalNotice(storage, store, zoneId),
    async onAccessLost(zoneId) {
      const message = describeRemoval(replica, zoneId);
      if (message) await addRemovalNotice(storage, store, zoneId, message);
    },
  });

  replica.onChange = () => publishReplica(store, replica);
  publishReplica(store, replica);
  store.setState({ accountStatus: 'ready', userId, removalNotices: storedNotices });

  return {
    ...scope,
    engine,
    close() {
      engine.stop();
      scope.cloud.close();
      return replica.close();
    },
  };
}
