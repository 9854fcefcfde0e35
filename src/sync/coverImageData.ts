import type { SyncRecord } from './SyncRecord';

// A cover photo is one record in the cloud. On the device its bytes have a separate storage key,
// so that launching the app reads no photo.

export function isCoverImage(record: SyncRecord | null): record is SyncRecord {
  return record?.type === 'coverImage';
}

/** Splits a cover record into the part that is kept in memory and its `dataUri`. */
export function detachImageData(record: SyncRecord | null): {
  record: SyncRecord | null;
  dataUri: string;
} {
  if (!isCoverImage(record) || !record.data) return { record, dataUri: '' };
  const { dataUri = '', ...data } = record.data as { dataUri?: string };
  return { record: { ...record, data }, dataUri };
}

export function attachImageData(
  record: SyncRecord,
  dataUri: string | null | undefined,
): SyncRecord {
  return dataUri ? { ...record, data: { ...record.data, dataUri } } : record;
}
