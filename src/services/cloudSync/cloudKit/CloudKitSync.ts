import { isClubZoneId } from '@/domain/records/zoneIds';
import { CloudError } from '../CloudError';
import type {
  ChangePage,
  CloudEventListener,
  CloudRecord,
  CloudSync,
  CloudZone,
} from '../CloudSync';
import type { NativeZone, Spec } from '../specs/NativeCloudKitIOS';
import { acceptInvitation } from './acceptInvitation';
import { CloudKitAccount } from './CloudKitAccount';
import type { CloudKitDependencies } from './CloudKitDependencies';
import { toCloudError } from './cloudKitErrors';
import { CloudKitEvents } from './CloudKitEvents';
import { fetchParticipantIds, revokeParticipant } from './cloudKitParticipants';
import { pullRecords, pushRecords } from './cloudKitRecords';
import { CloudKitZones, isOwnZone, requireOwnZone } from './CloudKitZones';

type Session = { userId: string; zones: CloudKitZones };

/** `CloudSync` over the private and shared databases of the user's iCloud account. */
export class CloudKitSync implements CloudSync {
  readonly requiresInviteeEmail = false;
  private readonly native: Spec;
  private readonly events: CloudKitEvents;
  private readonly account: CloudKitAccount;
  private session: Session | null = null;

  constructor(private readonly dependencies: CloudKitDependencies) {
    this.native = dependencies.native;
    this.events = new CloudKitEvents(dependencies.native);
    this.account = new CloudKitAccount(dependencies, () => {
      void this.events.emitEvent({ type: 'accountChanged' });
    });
  }

  async getAccount(): Promise<{ userId: string } | null> {
    try {
      const userId = await this.account.getUserId();
      return userId === null ? null : { userId };
    } catch (error) {
      throw toCloudError(error);
    }
  }

  listZones(): Promise<CloudZone[]> {
    return this.runInSession(async ({ zones }) =>
      [...(await zones.fetchZones())].map(([zoneId, zone]) => ({
        zoneId,
        isOwner: isOwnZone(zone),
      })),
    );
  }

  createZone(zoneId: string): Promise<void> {
    return this.runInSession(({ zones }) => zones.createZone(zoneId));
  }

  deleteZone(zoneId: string): Promise<void> {
    return this.runInZone(zoneId, async (zone, { zones }) => {
      requireOwnZone(zone);
      await this.native.deleteZone(zoneId);
      zones.evictZone(zoneId);
    });
  }

  pushChanges(
    zoneId: string,
    records: CloudRecord[],
  ): Promise<{ versions: Record<string, string> }> {
    return this.runInZone(zoneId, (zone) => pushRecords(this.native, zone, records));
  }

  pullChanges(zoneId: string, sinceToken: string | null): Promise<ChangePage> {
    return this.runInZone(zoneId, (zone) => pullRecords(this.native, zone, sinceToken));
  }

  shareZone(zoneId: string, { title }: { title: string }): Promise<void> {
    return this.runInZone(zoneId, async (zone) => {
      requireOwnZone(zone);
      if (!isClubZoneId(zoneId)) {
        throw new CloudError('permissionDenied', `Zone ${zoneId} is not a club.`);
      }
      await this.native.presentShare(zoneId, title);
    });
  }

  acceptShare(url: string): Promise<{ zoneId: string }> {
    return this.runInSession(async ({ zones }) => ({
      zoneId: await acceptInvitation(this.dependencies, zones, url),
    }));
  }

  listParticipantIds(zoneId: string): Promise<string[]> {
    return this.runInZone(zoneId, (zone, { userId }) =>
      fetchParticipantIds(this.native, zone, userId),
    );
  }

  removeParticipant(zoneId: string, userId: string): Promise<void> {
    return this.runInZone(zoneId, async (zone, session) => {
      if (userId !== session.userId) {
        requireOwnZone(zone);
        await revokeParticipant(this.native, zoneId, userId);
      } else if (isOwnZone(zone)) {
        throw new CloudError('permissionDenied', `The owner cannot leave zone ${zoneId}.`);
      } else {
        await this.native.leaveShare(zoneId, zone.ownerName);
        session.zones.evictZone(zoneId);
      }
    });
  }

  addListener(listener: CloudEventListener): () => void {
    return this.events.addListener(listener);
  }

  private async runInSession<Result>(
    operation: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await this.account.runAsUser((userId) => {
        if (this.session?.userId !== userId) {
          this.session = { userId, zones: new CloudKitZones(this.native) };
        }
        return operation(this.session);
      });
    } catch (error) {
      throw toCloudError(error);
    }
  }

  private runInZone<Result>(
    zoneId: string,
    operation: (zone: NativeZone, session: Session) => Promise<Result>,
  ): Promise<Result> {
    return this.runInSession((session) =>
      session.zones.runInZone(zoneId, (zone) => operation(zone, session)),
    );
  }
}
