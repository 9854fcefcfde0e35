import { applyChanges, EMPTY_ZONE_RECORDS, type ZoneRecords } from '@/domain/records/ZoneRecords';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { Entry } from './mergeEntry';
import { getAccountKeyPrefix, getStorageKey } from './storageKeys';
import { parseJson, type SyncRecord } from './SyncRecord';

export type ZoneState = {
  /** Whether the zone has existed in the cloud. Such a zone is never created again. */
  isUploaded: boolean;
  token: string | null;
};

export type LocalZone = {
  state: ZoneState;
  /** By storage key. */
  entries: Map<string, Entry>;
  /** The subset of `entries` that is waiting to upload. */
  queue: Map<string, Entry>;
  records: ZoneRecords;
};

export function createLocalZone(): LocalZone {
  return {
    state: { isUploaded: false, token: null },
    entries: new Map(),
    queue: new Map(),
    records: EMPTY_ZONE_RECORDS,
  };
}

/** Checks only the structure: the data was validated before it was stored. */
function isEntry(value: unknown): value is Entry {
  const record = (value as Entry | null | undefined)?.record;
  return record === null || (typeof record?.id === 'string' && typeof record.data === 'object');
}

function parseZone(
  stateValue: string | null | undefined,
  keys: string[],
  values: Record<string, string | null>,
): LocalZone {
  const zone = createLocalZone();
  const records: SyncRecord[] = [];
  const storedState = parseJson(stateValue) as Partial<ZoneState> | null | undefined;
  let isUploaded = stateValue !== null && stateValue !== undefined;
  let hasCorruptEntry = false;
  for (const key of keys) {
    const entry = parseJson(values[key]);
    if (!isEntry(entry)) {
      hasCorruptEntry = true;
      continue;
    }
    zone.entries.set(key, entry);
    if (entry.sequence !== null) zone.queue.set(key, entry);
    if (entry.record) records.push(entry.record);
    isUploaded ||= entry.version !== null;
  }
  // Without a token the next pull downloads the whole zone, which replaces a corrupt entry.
  zone.state = { isUploaded, token: hasCorruptEntry ? null : (storedState?.token ?? null) };
  zone.records = applyChanges(EMPTY_ZONE_RECORDS, records);
  return zone;
}

/** Reads every zone of the account `userId`, without its cover photos. */
export async function loadZones(
  storage: KeyValueStorage,
  userId: string,
): Promise<Map<string, LocalZone>> {
  const recordPrefix = getAccountKeyPrefix('record', userId);
  const statePrefix = getAccountKeyPrefix('zone', userId);
  const keysByZoneId = new Map<string, string[]>();
  for (const key of await storage.getAllKeys()) {
    const isRecordKey = key.startsWith(recordPrefix);
    if (!isRecordKey && !key.startsWith(statePrefix)) continue;
    const start = (isRecordKey ? recordPrefix : statePrefix).length;
    const zoneId = key.slice(start, key.indexOf('/', start));
    let keys = keysByZoneId.get(zoneId);
    if (!keys) keysByZoneId.set(zoneId, (keys = []));
    if (isRecordKey) keys.push(key);
  }

  const zones = new Map<string, LocalZone>();
  for (const [zoneId, keys] of keysByZoneId) {
    const stateKey = getStorageKey('zone', userId, zoneId);
    const values = await storage.getMany([stateKey, ...keys]);
    zones.set(zoneId, parseZone(values[stateKey], keys, values));
  }
  return zones;
}
