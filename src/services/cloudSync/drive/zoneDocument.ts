import { z } from 'zod';
import { CloudError } from '../CloudError';
import type { CloudRecord } from '../CloudSync';

export const MAX_WRITE_LOG_LENGTH = 200;
const MAX_PAYLOAD_LENGTH = 1_000_000;

export const zoneDocumentSchema = z.looseObject({
  formatVersion: z.literal(1),
  /** The ids of the latest writes, oldest first. */
  writeIds: z.array(z.string()),
  /** A record's `version` is the id of the write that stored it. */
  records: z.array(z.object({ id: z.string(), payload: z.string(), version: z.string() })),
});

/** The content of a zone's Drive file. */
export type ZoneDocument = z.infer<typeof zoneDocumentSchema>;

export const EMPTY_DOCUMENT: ZoneDocument = { formatVersion: 1, writeIds: [], records: [] };

export function getVersionsById(document: ZoneDocument): Map<string, string> {
  return new Map(document.records.map(({ id, version }) => [id, version]));
}

/** Returns `document` with `records` at version `writeId`. Throws if any record is refused. */
export function applyWrite(
  document: ZoneDocument,
  records: CloudRecord[],
  writeId: string,
): ZoneDocument {
  const versionsById = getVersionsById(document);
  for (const { id, payload, version } of records) {
    if (payload.length > MAX_PAYLOAD_LENGTH) {
      throw new CloudError('tooLarge', `Record ${id} has ${payload.length} characters.`);
    }
    // An absent record accepts any version. Records are never deleted, so it was lost in a
    // rollback of the file, and no pull could resolve the conflict.
    if (versionsById.has(id) && versionsById.get(id) !== version) {
      throw new CloudError('conflict', `Record ${id} is not at version ${version}.`);
    }
  }
  const newRecords = records.map(({ id, payload }) => ({ id, payload, version: writeId }));
  return appendWrites(document, [writeId], newRecords);
}

/** Returns `target` with the writes of `source` that it lacks. Versions are preserved. */
export function mergeDocuments(target: ZoneDocument, source: ZoneDocument): ZoneDocument {
  const mergedWriteIds = new Set(target.writeIds);
  return appendWrites(
    target,
    source.writeIds.filter((writeId) => !mergedWriteIds.has(writeId)),
    source.records.filter(({ version }) => !mergedWriteIds.has(version)),
  );
}

/** Returns the records written after `writeId`, or all records if the write log lacks `writeId`. */
export function getRecordsSince(document: ZoneDocument, writeId?: string): CloudRecord[] {
  const index = document.writeIds.findIndex((id) => id === writeId);
  if (index === -1) return document.records;
  const laterWriteIds = new Set(document.writeIds.slice(index + 1));
  return document.records.filter(({ version }) => laterWriteIds.has(version));
}

function appendWrites(
  document: ZoneDocument,
  writeIds: string[],
  records: ZoneDocument['records'],
): ZoneDocument {
  const recordsById = new Map(document.records.map((record) => [record.id, record]));
  for (const record of records) {
    // Deleting first keeps the records in the order of their last write.
    recordsById.delete(record.id);
    recordsById.set(record.id, record);
  }
  return {
    ...document,
    writeIds: [...document.writeIds, ...writeIds].slice(-MAX_WRITE_LOG_LENGTH),
    records: [...recordsById.values()],
  };
}
