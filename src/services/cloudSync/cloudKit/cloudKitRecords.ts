import { CloudError } from '../CloudError';
import type { ChangePage, CloudRecord } from '../CloudSync';
import type { NativeRecordWrite, NativeZone, Spec } from '../specs/NativeCloudKitIOS';
import { hasOnlyCloudKitCodes } from './cloudKitErrors';

const MAX_BATCH_RECORD_COUNT = 400;
const MAX_BATCH_BYTES = 2_000_000;
const PULL_PAGE_SIZE = 100;

/**
 * Avoids uploading a batch that CloudKit would refuse. Splitting it would break atomicity.
 * A string's length is a lower bound of its size in UTF-8; the server enforces the exact limit.
 */
function validateBatchSize(records: CloudRecord[]): void {
  const totalLength = records.reduce((sum, record) => sum + record.payload.length, 0);
  if (records.length > MAX_BATCH_RECORD_COUNT || totalLength > MAX_BATCH_BYTES) {
    throw new CloudError(
      'tooLarge',
      `The batch has ${records.length} records and ${totalLength} characters.`,
    );
  }
}

/**
 * A version is the record's change tag. A conditional save needs all system fields, so they are
 * fetched and their tag is compared first. The save repeats that comparison on the server.
 */
async function prepareWrites(
  native: Spec,
  { zoneName, ownerName }: NativeZone,
  records: CloudRecord[],
): Promise<NativeRecordWrite[]> {
  const updatedIds = records.filter(({ version }) => version !== null).map(({ id }) => id);
  const metadata =
    updatedIds.length > 0 ? await native.fetchRecordMetadata(zoneName, ownerName, updatedIds) : [];
  const metadataById = new Map(metadata.map((entry) => [entry.recordName, entry]));
  return records.map(({ id, payload, version }) => {
    if (version === null) return { recordName: id, payload };
    const current = metadataById.get(id);
    if (current?.changeTag !== version) {
      throw new CloudError(
        'conflict',
        `Record ${id} has version ${current?.changeTag}, expected ${version}.`,
      );
    }
    return { recordName: id, payload, systemFields: current.systemFields };
  });
}

export async function pushRecords(
  native: Spec,
  zone: NativeZone,
  records: CloudRecord[],
): Promise<{ versions: Record<string, string> }> {
  if (records.length === 0) return { versions: {} };
  validateBatchSize(records);
  try {
    const writes = await prepareWrites(native, zone, records);
    const saved = await native.saveRecords(zone.zoneName, zone.ownerName, writes);
    return {
      versions: Object.fromEntries(saved.map((record) => [record.recordName, record.changeTag])),
    };
  } catch (error) {
    if (!hasOnlyCloudKitCodes(error, 'unknownItem')) throw error;
    throw new CloudError('conflict', `An updated record does not exist in zone ${zone.zoneName}.`);
  }
}

export async function pullRecords(
  native: Spec,
  zone: NativeZone,
  sinceToken: string | null,
): Promise<ChangePage> {
  try {
    const { zoneName, ownerName } = zone;
    const page = await native.fetchChanges(zoneName, ownerName, sinceToken, PULL_PAGE_SIZE);
    const records = page.records.flatMap(({ recordName, payload, changeTag }) =>
      payload === null ? [] : [{ id: recordName, payload, version: changeTag }],
    );
    return { records, token: page.token, hasMore: page.moreComing };
  } catch (error) {
    if (sinceToken === null || !hasOnlyCloudKitCodes(error, 'changeTokenExpired')) throw error;
    return pullRecords(native, zone, null);
  }
}
