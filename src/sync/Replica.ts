import type { Change } from '@/domain/records/Change';
import { listValues, type ZoneRecords } from '@/domain/records/ZoneRecords';
import { getPrivateZoneId } from '@/domain/records/zoneIds';
import type { CloudRecord } from '@/services/cloudSync/CloudSync';
import { createMutex } from '@/services/concurrency';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { attachImageData, detachImageData, isCoverImage } from './coverImageData';
import { LocalZone, type ZoneState } from './LocalZone';
import { mergeEntry, type Entry } from './mergeEntry';
import { ReplicaStorage, type EntryUpdate } from './ReplicaStorage';
import { createRecord, getCloudId, parseRecord } from './SyncRecord';

export type Upload = CloudRecord & { sequence: number | null };

/**
 * One account's local copy of its zones, and their upload queues. Modifications run one at a time,
 * and memory changes only after the storage write has succeeded.
 */
export class Replica {
  readonly userId: string;
  /** Called after the records or the upload queues change. */
  onChange: () => void = () => {};
  private readonly storage: ReplicaStorage;
  private readonly zones: Map<string, LocalZone>;
  private readonly mutex = createMutex();
  private lastSequence = 0;
  private hasUnpublishedChanges = false;
  private isClosed = false;

  private constructor(storage: ReplicaStorage, userId: string, zones: Map<string, LocalZone>) {
    this.storage = storage;
    this.userId = userId;
    this.zones = zones;
    for (const { queue } of zones.values()) {
      for (const { sequence } of queue.values()) {
        this.lastSequence = Math.max(this.lastSequence, sequence ?? 0);
      }
    }
  }

  static async load(keyValueStorage: KeyValueStorage, userId: string): Promise<Replica> {
    const storage = new ReplicaStorage(keyValueStorage, userId);
    return new Replica(storage, userId, await storage.loadZones());
  }

  /** Waits for the writes already requested, and rejects later ones. */
  close(): Promise<void> {
    this.onChange = () => {};
    return this.mutex(async () => {
      this.isClosed = true;
    });
  }

  listZoneIds(): string[] {
    return Array.from(this.zones.keys());
  }

  getRecords(zoneId: string): ZoneRecords {
    return this.getZone(zoneId).getRecords();
  }

  getZoneState(zoneId: string): ZoneState {
    return this.getZone(zoneId).state;
  }

  getQueueLength(zoneId: string): number {
    return this.getZone(zoneId).queue.size;
  }

  isQueued(zoneId: string, record: { type: string; id: string }): boolean {
    return typeof this.findEntry(zoneId, getCloudId(record))?.sequence === 'number';
  }

  readCoverImage(zoneId: string, bookId: string): Promise<string | null> {
    return this.storage.readImage(zoneId, getCloudId({ type: 'coverImage', id: bookId }));
  }

  /**
   * Stores and queues the result of `getChanges`, which runs after all earlier writes. A private
   * note always goes to the account's own zone, whatever `clubId` is.
   */
  write(clubId: string, now: number, getChanges: () => Change[]): Promise<void> {
    return this.runExclusive(async () => {
      const updates = getChanges().map((change) => {
        const zoneId = change.type === 'privateNote' ? getPrivateZoneId(this.userId) : clubId;
        const cloudId = getCloudId(change);
        const previous = this.findEntry(zoneId, cloudId);
        const { record, dataUri } = detachImageData(
          createRecord(change, previous?.record, this.userId, now),
        );
        const entry = { record, version: previous?.version ?? null, sequence: ++this.lastSequence };
        return { zoneId, cloudId, entry, dataUri };
      });
      await this.commitUpdates(updates);
      this.publishChanges();
    });
  }

  /** Encodes `change` for a push that bypasses the queue. Nothing is stored. */
  encodeChange(zoneId: string, change: Change, now: number): CloudRecord {
    const id = getCloudId(change);
    const previous = this.findEntry(zoneId, id);
    const payload = JSON.stringify(createRecord(change, previous?.record, this.userId, now));
    return { id, payload, version: previous?.version ?? null };
  }

