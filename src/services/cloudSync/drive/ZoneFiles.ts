import { getPrivateZoneId, isClubZoneId } from '@/domain/records/zoneIds';
import { createMutex } from '@/services/concurrency';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { CloudZone } from '../CloudSync';
import type { DriveApi, DriveFile } from './DriveApi';
import type { ZoneFileIndex } from './ZoneFileIndex';

/** Creates, finds and deletes the Drive file of each zone of one account. */
export class ZoneFiles {
  private readonly privateZoneId: string;
  /** Keeps a lookup from removing the index entry of a file that is being created. */
  private readonly mutex = createMutex();
  private duplicateFileIds: string[] = [];

  constructor(
    private readonly api: DriveApi,
    private readonly index: ZoneFileIndex,
    userId: string,
  ) {
    this.privateZoneId = getPrivateZoneId(userId);
  }

  listZones(): Promise<CloudZone[]> {
    return this.mutex(async () => {
      const listedFiles = await this.api.listZoneFiles();
      const listedZoneIds = listedFiles.flatMap((file) => this.getZoneId(file) ?? []);
      const zones: CloudZone[] = [];
      for (const zoneId of new Set([...listedZoneIds, ...(await this.index.listZoneIds())])) {
        try {
          const file = await this.selectFile(zoneId, listedFiles);
          if (file) zones.push({ zoneId, isOwner: file.ownedByMe });
        } catch (error) {
          // The file exists, and the app has lost its grant for it.
          const entry = await this.index.getEntry(zoneId);
          if (!entry || !hasCloudErrorCode(error, 'permissionDenied')) throw error;
          zones.push({ zoneId, isOwner: entry.isOwner });
        }
      }
      return zones;
    });
  }

  createZone(zoneId: string): Promise<void> {
    return this.mutex(async () => {
      if (await this.findFile(zoneId)) return;
      // Stored first, so that a retry finds the file even if the response is lost.
      const fileId = await this.api.generateFileId();
      await this.index.setEntry(zoneId, { fileId, isOwner: true });
      const name = isClubZoneId(zoneId) ? 'Longlist club' : 'Longlist private notes';
      await this.api.createZoneFile(fileId, zoneId, name);
    });
  }

  async deleteZone(zoneId: string): Promise<void> {
    await this.api.deleteFile((await this.getOwnedFile(zoneId)).id);
  }

  /** Registers a file from an invitation and resolves with its zone id. */
  addClubFile(file: DriveFile): Promise<string> {
    return this.mutex(async () => {
      const zoneId = this.getZoneId(file);
      if (!zoneId || !isClubZoneId(zoneId)) {
        throw new CloudError('zoneNotFound', `File ${file.id} is not a club.`);
      }
      if ((await this.selectFile(zoneId, [file]))?.id !== file.id) {
        throw new CloudError('permissionDenied', `Zone ${zoneId} already has another file.`);
      }
      return zoneId;
    });
  }

  /** Resolves with the current metadata of the zone's file. */
  async getFile(zoneId: string): Promise<DriveFile> {
    const file = await this.mutex(() => this.findFile(zoneId));
    if (!file) throw new CloudError('zoneNotFound', `Zone ${zoneId} has no accessible file.`);
    return file;
  }

  async getOwnedFile(zoneId: string): Promise<DriveFile> {
    const file = await this.getFile(zoneId);
    if (file.ownedByMe) return file;
    throw new CloudError('permissionDenied', `The account does not own zone ${zoneId}.`);
  }

  /** Returns, once, the additional files that the last listing found for `zoneId`. */
  takeDuplicateFileIds(zoneId: string): string[] {
    return zoneId === this.privateZoneId ? this.duplicateFileIds.splice(0) : [];
  }

  private async findFile(zoneId: string): Promise<DriveFile | null> {
    const entry = await this.index.getEntry(zoneId);
    const indexedFile = entry && (await this.api.findFile(entry.fileId));
    if (indexedFile && this.getZoneId(indexedFile) === zoneId) return indexedFile;

    // The listing may still contain the file that the lookup by id has not found.
    const listedFiles = (await this.api.listZoneFiles()).filter(({ id }) => id !== entry?.fileId);
    return this.selectFile(zoneId, listedFiles);
  }

  /** Chooses among `listedFiles` and the indexed file, and updates the index. */
  private async selectFile(zoneId: string, listedFiles: DriveFile[]): Promise<DriveFile | null> {
    const entry = await this.index.getEntry(zoneId);
    const isUnlisted = entry && !listedFiles.some(({ id }) => id === entry.fileId);
    const unlistedFile = isUnlisted ? await this.api.findFile(entry.fileId) : null;
    const candidates = [...listedFiles, ...(unlistedFile ? [unlistedFile] : [])]
      .filter((file) => this.getZoneId(file) === zoneId)
      .sort(compareByCreationTime);

    let file = candidates.find(({ id }) => id === entry?.fileId);
    if (zoneId === this.privateZoneId) {
      // Two devices can each create this file. Both converge on the oldest unshared one.
      const [oldestFile, ...duplicateFiles] = candidates.filter(({ shared }) => !shared);
      file = oldestFile ?? file;
      this.duplicateFileIds = [...new Set(duplicateFiles.map(({ id }) => id))].filter(
        (id) => id !== oldestFile?.id,
      );
    } else {
      file ??= candidates.find(({ ownedByMe }) => ownedByMe) ?? candidates[0];
    }

    if (!file) {
      await this.index.removeEntry(zoneId);
    } else if (file.id !== entry?.fileId) {
      await this.index.setEntry(zoneId, { fileId: file.id, isOwner: file.ownedByMe });
    }
    return file ?? null;
  }

  /** Another account's file can only be a club. */
  private getZoneId({ ownedByMe, properties }: DriveFile): string | null {
    const zoneId = properties?.zoneId;
    return zoneId && (ownedByMe || isClubZoneId(zoneId)) ? zoneId : null;
  }
}

function compareByCreationTime(first: DriveFile, second: DriveFile): number {
  const difference = Date.parse(first.createdTime) - Date.parse(second.createdTime);
  return difference || (first.id < second.id ? -1 : 1);
}
