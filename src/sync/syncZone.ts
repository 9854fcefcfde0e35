import { markAccessRevoked } from '@/domain/clubs/clubCommands';
import { isOwner } from '@/domain/permissions';
import { createPollResult } from '@/domain/polls/createPollResult';
import { listPollsAwaitingCount } from '@/domain/polls/selectPolls';
import { putRecord } from '@/domain/records/Change';
import { listValues } from '@/domain/records/ZoneRecords';
import { hasCloudErrorCode } from '@/services/cloudSync/CloudError';
import { getCommandContext, writeCommand, type SyncScope } from './SyncScope';
import { ZoneTransfer } from './ZoneTransfer';

/**
 * On the owner's device: revokes the access of members who left, and records removals made in the
 * system sheet.
 */
async function reconcileMembers(scope: SyncScope, zoneId: string): Promise<void> {
  const context = getCommandContext(scope, zoneId);
  const members = listValues(context.records.member).filter(
    (member) =>
      member.id !== context.userId && (member.leftAt === null || member.isRevocationPending),
  );
  if (!isOwner(context) || members.length === 0) return;

  const participantIds = await scope.cloud.send((cloudSync) =>
    cloudSync.listParticipantIds(zoneId),
  );
  const revokedIds = members
    .filter((member) => member.isRevocationPending || !participantIds.includes(member.id))
    .map((member) => member.id);
  for (const memberId of revokedIds.filter((id) => participantIds.includes(id))) {
    await scope.cloud.send((cloudSync) => cloudSync.removeParticipant(zoneId, memberId));
  }
  await writeCommand(scope, zoneId, (latestContext) =>
    markAccessRevoked(latestContext, revokedIds),
  );
}

/** Counts each poll that has ended. The first result to reach the cloud is the only one ever shown. */
async function countEndedPolls(
  { replica, clock }: SyncScope,
  transfer: ZoneTransfer,
): Promise<void> {
  const { zoneId } = transfer;
  // The time is read before the pull, so that the pull includes every ballot uploaded by then.
  const now = clock.now();
  if (listPollsAwaitingCount(replica.getRecords(zoneId), now).length === 0) return;
  await transfer.pull();
  // A queued edit means that the local records differ from the cloud's. Its own sync will count.
  if (replica.getQueueLength(zoneId) > 0) return;

  const records = replica.getRecords(zoneId);
  for (const poll of listPollsAwaitingCount(records, now)) {
    try {
      await transfer.pushDirectly([putRecord('pollResult', createPollResult(records, poll))], now);
    } catch (error) {
      if (!hasCloudErrorCode(error, 'conflict')) throw error;
      await transfer.pull();
    }
  }
}

/** Brings one zone up to date in both directions. */
export async function syncZone(scope: SyncScope, zoneId: string): Promise<void> {
  const transfer = new ZoneTransfer(zoneId, scope.replica, scope.cloud);
  await transfer.createIfNew();
  await transfer.pull();
  await transfer.pushQueue();
  await reconcileMembers(scope, zoneId);
  await transfer.pushQueue();
  await countEndedPolls(scope, transfer);
}
