import type { SyncRecord } from './SyncRecord';

/** The value of one storage key: a record together with its upload state. */
export type Entry = {
  /** `null` when only an invalid payload has been seen. Its `version` is needed to overwrite it. */
  record: SyncRecord | null;
  /** The cloud's version, or `null` if the cloud has no such record. */
  version: string | null;
  /** The position in the upload queue, or `null` if there is nothing to upload. */
  sequence: number | null;
};

/** Last writer wins. Ties are broken by content, which every device evaluates identically. */
function takesPrecedence(first: SyncRecord, second: SyncRecord): boolean {
  // A shared note's tombstone is final, or a concurrent edit would republish a note made private.
  if (first.type === 'note' && (first.data === null) !== (second.data === null))
    return first.data === null;
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt;
  return JSON.stringify(first) > JSON.stringify(second);
}

/**
 * Merges the cloud's copy of a record into the local entry. `remote` is `null` for an invalid
 * payload. A local copy that takes precedence is queued, at `nextSequence` if necessary.
 */
export function mergeEntry(
  local: Entry | undefined,
  remote: SyncRecord | null,
  version: string | null,
  nextSequence: number,
): Entry {
  if (!remote) return { record: null, sequence: null, ...local, version };
  // A poll result is create-only, so the cloud's copy is final.
  if (local?.record && remote.type !== 'pollResult' && takesPrecedence(local.record, remote)) {
    return { record: local.record, version, sequence: local.sequence ?? nextSequence };
  }
  return { record: remote, version, sequence: null };
}
