import { waitForDelay } from '@/services/clock/waitForDelay';
import type { Clock } from '../../clock/Clock';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { DriveApi } from './DriveApi';
import {
  EMPTY_DOCUMENT,
  mergeDocuments,
  zoneDocumentSchema,
  type ZoneDocument,
} from './zoneDocument';

const EMPTY_CONTENT_CHECKSUM = 'd41d8cd98f00b204e9800998ecf8427e';
const MAX_WRITE_ATTEMPTS = 6;
const BASE_RETRY_DELAY_MS = 200;

export type Snapshot = { checksum: string | undefined; document: ZoneDocument };

/** Reads and conditionally writes zone documents, and caches the latest one of each file. */
export class DocumentStore {
  private readonly snapshotsByFileId = new Map<string, Snapshot>();

  constructor(
    private readonly api: DriveApi,
    private readonly clock: Clock,
  ) {}

  /** `checksum` must be fetched first, so that the document is at least as recent as it. */
  async readSnapshot(fileId: string, checksum: string | undefined): Promise<Snapshot> {
    const cachedSnapshot = this.snapshotsByFileId.get(fileId);
    if (checksum && cachedSnapshot?.checksum === checksum) return cachedSnapshot;

    const content = await this.api.downloadContent(fileId);
    const isNewFile = content === '' && (!checksum || checksum === EMPTY_CONTENT_CHECKSUM);
    const document = isNewFile ? EMPTY_DOCUMENT : zoneDocumentSchema.parse(JSON.parse(content));
    this.snapshotsByFileId.set(fileId, { checksum, document });
    return { checksum, document };
  }

  /** Applies `update` to the current document, and repeats if another device writes first. */
  async updateDocument(
    fileId: string,
    update: (document: ZoneDocument) => ZoneDocument,
  ): Promise<Snapshot> {
    for (let attempt = 0; attempt < MAX_WRITE_ATTEMPTS; attempt++) {
      if (attempt > 0) await this.waitBeforeRetry(attempt);
      const { etag, md5Checksum } = await this.api.getRevision(fileId);
      const document = update((await this.readSnapshot(fileId, md5Checksum)).document);
      try {
        const revision = await this.api.uploadContent(fileId, etag, JSON.stringify(document));
        const snapshot = { checksum: revision.md5Checksum, document };
        this.snapshotsByFileId.set(fileId, snapshot);
        return snapshot;
      } catch (error) {
        if (!hasCloudErrorCode(error, 'conflict')) throw error;
      }
    }
    throw new CloudError(
      'rateLimited',
      `File ${fileId} changed during each of ${MAX_WRITE_ATTEMPTS} write attempts.`,
    );
  }

  /** Copies the records of `sourceId` to `targetId`, then deletes `sourceId` if it is unchanged. */
  async mergeFiles(targetId: string, sourceId: string): Promise<void> {
    try {
      const { etag, md5Checksum } = await this.api.getRevision(sourceId);
      const source = await this.readSnapshot(sourceId, md5Checksum);
      await this.updateDocument(targetId, (target) => mergeDocuments(target, source.document));
      await this.api.deleteFileIfUnchanged(sourceId, etag);
    } catch (error) {
      // Another device has merged or changed the source. The next listing shows which.
      if (!hasCloudErrorCode(error, 'zoneNotFound', 'conflict')) throw error;
    }
  }

  private waitBeforeRetry(attempt: number): Promise<void> {
    const delayMs = Math.random() * BASE_RETRY_DELAY_MS * 2 ** attempt;
    return waitForDelay(this.clock, delayMs);
  }
}
