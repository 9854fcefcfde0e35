import type { Change } from '@/domain/records/Change';
import { applyChanges, listValues, type ZoneRecords } from '@/domain/records/ZoneRecords';
import { getPrivateZoneId } from '@/domain/records/zoneIds';
import type { CloudRecord } from '@/services/cloudSync/CloudSync';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createMutex } from './concurrency';
import { attachImageData, detachImageData, isCoverImage } from './coverImageData';
import { createLocalZone, loadZones, type LocalZone, type ZoneState } from './loadZones';
import { mergeEntry, type Entry } from './mergeEntry';
import { getStorageKey, KEY_KINDS, type KeyKind } from './storageKeys';
import { createRecord, getCloudId, parseRecord } from './SyncRecord';

export type Upload = CloudRecord & { sequence: number | null };

/** `dataUri` is the cover photo to store beside the entry; `undefined` leaves it unchanged. */
type EntryUpdate = { zoneId: string; cloudId: string; entry: Entry; dataUri?: string | undefined };

/**
 * One account's local copy of its zones, and their upload queues. Every modification is one atomic
 * storage write, and memory changes only after that write has succeeded.
 */
export class Replica {
  readonly userId: string;
  /** Called after the records or the upload queues change. */
  onChange: () => void = () => {};
  private readonly storage: KeyValueStorage;
  private readonly zones: Map<string, LocalZone>;
  private readonly mutex = createMutex();
  private lastSequence = 0;
  private isClosed = false;

  private constructor(storage: KeyValueStorage, userId: string, zones: Map<string, LocalZone>) {
    this.storage = storage;
    this.userId = userId;
    this.zones = zones;
    for (const { queue } of zones.values()) {
      for (const { sequence } of queue.values())
        this.lastSequence = Math.max(this.lastSequence, sequence ?? 0);
    }
  }

  static async load(storage: KeyValueStorage, userId: string): Promise<Replica> {
    return new Replica(storage, userId, await loadZones(storage, userId));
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
    return this.getZone(zoneId).records;
  }

  getZoneState(zoneId: string): ZoneState {
    return this.getZone(zoneId).state;
  }

  getQueueLength(zoneId: string): number {
    return this.getZone(zoneId).queue.size;
  }

  isQueued(zoneId: string, record: { type: string; id: string }): boolean {
    return this.getZone(zoneId).queue.has(this.getKey('record', zoneId, getCloudId(record)));
  }

  async readCoverImage(zoneId: string, bookId: string): Promise<string | null> {
    const key = this.getKey('image', zoneId, getCloudId({ type: 'coverImage', id: bookId }));
    return (await this.storage.getMany([key]))[key] || null;
  }

  /**
   * Stores and queues the result of `getChanges`, which runs after all earlier writes. A private
   * note always goes to the account's own zone, whatever `clubId` is.
   */
  write(clubId: string, now: number, getChanges: () => Change[]): Promise<void> {
    return this.runExclusive(() =>
      this.commitUpdates(
        getChanges().map((change) => {
          const zoneId = change.type === 'privateNote' ? getPrivateZoneId(this.userId) : clubId;
          const cloudId = getCloudId(change);
          const previous = this.findEntry(zoneId, cloudId);
          const { record, dataUri } = detachImageData(
            createRecord(change, previous?.record, this.userId, now),
          );
          const entry = {
            record,
            version: previous?.version ?? null,
            sequence: ++this.lastSequence,
          };
          return { zoneId, cloudId, entry, dataUri };
        }),
      ),
    );
  }

  /** Encodes `change` for a push that bypasses the queue. Nothing is stored. */
  encodeChange(zoneId: string, change: Change, now: number): CloudRecord {
    const id = getCloudId(change);
    const previous = this.findEntry(zoneId, id);
    const payload = JSON.stringify(createRecord(change, previous?.record, this.userId, now));
    return { id, payload, version: previous?.version ?? null };
  }

