import { MAX_BATCH_SIZE } from '@/services/storage/createBatchedStorage';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { readValue } from '@/services/storage/readValue';
import { isCoverImage } from './coverImageData';
import { LocalZone, type ZoneState } from './LocalZone';
import type { Entry } from './mergeEntry';
import { parseJson } from './SyncRecord';

/** `record`: an `Entry`. `image`: a cover's data URI. `zone`: a `ZoneState`. */
type KeyKind = 'record' | 'image' | 'zone';

/** `dataUri` is the cover photo to store beside the entry; `undefined` leaves it unchanged. */
export type EntryUpdate = {
  zoneId: string;
  cloudId: string;
  entry: Entry;
  dataUri?: string | undefined;
};

/** Replaces the state of a zone while its other keys are being deleted. */
const REMOVAL_MARKER = 'removed';

/** Checks only the structure: the data was validated before it was stored. */
function parseEntry(text: string | null | undefined): Entry | null {
  try {
    const entry = JSON.parse(text as string) as Entry;
    const { record, sequence } = entry;
    if (record === null) return sequence === null ? entry : null;
    const hasSequence = sequence === null || typeof sequence === 'number';
    return hasSequence && typeof record.id === 'string' && typeof record.data === 'object'
      ? entry
      : null;
  } catch {
    return null;
  }
}

/** A state is stored only for an uploaded zone, so even a corrupt one proves the upload. */
function parseZoneState(text: string | null | undefined): ZoneState {
  const token = (parseJson(text) as Partial<ZoneState> | null | undefined)?.token;
  return { isUploaded: typeof text === 'string', token: typeof token === 'string' ? token : null };
}

/**
 * The storage layout of one account's zones. A large write can stop partway, so each method orders
 * its keys such that every prefix of the write leaves a valid state.
 */
export class ReplicaStorage {
  private readonly storage: KeyValueStorage;
  private readonly userId: string;
  /** The zones whose state key holds `REMOVAL_MARKER`. */
  private readonly markedZoneIds = new Set<string>();

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.userId = userId;
  }

  /** Without `cloudId`, the key of the zone's state or the prefix of its other keys. */
  getKey(kind: KeyKind, zoneId: string, cloudId = ''): string {
    return `${kind}/${this.userId}/${zoneId}/${cloudId}`;
  }

  /** Reads every zone, without its cover photos. */
  async loadZones(): Promise<Map<string, LocalZone>> {
    const zones = new Map<string, LocalZone>();
    for (const [zoneId, recordKeys] of this.groupRecordKeys(await this.storage.getAllKeys())) {
      const stateText = await readValue(this.storage, this.getKey('zone', zoneId));
      if (stateText === REMOVAL_MARKER) await this.completeRemoval(zoneId);
      else zones.set(zoneId, await this.loadZone(zoneId, parseZoneState(stateText), recordKeys));
    }
    return zones;
  }

  async readImage(zoneId: string, cloudId: string): Promise<string | null> {
    return (await readValue(this.storage, this.getKey('image', zoneId, cloudId))) || null;
  }

  /** Writes a cover's bytes before its entry, and the state, with its token, after all entries. */
  async writeUpdates(
    updates: EntryUpdate[],
    zone?: { id: string; state: ZoneState },
  ): Promise<void> {
    for (const zoneId of this.markedZoneIds) {
      const isReused = zone?.id === zoneId || updates.some((update) => update.zoneId === zoneId);
      if (isReused) await this.deleteZoneKeys(zoneId);
    }
    const values: Record<string, string> = {};
    for (const { zoneId, cloudId, entry, dataUri } of updates) {
      if (dataUri !== undefined && isCoverImage(entry.record)) {
        values[this.getKey('image', zoneId, cloudId)] = dataUri;
      }
      values[this.getKey('record', zoneId, cloudId)] = JSON.stringify(entry);
    }
    if (zone) values[this.getKey('zone', zone.id)] = JSON.stringify(zone.state);
    await this.storage.setMany(values);
  }

  /** The marker commits the removal, however many of the zone's keys are deleted afterwards. */
  async removeZone(zoneId: string): Promise<void> {
    await this.storage.setMany({ [this.getKey('zone', zoneId)]: REMOVAL_MARKER });
    await this.completeRemoval(zoneId);
  }

  /** Never rejects. The next launch, or the next write to the zone, repeats a failed deletion. */
  private async completeRemoval(zoneId: string): Promise<void> {
    this.markedZoneIds.add(zoneId);
    await this.deleteZoneKeys(zoneId).catch(() => {});
  }

  private async deleteZoneKeys(zoneId: string): Promise<void> {
    const prefixes = [this.getKey('record', zoneId), this.getKey('image', zoneId)];
    const keys = (await this.storage.getAllKeys()).filter((key) =>
      prefixes.some((prefix) => key.startsWith(prefix)),
    );
    await this.storage.removeMany([...keys, this.getKey('zone', zoneId)]);
    this.markedZoneIds.delete(zoneId);
  }

  /** The record keys of each zone that has a state or a record. */
  private groupRecordKeys(allKeys: string[]): Map<string, string[]> {
    const keysByZoneId = new Map<string, string[]>();
    let recordPrefix: string | null = null;
    let recordKeys: string[] = [];
    for (const key of allKeys) {
      // Consecutive keys usually belong to one zone, so most keys need no parsing.
      if (recordPrefix !== null && key.startsWith(recordPrefix)) {
        recordKeys.push(key);
        continue;
      }
      const [kind, userId, zoneId] = key.split('/');
      if (userId !== this.userId || !zoneId || (kind !== 'record' && kind !== 'zone')) continue;
      recordPrefix = this.getKey('record', zoneId);
      recordKeys = keysByZoneId.get(zoneId) ?? [];
      keysByZoneId.set(zoneId, recordKeys);
      if (kind === 'record') recordKeys.push(key);
    }
    return keysByZoneId;
  }

  private async loadZone(zoneId: string, state: ZoneState, keys: string[]): Promise<LocalZone> {
    const zone = new LocalZone();
    const corruptKeys: string[] = [];
    // Reading in batches keeps only one batch of unparsed values in memory.
    for (let index = 0; index < keys.length; index += MAX_BATCH_SIZE) {
      const batchKeys = keys.slice(index, index + MAX_BATCH_SIZE);
      const values = await this.storage.getMany(batchKeys);
      for (const key of batchKeys) {
        const entry = parseEntry(values[key]);
        if (entry) zone.addEntry(key, entry);
        else corruptKeys.push(key);
      }
    }
    zone.state = {
      isUploaded:
        state.isUploaded || Array.from(zone.entries.values()).some(({ version }) => version),
      // Without a token the next pull downloads the whole zone, which replaces a corrupt entry.
      token: corruptKeys.length > 0 ? null : state.token,
    };
    if (corruptKeys.length > 0) await this.deleteCorruptKeys(zoneId, zone.state, corruptKeys);
    return zone;
  }

  /** Never rejects. The token is cleared first, because it vouches for the records at `keys`. */
  private async deleteCorruptKeys(id: string, state: ZoneState, keys: string[]): Promise<void> {
    try {
      if (state.isUploaded) await this.writeUpdates([], { id, state });
      await this.storage.removeMany(keys);
    } catch {
      // The next launch finds the same keys.
    }
  }
}
