import { z } from 'zod';
import type { Change } from '@/domain/records/Change';
import { getRecordId, ID_SEPARATOR, isRecordType } from '@/domain/records/recordIds';
import { recordSchemas, timestampSchema } from '@/domain/records/recordSchemas';

export const FORMAT_VERSION = 1;

/** The envelope of every record, locally and in the cloud. */
export type SyncRecord = {
  formatVersion: number;
  type: string;
  id: string;
  updatedAt: number;
  updatedBy: string;
  /** `null` is a tombstone. */
  data: object | null;
};

const envelopeSchema = z.object({
  formatVersion: z.int().min(1),
  type: z.string(),
  id: z.string(),
  updatedAt: timestampSchema,
  updatedBy: z.string(),
  data: z.object({}).nullable(),
});

export function getCloudId({ type, id }: { type: string; id: string }): string {
  return type + ID_SEPARATOR + id;
}

/** `updatedAt` always exceeds that of `previous`, so that a device with a slow clock can edit. */
export function createRecord(
  change: Change,
  previous: SyncRecord | null | undefined,
  userId: string,
  now: number,
): SyncRecord {
  return {
    formatVersion: FORMAT_VERSION,
    ...previous,
    ...change,
    updatedAt: Math.max(now, (previous?.updatedAt ?? 0) + 1),
    updatedBy: userId,
  };
}

/** Returns `undefined` for text that is not JSON. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Validates a pulled payload, or returns `null`. Unknown types and fields are preserved. */
export function parseRecord(cloudId: string, payload: string): SyncRecord | null {
  const record = parseJson(payload) as SyncRecord;
  if (!envelopeSchema.safeParse(record).success || getCloudId(record) !== cloudId) return null;
  const { type, id, data } = record;
  if (data === null || !isRecordType(type)) return record;
  return recordSchemas[type].safeParse(data).success && getRecordId(type, data) === id
    ? record
    : null;
}
