import { getMembershipStatus, selectClub } from '@/domain/clubs/selectClub';
import { isOwner } from '@/domain/permissions';
import { formatCount } from '@/domain/formatText';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { Replica } from '@/sync/Replica';
import { parseJson } from '@/sync/SyncRecord';
import type { AccountState } from './store';

type Notices = AccountState['removalNotices'];

function getNoticesKey(userId: string): string {
  return `notices/${userId}`;
}

export async function loadRemovalNotices(
  storage: KeyValueStorage,
  userId: string,
): Promise<Notices> {
  const key = getNoticesKey(userId);
  return (parseJson((await storage.getMany([key]))[key]) as Notices | undefined) ?? {};
}

export function saveRemovalNotices(
  storage: KeyValueStorage,
  userId: string,
  notices: Notices,
): Promise<void> {
  return storage.setMany({ [getNoticesKey(userId)]: JSON.stringify(notices) });
}

/** The notice for a zone that is about to be removed, or `null` if it was not a listed club. */
export function describeRemoval(replica: Replica, zoneId: string): string | null {
  const records = replica.getRecords(zoneId);
  const { userId } = replica;
  if (getMembershipStatus(records, userId) !== 'member') return null;
  const name = selectClub(records)?.name;
  const summary = isOwner({ records, userId })
    ? `${name} was deleted from your cloud account.`
    : `You're no longer in ${name}. The club was deleted, or you were removed.`;
  const lostCount = replica.getQueueLength(zoneId);
  return lostCount > 0
    ? `${summary} ${formatCount(lostCount, 'change')} couldn't be uploaded.`
    : summary;
}
