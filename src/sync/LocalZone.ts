import { applyChanges, EMPTY_ZONE_RECORDS, type ZoneRecords } from '@/domain/records/ZoneRecords';
import type { Entry } from './mergeEntry';
import type { SyncRecord } from './SyncRecord';

export type ZoneState = {
  /** Whether the zone has existed in the cloud. Such a zone is never created again. */
  isUploaded: boolean;
  token: string | null;
};

/** The in-memory copy of one zone's stored values. */
export class LocalZone {
  state: ZoneState = { isUploaded: false, token: null };
  /** By storage key. */
  readonly entries = new Map<string, Entry>();
  /** The subset of `entries` that is waiting to upload. */
  readonly queue = new Map<string, Entry>();
  private records = EMPTY_ZONE_RECORDS;
  /** Applied on the next read, so that a pull of many pages copies each table once. */
  private unappliedRecords: SyncRecord[] = [];

  getRecords(): ZoneRecords {
    if (this.unappliedRecords.length > 0) {
      this.records = applyChanges(this.records, this.unappliedRecords);
      this.unappliedRecords = [];
    }
    return this.records;
  }

  /** Requires that the zone has no entry at `key`. */
  addEntry(key: string, entry: Entry): void {
    this.entries.set(key, entry);
    if (entry.sequence !== null) this.queue.set(key, entry);
    if (entry.record) this.unappliedRecords.push(entry.record);
  }

  setEntry(key: string, entry: Entry): void {
    if (entry.record && entry.record !== this.entries.get(key)?.record) {
      this.unappliedRecords.push(entry.record);
    }
    this.entries.set(key, entry);
    if (entry.sequence === null) this.queue.delete(key);
    else this.queue.set(key, entry);
  }
}
