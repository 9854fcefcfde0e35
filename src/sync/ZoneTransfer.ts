import type { Change } from '@/domain/records/Change';
import { hasCloudErrorCode } from '@/services/cloudSync/CloudError';
import type { AccountCloud } from './AccountCloud';
import type { Replica } from './Replica';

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

  async pull(sinceToken = this.replica.getZoneState(this.zoneId).token): Promise<void> {
    const page = await this.cloud.send((cloudSync) =>
      cloudSync.pullChanges(this.zoneId, sinceToken),
    );
    await this.replica.merge(this.zoneId, page.records, page.token);
    if (page.hasMore) await this.pull(page.token);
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
          // The last retry pulls the whole zone, in case the token skipped the conflicting version.
          await this.pull(conflictCount === MAX_CONFLICT_RETRIES ? null : undefined);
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
      this.replica.getZoneState(this.zoneId).token,
    );
  }
}
