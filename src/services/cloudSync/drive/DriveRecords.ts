import { v4 as createUuid } from 'uuid';
import { isClubZoneId } from '@/domain/records/zoneIds';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { ChangePage, CloudRecord } from '../CloudSync';
import type { DocumentStore, Snapshot } from './DocumentStore';
import type { DriveApi, DriveFile } from './DriveApi';
import { applyWrite, getRecordsSince, getVersionsById } from './zoneDocument';
import type { ZoneFiles } from './ZoneFiles';

/** Pushes and pulls records. A change token has the form `fileId:checksum:lastWriteId`. */
export class DriveRecords {
  private readonly lastPushByZoneId = new Map<string, CloudRecord[]>();
  /** After a rollback, a conflicting record can be older than the caller's token. */
  private readonly conflictedZoneIds = new Set<string>();
  private readonly observedChecksumsByFileId = new Map<string, string | undefined>();

  constructor(
    private readonly api: DriveApi,
    private readonly files: ZoneFiles,
    private readonly documents: DocumentStore,
  ) {}

  async pushChanges(
    zoneId: string,
    records: CloudRecord[],
  ): Promise<{ versions: Record<string, string> }> {
    const file = await this.getMergedFile(zoneId);
    const writeId = createUuid();
    try {
      await this.writeRecords(zoneId, file, records, writeId);
    } catch (error) {
      if (hasCloudErrorCode(error, 'conflict')) this.conflictedZoneIds.add(zoneId);
      throw error;
    }
    this.lastPushByZoneId.set(zoneId, records);
    return { versions: Object.fromEntries(records.map(({ id }) => [id, writeId])) };
  }

  async pullChanges(zoneId: string, sinceToken: string | null): Promise<ChangePage> {
    const file = await this.getMergedFile(zoneId);
    const [fileId, checksum, lastWriteId] = sinceToken?.split(':') ?? [];
    const isTokenUsable = fileId === file.id && !this.conflictedZoneIds.has(zoneId);
    if (sinceToken && isTokenUsable && checksum === file.md5Checksum) {
      this.observedChecksumsByFileId.set(file.id, checksum);
      return { records: [], token: sinceToken, hasMore: false };
    }

    const downloadedSnapshot = await this.documents.readSnapshot(file.id, file.md5Checksum);
    const snapshot = await this.restoreLostRecords(zoneId, file, downloadedSnapshot);
    this.conflictedZoneIds.delete(zoneId);
    this.observedChecksumsByFileId.set(file.id, snapshot.checksum);
    return {
      records: getRecordsSince(snapshot.document, isTokenUsable ? lastWriteId : undefined),
      token: [file.id, snapshot.checksum, snapshot.document.writeIds.at(-1)].join(':'),
      hasMore: false,
    };
  }

  /** Fetches metadata until it finds a pulled file that has changed since it was last observed. */
  async detectChange(): Promise<boolean> {
    for (const [fileId, checksum] of [...this.observedChecksumsByFileId]) {
      const file = await this.api.findGrantedFile(fileId);
      if (file && file.md5Checksum === checksum) continue;
      if (file) this.observedChecksumsByFileId.set(fileId, file.md5Checksum);
      else this.observedChecksumsByFileId.delete(fileId);
      return true;
    }
    return false;
  }

  private async getMergedFile(zoneId: string): Promise<DriveFile> {
    const file = await this.files.getFile(zoneId);
    const duplicateFileIds = this.files.takeDuplicateFileIds(zoneId);
    for (const fileId of duplicateFileIds) await this.documents.mergeFiles(file.id, fileId);
    return duplicateFileIds.length > 0 ? this.files.getFile(zoneId) : file;
  }

  private async writeRecords(
    zoneId: string,
    file: DriveFile,
    records: CloudRecord[],
    writeId: string,
  ): Promise<Snapshot> {
    if (file.shared && !isClubZoneId(zoneId)) {
      throw new CloudError('permissionDenied', `The file of private zone ${zoneId} is shared.`);
    }
    return this.documents.updateDocument(file.id, (document) =>
      applyWrite(document, records, writeId),
    );
  }

  /** Repeats the last push if it was overwritten. Drive does not document `If-Match` as atomic. */
  private async restoreLostRecords(
    zoneId: string,
    file: DriveFile,
    snapshot: Snapshot,
  ): Promise<Snapshot> {
    const versionsById = getVersionsById(snapshot.document);
    const lostRecords = (this.lastPushByZoneId.get(zoneId) ?? []).filter(
      ({ id, version }) => !versionsById.has(id) || versionsById.get(id) === version,
    );
    if (lostRecords.length === 0) return snapshot;
    try {
      return await this.writeRecords(zoneId, file, lostRecords, createUuid());
    } catch (error) {
      // A refused write must not block pulls. The next change of the file triggers another attempt.
      if (!hasCloudErrorCode(error, 'conflict', 'quotaExceeded', 'permissionDenied')) throw error;
      return snapshot;
    }
  }
}
