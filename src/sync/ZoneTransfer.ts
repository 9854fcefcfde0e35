import type { Change } from '@/domain/records/Change';
import { hasCloudErrorCode } from '@/services/cloudSync/CloudError';
import type { AccountCloud } from './AccountCloud';
import type { Replica, Upload } from './Replica';

const MAX_BATCH_SIZE = 100;
const MAX_CONFLICT_RETRIES = 5;

/** Moves one zone's records between the replica and the cloud. */
export class ZoneTransfer {
  readonly zoneId: string;
  private readonly replica: Replica;
  private readonly cloud: AccountCloud;

  constructor(zoneId: string, replica: Replica, cloud: AccountCloud) {
    this.zoneId = zoneId;
    this.replica = replica;
    this.cloud = cloud;
  }

  /** Creates the zone in the cloud, unless it has ever existed there. */
  async createIfNew(): Promise<void> {
    if (this.replica.getZoneState(this.zoneId).isUploaded) return;
    await this.cloud.send((cloudSync) => cloudSync.createZone(this.zoneId));
    await this.replica.markUploaded(this.zoneId);
  }

  /** Merges the changes since the stored token. */
  async pull(): Promise<void> {
    await this.pullSince(this.replica.getZoneState(this.zoneId).token);
  }

  /** Uploads the queue in order until it is empty. */
  async pushQueue(): Promise<void> {
    let batchSize = MAX_BATCH_SIZE;
    let conflictCount = 0;
    for (;;) {
      const uploads = await this.replica.readUploads(this.zoneId, batchSize);
      if (uploads.length === 0) return;
      try {
        const records = uploads.map(({ id, payload, version }) => ({ id, payload, version }));
        const { versions } = await this.cloud.send((cloudSync) =>
          cloudSync.pushChanges(this.zoneId, records),
        );
        await this.replica.confirmUploads(this.zoneId, uploads, versions);
      } catch (error) {
        if (hasCloudErrorCode(error, 'tooLarge') && uploads.length > 1) {
          batchSize = Math.ceil(uploads.length / 2);
        } else if (
          hasCloudErrorCode(error, 'conflict') &&
          ++conflictCount <= MAX_CONFLICT_RETRIES
        ) {
          await (conflictCount < MAX_CONFLICT_RETRIES ? this.pull() : this.repairVersions(uploads));
        } else {
          throw error;
        }
      }
    }
  }

  /** Writes `changes` to the cloud first. They appear locally only if the cloud accepted them. */
  async pushDirectly(changes: Change[], now: number): Promise<void> {
    const records = changes.map((change) => this.replica.encodeChange(this.zoneId, change, now));
    const { versions } = await this.cloud.send((cloudSync) =>
      cloudSync.pushChanges(this.zoneId, records),
    );
    await this.replica.merge(
      this.zoneId,
      records.map((record) => ({ ...record, version: versions[record.id] ?? null })),
    );
    this.replica.publishChanges();
  }

  /** Resolves with the ids of the pulled records. The store sees all pages as one change. */
  private async pullSince(sinceToken: string | null): Promise<string[]> {
    const pulledIds: string[] = [];
    let token = sinceToken;
    try {
      for (;;) {
        const page = await this.cloud.send((cloudSync) =>
          cloudSync.pullChanges(this.zoneId, token),
        );
        await this.replica.merge(this.zoneId, page.records, page.token);
        for (const { id } of page.records) pulledIds.push(id);
        if (!page.hasMore) return pulledIds;
        token = page.token;
      }
    } finally {
      this.replica.publishChanges();
    }
  }

  /**
   * Resolves a conflict that incremental pulls do not explain: the token skipped a version, or the
   * cloud lost one of `uploads`. Either would otherwise block the queue forever.
   */
  private async repairVersions(uploads: Upload[]): Promise<void> {
    const cloudIds = new Set(await this.pullSince(null));
    await this.replica.clearVersions(
      this.zoneId,
      uploads.filter(({ id }) => !cloudIds.has(id)),
    );
  }
}