  /**
   * Merges records that are in the cloud, then stores `newToken` if it is given. The caller calls
   * `publishChanges` after its last page.
   */
  merge(zoneId: string, cloudRecords: CloudRecord[], newToken?: string): Promise<void> {
    return this.runExclusive(async () => {
      const updates: EntryUpdate[] = [];
      for (const { id: cloudId, payload, version } of cloudRecords) {
        const local = this.findEntry(zoneId, cloudId);
        if (local?.version === version) continue;
        const { record, dataUri } = detachImageData(parseRecord(cloudId, payload));
        const entry = mergeEntry(local, record, version, ++this.lastSequence);
        const isReplaced = entry.record === record;
        updates.push({ zoneId, cloudId, entry, dataUri: isReplaced ? dataUri : undefined });
      }
      const { isUploaded, token } = this.getZoneState(zoneId);
      const state = { isUploaded: true, token: newToken ?? token };
      // The stored token stays valid after an empty page, so an idle sync writes nothing.
      const mustStoreState = !isUploaded || (cloudRecords.length > 0 && state.token !== token);
      await this.commitUpdates(updates, mustStoreState ? { id: zoneId, state } : undefined);
      this.addZone(zoneId).state = state;
    });
  }

  markUploaded(zoneId: string): Promise<void> {
    return this.merge(zoneId, []);
  }

  publishChanges(): void {
    if (!this.hasUnpublishedChanges) return;
    this.hasUnpublishedChanges = false;
    this.onChange();
  }

  /** The oldest `maxCount` queued records. */
  readUploads(zoneId: string, maxCount: number): Promise<Upload[]> {
    return this.runExclusive(async () => {
      const entries = listValues(this.getZone(zoneId).queue)
        .sort((first, second) => (first.sequence ?? 0) - (second.sequence ?? 0))
        .slice(0, maxCount);
      const uploads: Upload[] = [];
      for (const { record, version, sequence } of entries) {
        if (!record) continue;
        const dataUri = isCoverImage(record) ? await this.readCoverImage(zoneId, record.id) : null;
        const payload = JSON.stringify(attachImageData(record, dataUri));
        uploads.push({ id: getCloudId(record), payload, version, sequence });
      }
      return uploads;
    });
  }

  /** Dequeues `uploads`, except those that were edited again during the push. */
  confirmUploads(
    zoneId: string,
    uploads: Upload[],
    versions: Record<string, string>,
  ): Promise<void> {
    return this.updateEntries(zoneId, uploads, (entry, { id, sequence }) => ({
      record: entry.record,
      version: versions[id] ?? null,
      sequence: entry.sequence === sequence ? null : entry.sequence,
    }));
  }

  /** Makes the next push create `uploads`, which the cloud does not have. */
  clearVersions(zoneId: string, uploads: Upload[]): Promise<void> {
    return this.updateEntries(zoneId, uploads, (entry) => ({ ...entry, version: null }));
  }

  removeZone(zoneId: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.storage.removeZone(zoneId);
      this.zones.delete(zoneId);
      this.onChange();
    });
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex(() => {
      if (this.isClosed) throw new Error(`The replica of account ${this.userId} is closed.`);
      return task();
    });
  }

  private updateEntries(
    zoneId: string,
    uploads: Upload[],
    getUpdatedEntry: (entry: Entry, upload: Upload) => Entry,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const updates = uploads.flatMap((upload) => {
        const entry = this.findEntry(zoneId, upload.id);
        return entry ? { zoneId, cloudId: upload.id, entry: getUpdatedEntry(entry, upload) } : [];
      });
      await this.commitUpdates(updates);
      this.publishChanges();
    });
  }

  private async commitUpdates(
    updates: EntryUpdate[],
    zone?: { id: string; state: ZoneState },
  ): Promise<void> {
    if (updates.length === 0 && !zone) return;
    await this.storage.writeUpdates(updates, zone);
    for (const { zoneId, cloudId, entry } of updates) {
      this.addZone(zoneId).setEntry(this.storage.getKey('record', zoneId, cloudId), entry);
      this.hasUnpublishedChanges = true;
    }
  }

  private findEntry(zoneId: string, cloudId: string): Entry | undefined {
    return this.zones.get(zoneId)?.entries.get(this.storage.getKey('record', zoneId, cloudId));
  }

  private getZone(zoneId: string): LocalZone {
    return this.zones.get(zoneId) ?? new LocalZone();
  }

  private addZone(zoneId: string): LocalZone {
    const zone = this.getZone(zoneId);
    this.zones.set(zoneId, zone);
    return zone;
  }
}
