import { CloudError } from '../../src/services/cloudSync/CloudError';
import type { ChangePage, CloudRecord, CloudZone } from '../../src/services/cloudSync/CloudSync';

type Zone = {
  ownerId: string;
  participantIds: string[];
  invitationCode: string | null;
  /** Accounts that left or were removed. They need a new invitation to return. */
  revokedIds: string[];
  /** The record at index `n` has version `n + 1`; a superseded record is `null`. */
  changeLog: ({ id: string; payload: string } | null)[];
  versions: Record<string, number>;
};

export type FakeCloudData = Record<string, Zone>;

const INVITATION_URL_PREFIX = 'https://cloud.example/share/';
const MAX_PAYLOAD_LENGTH = 1_000_000;

/** The server side of a cloud provider. Every method takes the calling account's `userId`. */
export class FakeCloud {
  readonly zones: FakeCloudData;
  pageSize = 200;
  private readonly listeners = new Set<() => void>();

  constructor(zones: FakeCloudData = {}) {
    this.zones = zones;
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  listZones(userId: string): CloudZone[] {
    return Object.entries(this.zones)
      .filter(([, zone]) => zone.participantIds.includes(userId))
      .map(([zoneId, zone]) => ({ zoneId, isOwner: zone.ownerId === userId }));
  }

  createZone(userId: string, zoneId: string): void {
    this.zones[zoneId] ??= {
      ownerId: userId,
      participantIds: [userId],
      invitationCode: null,
      revokedIds: [],
      changeLog: [],
      versions: {},
    };
    this.notifyListeners();
  }

  deleteZone(userId: string, zoneId: string): void {
    this.getOwnedZone(userId, zoneId);
    delete this.zones[zoneId];
    this.notifyListeners();
  }

  pushChanges(
    userId: string,
    zoneId: string,
    records: CloudRecord[],
  ): { versions: Record<string, string> } {
    const zone = this.getZone(userId, zoneId);
    for (const { id, payload, version } of records) {
      if (payload.length > MAX_PAYLOAD_LENGTH) {
        throw new CloudError('tooLarge', `Record ${id} has ${payload.length} characters.`);
      }
      if (version !== (zone.versions[id]?.toString() ?? null)) {
        throw new CloudError('conflict', `Record ${id} is not at version ${version}.`);
      }
    }
    const versions: Record<string, string> = {};
    for (const { id, payload } of records) {
      const previousVersion = zone.versions[id];
      if (previousVersion) zone.changeLog[previousVersion - 1] = null;
      zone.versions[id] = zone.changeLog.push({ id, payload });
      versions[id] = String(zone.versions[id]);
    }
    this.notifyListeners();
    return { versions };
  }

  pullChanges(userId: string, zoneId: string, sinceToken: string | null): ChangePage {
    const { changeLog } = this.getZone(userId, zoneId);
    // A token beyond the log belongs to an earlier zone with the same id, so it has expired.
    const start = Number(sinceToken) <= changeLog.length ? Number(sinceToken) : 0;
    const end = Math.min(start + this.pageSize, changeLog.length);
    const records = changeLog
      .slice(start, end)
      .flatMap((record, index) =>
        record ? [{ ...record, version: String(start + index + 1) }] : [],
      );
    return { records, token: String(end), hasMore: end < changeLog.length };
  }

  /** Returns the invitation URL. */
  shareZone(userId: string, zoneId: string): string {
    const zone = this.getOwnedZone(userId, zoneId);
    zone.invitationCode ??= zoneId.slice(-12);
    zone.revokedIds = [];
    this.notifyListeners();
    return INVITATION_URL_PREFIX + zone.invitationCode;
  }

  acceptShare(userId: string, url: string): { zoneId: string } {
    const [zoneId, zone] =
      Object.entries(this.zones).find(
        ([, { invitationCode }]) =>
          invitationCode && url === INVITATION_URL_PREFIX + invitationCode,
      ) ?? [];
    if (!zoneId || !zone) throw new CloudError('zoneNotFound', `No zone is shared at ${url}.`);
    if (zone.revokedIds.includes(userId)) {
      throw new CloudError('permissionDenied', `The invitation of ${userId} was revoked.`);
    }
    if (!zone.participantIds.includes(userId)) zone.participantIds.push(userId);
    this.notifyListeners();
    return { zoneId };
  }

  listParticipantIds(userId: string, zoneId: string): string[] {
    return [...this.getZone(userId, zoneId).participantIds];
  }

  removeParticipant(userId: string, zoneId: string, participantId: string): void {
    const zone =
      participantId === userId ? this.getZone(userId, zoneId) : this.getOwnedZone(userId, zoneId);
    if (participantId === zone.ownerId) {
      throw new CloudError('permissionDenied', `The owner cannot leave zone ${zoneId}.`);
    }
    zone.participantIds = zone.participantIds.filter((id) => id !== participantId);
    zone.revokedIds.push(participantId);
    this.notifyListeners();
  }

  private getZone(userId: string, zoneId: string): Zone {
    const zone = this.zones[zoneId];
    if (!zone?.participantIds.includes(userId)) {
      throw new CloudError('zoneNotFound', `Account ${userId} has no zone ${zoneId}.`);
    }
    return zone;
  }

  private getOwnedZone(userId: string, zoneId: string): Zone {
    const zone = this.getZone(userId, zoneId);
    if (zone.ownerId !== userId) {
      throw new CloudError('permissionDenied', `Account ${userId} does not own zone ${zoneId}.`);
    }
    return zone;
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
