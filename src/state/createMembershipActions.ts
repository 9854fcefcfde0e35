import { leaveClub, markAccessRevoked } from '@/domain/clubs/clubCommands';
import { createClubNameConfirmationSchema, inviteeEmailSchema } from '@/domain/clubs/clubInput';
import { getMembershipStatus, selectClub } from '@/domain/clubs/selectClub';
import { assertOwner } from '@/domain/permissions';
import { isClubZoneId } from '@/domain/records/zoneIds';
import { assertRule } from '@/domain/UserFacingError';
import { parseInput } from '@/domain/validation';
import { hasCloudErrorCode, type CloudErrorCode } from '@/services/cloudSync/CloudError';
import { getCommandContext, writeCommand } from '@/sync/SyncScope';
import { syncZone } from '@/sync/syncZone';
import { ZoneTransfer } from '@/sync/ZoneTransfer';
import type { EditActions } from './createEditActions';
import type { Session } from './Session';
import type { SessionManager } from './SessionManager';

export type InvitationOutcome =
  | { status: 'joined' | 'alreadyMember'; clubId: string }
  | { status: 'invalid' | 'offline' | 'cancelled' };

/** Actions that change who can access a club. Each waits for the network. */
export type MembershipActions = {
  inviteMember(clubId: string, inviteeEmail?: string): Promise<void>;
  acceptInvitation(url: string): Promise<InvitationOutcome>;
  removeMember(clubId: string, memberId: string): Promise<void>;
  /** Uploads queued edits first. If some remain, leaves only when `discardQueued` is set. */
  leaveClub(
    clubId: string,
    options?: { discardQueued: boolean },
  ): Promise<{ hasLeft: boolean; queuedCount: number }>;
  deleteClub(clubId: string, typedName: string): Promise<void>;
};

function ignoreCloudErrors(...codes: CloudErrorCode[]): (error: unknown) => void {
  return (error) => {
    if (!hasCloudErrorCode(error, ...codes)) throw error;
  };
}

async function downloadInvitedClub(session: Session, url: string): Promise<InvitationOutcome> {
  const { cloud, replica } = session;
  try {
    const { zoneId: clubId } = await cloud.send((cloudSync) => cloudSync.acceptShare(url));
    if (!isClubZoneId(clubId)) return { status: 'invalid' };
    await new ZoneTransfer(clubId, replica, cloud).pull();
    const membership = getMembershipStatus(replica.getRecords(clubId), replica.userId);
    if (membership === 'hidden') return { status: 'invalid' };
    return { status: membership === 'member' ? 'alreadyMember' : 'joined', clubId };
  } catch (error) {
    if (hasCloudErrorCode(error, 'zoneNotFound', 'permissionDenied')) return { status: 'invalid' };
    if (hasCloudErrorCode(error, 'offline')) return { status: 'offline' };
    if (hasCloudErrorCode(error, 'cancelled')) return { status: 'cancelled' };
    throw error;
  }
}

/** Tells the club that the user left, and gives up cloud access. Either one alone is sufficient. */
async function revokeOwnMembership(session: Session, clubId: string): Promise<void> {
  const { cloud, replica } = session;
  const context = getCommandContext(session, clubId);
  const changes = leaveClub(context);
  const isAnnounced = await new ZoneTransfer(clubId, replica, cloud)
    .pushDirectly(changes, context.now)
    .then(
      () => true,
      () => false,
    );
  try {
    await cloud.send((cloudSync) => cloudSync.removeParticipant(clubId, replica.userId));
  } catch (error) {
    if (!isAnnounced && !hasCloudErrorCode(error, 'zoneNotFound')) throw error;
  }
  await replica.removeZone(clubId);
}

export function createMembershipActions(
  sessions: SessionManager,
  edits: EditActions,
): MembershipActions {
  function runExclusive<Result>(task: (session: Session) => Promise<Result>): Promise<Result> {
    const session = sessions.getSession();
    return session.engine.runExclusive(() => task(session));
  }

  return {
    async inviteMember(clubId, inviteeEmail) {
      const session = sessions.getSession();
      const context = getCommandContext(session, clubId);
      assertOwner(context);
      const options = {
        title: selectClub(context.records)?.name ?? '',
        ...(inviteeEmail === undefined
          ? {}
          : { inviteeEmail: parseInput(inviteeEmailSchema, inviteeEmail) }),
      };
      // The invitee must find the club in the zone. The sharing sheet itself must not block syncing.
      await runExclusive(() => syncZone(session, clubId));
      await session.cloud.send((cloudSync) => cloudSync.shareZone(clubId, options));
      void sessions.sync();
    },

    async acceptInvitation(url) {
      // On a cold start, the invitation can arrive before the account's data has loaded.
      await sessions.refreshAccount();
      const outcome = await runExclusive((session) => downloadInvitedClub(session, url));
      if (outcome.status === 'joined') await edits.joinClub(outcome.clubId);
      return outcome;
    },

    async removeMember(clubId, memberId) {
      await runExclusive(async (session) => {
        const context = getCommandContext(session, clubId);
        assertOwner(context);
        assertRule(memberId !== context.userId, "The owner can't be removed");
        await session.cloud.send((cloudSync) => cloudSync.removeParticipant(clubId, memberId));
        await writeCommand(session, clubId, (latestContext) =>
          markAccessRevoked(latestContext, [memberId]),
        );
      });
      void sessions.sync();
    },

    leaveClub: async (clubId, options) =>
      runExclusive(async (session) => {
        // A failed upload is reported through the length of the queue.
        await syncZone(session, clubId).catch(() => {});
        const queuedCount = session.replica.getQueueLength(clubId);
        if (queuedCount > 0 && !options?.discardQueued) return { hasLeft: false, queuedCount };
        await revokeOwnMembership(session, clubId);
        return { hasLeft: true, queuedCount };
      }),

    deleteClub: async (clubId, typedName) =>
      runExclusive(async (session) => {
        const context = getCommandContext(session, clubId);
        assertOwner(context);
        const clubName = selectClub(context.records)?.name ?? '';
        parseInput(createClubNameConfirmationSchema(clubName), typedName);
        await session.cloud
          .send((cloudSync) => cloudSync.deleteZone(clubId))
          .catch(ignoreCloudErrors('zoneNotFound'));
        await session.replica.removeZone(clubId);
      }),
  };
}