  /** Merges records that are in the cloud, and stores `token` in the same write. */
  merge(zoneId: string, cloudRecords: CloudRecord[], token: string | null): Promise<void> {
    return this.runExclusive(async () => {
      const updates: EntryUpdate[] = [];
      for (const { id: cloudId, payload, version } of cloudRecords) {
        const local = this.findEntry(zoneId, cloudId);
        if (local?.version === version) continue;
        const { record, dataUri } = detachImageData(parseRecord(cloudId, payload));
        const entry = mergeEntry(local, record, version, ++this.lastSequence);
        updates.push({
          zoneId,
          cloudId,
          entry,
          dataUri: entry.record === record ? dataUri : undefined,
        });
      }
      const state = { isUploaded: true, token };
      const isNewZone = !this.getZoneState(zoneId).isUploaded;
      // The stored token stays valid after an empty page, so an idle sync writes nothing.
      const mustStore =
        isNewZone ||
        updates.length > 0 ||
        (cloudRecords.length > 0 && token !== this.getZoneState(zoneId).token);
      await this.commitUpdates(
        updates,
        mustStore ? { [this.getKey('zone', zoneId)]: JSON.stringify(state) } : {},
      );
      this.addZone(zoneId).state = state;
    });
  }

  markUploaded(zoneId: string): Promise<void> {
    return this.merge(zoneId, [], this.getZoneState(zoneId).token);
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
        uploads.push({
          id: getCloudId(record),
          payload: JSON.stringify(attachImageData(record, dataUri)),
          version,
          sequence,
        });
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
    return this.runExclusive(() =>
      this.commitUpdates(
        uploads.flatMap(({ id: cloudId, sequence: uploadedSequence }) => {
          const local = this.findEntry(zoneId, cloudId);
          if (!local) return [];
          const sequence = local.sequence === uploadedSequence ? null : local.sequence;
          return {
            zoneId,
            cloudId,
            entry: { record: local.record, version: versions[cloudId] ?? null, sequence },
          };
        }),
      ),
    );
  }

  removeZone(zoneId: string): Promise<void> {
    return this.runExclusive(async () => {
      const prefixes = KEY_KINDS.map((kind) => this.getKey(kind, zoneId));
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(
        keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix))),
      );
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

  private async commitUpdates(
    updates: EntryUpdate[],
    values: Record<string, string> = {},
  ): Promise<void> {
    if (updates.length === 0 && Object.keys(values).length === 0) return;
    const keyedUpdates = updates.map(({ zoneId, cloudId, entry, dataUri }) => {
      const key = this.getKey('record', zoneId, cloudId);
      values[key] = JSON.stringify(entry);
      if (dataUri !== undefined && isCoverImage(entry.record))
        values[this.getKey('image', zoneId, cloudId)] = dataUri;
      return { zoneId, key, entry };
    });
    await this.storage.setMany(values);

    for (const zoneId of new Set(updates.map((update) => update.zoneId))) {
      const zone = this.addZone(zoneId);
      const changedRecords = [];
      for (const { key, entry } of keyedUpdates.filter((update) => update.zoneId === zoneId)) {
        if (entry.record && entry.record !== zone.entries.get(key)?.record)
          changedRecords.push(entry.record);
        zone.entries.set(key, entry);
        if (entry.sequence === null) zone.queue.delete(key);
        else zone.queue.set(key, entry);
      }
      if (changedRecords.length > 0) zone.records = applyChanges(zone.records, changedRecords);
    }
    this.onChange();
  }

  private getKey(kind: KeyKind, zoneId: string, cloudId?: string): string {
    return getStorageKey(kind, this.userId, zoneId, cloudId);
  }

  private findEntry(zoneId: string, cloudId: string): Entry | undefined {
    return this.zones.get(zoneId)?.entries.get(this.getKey('record', zoneId, cloudId));
  }

  private getZone(zoneId: string): LocalZone {
    return this.zones.get(zoneId) ?? createLocalZone();
  }

  private addZone(zoneId: string): LocalZone {
    const zone = this.getZone(zoneId);
    this.zones.set(zoneId, zone);
    return zone;
  }
}
