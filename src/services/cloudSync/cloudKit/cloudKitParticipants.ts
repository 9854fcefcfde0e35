import { CloudError } from '../CloudError';
import type { NativeParticipant, NativeZone, Spec } from '../specs/NativeCloudKitIOS';
import { hasOnlyCloudKitCodes } from './cloudKitErrors';
import { CURRENT_USER_NAME, isOwnZone } from './CloudKitZones';

/** Raw values of `CKShare.ParticipantAcceptanceStatus`. */
export const AcceptanceStatus = { unknown: 0, pending: 1, accepted: 2, removed: 3 } as const;

const MAX_REMOVAL_ATTEMPTS = 3;

async function fetchParticipants(native: Spec, zone: NativeZone): Promise<NativeParticipant[]> {
  try {
    return await native.fetchParticipants(zone.zoneName, zone.ownerName);
  } catch (error) {
    // An own zone has no share record before the first invitation and after sharing stops.
    if (isOwnZone(zone) && hasOnlyCloudKitCodes(error, 'unknownItem')) return [];
    throw error;
  }
}

/** Rejects if a participant cannot be identified, because callers treat omission as removal. */
export async function fetchParticipantIds(
  native: Spec,
  zone: NativeZone,
  currentUserId: string,
): Promise<string[]> {
  const userIds = [zone.ownerName];
  for (const { userId, isOwner, status } of await fetchParticipants(native, zone)) {
    if (isOwner || status === AcceptanceStatus.pending || status === AcceptanceStatus.removed) {
      continue;
    }
    if (userId === null || status !== AcceptanceStatus.accepted) {
      throw new CloudError(
        'unknown',
        `A participant of zone ${zone.zoneName} has userId ${userId} and status ${status}.`,
      );
    }
    userIds.push(userId);
  }
  return userIds.map((userId) => (userId === CURRENT_USER_NAME ? currentUserId : userId));
}

/** Retries when the share changes between the native fetch and save. */
export async function revokeParticipant(
  native: Spec,
  zoneName: string,
  userId: string,
): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await native.removeParticipant(zoneName, userId);
    } catch (error) {
      if (hasOnlyCloudKitCodes(error, 'unknownItem')) return;
      const isConflict = hasOnlyCloudKitCodes(error, 'serverRecordChanged');
      if (!isConflict || attempt === MAX_REMOVAL_ATTEMPTS) throw error;
    }
  }
}
