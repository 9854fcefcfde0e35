import { z } from 'zod';
import { getMembershipStatus, selectClub } from '@/domain/clubs/selectClub';
import type { ClubContext } from '@/domain/CommandContext';
import { formatCount } from '@/domain/formatText';
import { isOwner } from '@/domain/permissions';
import { isClubZoneId } from '@/domain/records/zoneIds';
import { listValues } from '@/domain/records/ZoneRecords';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { readValue } from '@/services/storage/readValue';
import type { Replica } from '@/sync/Replica';
import { parseJson } from '@/sync/SyncRecord';
import type { AccountState, AppStore } from './store';

type Notices = AccountState['removalNotices'];

const noticesSchema = z.record(z.string(), z.string()).catch({});

function getNoticesKey(userId: string): string {
  return `notices/${userId}`;
}

export async function loadRemovalNotices(
  storage: KeyValueStorage,
  userId: string,
): Promise<Notices> {
  return noticesSchema.parse(parseJson(await readValue(storage, getNoticesKey(userId))));
}

function setRemovalNotices(
  storage: KeyValueStorage,
  store: AppStore,
  removalNotices: Notices,
): Promise<void> {
  const key = getNoticesKey(store.getState().userId);
  store.setState({ removalNotices });
  return storage.setMany({ [key]: JSON.stringify(removalNotices) });
}

export function addRemovalNotice(
  storage: KeyValueStorage,
  store: AppStore,
  zoneId: string,
  message: string,
): Promise<void> {
  return setRemovalNotices(storage, store, {
    ...store.getState().removalNotices,
    [zoneId]: message,
  });
}

export async function deleteRemovalNotice(
  storage: KeyValueStorage,
  store: AppStore,
  zoneId: string,
): Promise<void> {
  const { [zoneId]: message, ...otherNotices } = store.getState().removalNotices;
  if (message !== undefined) await setRemovalNotices(storage, store, otherNotices);
}

function summarizeRemoval(context: ClubContext, zoneId: string): string | null {
  const { records, userId } = context;
  if (!isClubZoneId(zoneId)) {
    const hasNotes = listValues(records.privateNote).some((notes) => notes.size > 0);
    return hasNotes ? 'Your private notes were deleted from your cloud account.' : null;
  }
  if (getMembershipStatus(records, userId) !== 'member') return null;
  const name = selectClub(records)?.name;
  return isOwner(context)
    ? `${name} was deleted from your cloud account.`
    : `You're no longer in ${name}. The club was deleted, or you were removed.`;
}

/** The notice for a zone that is about to be removed, or `null` if the user saw nothing of it. */
export function describeRemoval(replica: Replica, zoneId: string): string | null {
  const context = { records: replica.getRecords(zoneId), userId: replica.userId };
  const summary = summarizeRemoval(context, zoneId);
  const lostCount = replica.getQueueLength(zoneId);
  return summary && lostCount > 0
    ? `${summary} ${formatCount(lostCount, 'change')} couldn't be uploaded.`
    : summary;
}
