import { createHash } from 'node:crypto';

export class DriveError extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
  ) {
    super(reason);
  }
}

export type FakeFile = {
  id: string;
  name: string;
  createdTime: string;
  properties: Record<string, string>;
  ownerId: string;
  writerIds: Set<string>;
  /** The accounts that created or picked the file. `drive.file` hides it from all others. */
  grantedUserIds: Set<string>;
  content: string;
  revision: number;
  trashed: boolean;
  /** `false` simulates a search index that lags behind. */
  isSearchable: boolean;
};

export const getEmail = (userId: string) => `${userId}@example.com`;
export const getUserId = (email: string) => email.replace('@example.com', '');

/** Drive's files and access rules. Every method takes the calling account's `userId`. */
export class FakeDrive {
  readonly files = new Map<string, FakeFile>();
  canWritersLeave = true;
  isStorageFull = false;
  private idCount = 0;

  generateId() {
    return `file_${++this.idCount}`;
  }

  createFile(userId: string, { id, name, properties }) {
    if (this.files.has(id)) throw new DriveError(409, 'fileIdInUse');
    const file: FakeFile = {
      id,
      name,
      createdTime: new Date(this.idCount * 1000).toISOString(),
      properties,
      ownerId: userId,
      writerIds: new Set(),
      grantedUserIds: new Set([userId]),
      content: '',
      revision: 1,
      trashed: false,
      isSearchable: true,
    };
    this.files.set(id, file);
    return file;
  }

  getFile(userId: string, fileId: string) {
    const file = this.files.get(fileId);
    if (!file || !isAccessible(file, userId)) throw new DriveError(404, 'notFound');
    return file;
  }

  getOwnedFile(userId: string, fileId: string) {
    const file = this.getFile(userId, fileId);
    if (file.ownerId !== userId) throw new DriveError(403, 'insufficientFilePermissions');
    return file;
  }

  listFiles(userId: string) {
    return [...this.files.values()].filter(
      (file) => isAccessible(file, userId) && file.isSearchable && !file.trashed,
    );
  }

  pickFile(userId: string, fileId: string) {
    const file = this.files.get(fileId);
    if (file?.writerIds.has(userId)) file.grantedUserIds.add(userId);
  }

  writeContent(file: FakeFile, content: string) {
    if (this.isStorageFull) throw new DriveError(403, 'storageQuotaExceeded');
    file.content = content;
    file.revision++;
  }

  addWriter(userId: string, fileId: string, email: string) {
    const file = this.getOwnedFile(userId, fileId);
    if (!email.endsWith('@example.com')) throw new DriveError(400, 'invalidSharingRequest');
    file.writerIds.add(getUserId(email));
    file.revision++;
  }

  deletePermission(userId: string, fileId: string, permissionId: string) {
    const isLeaving = permissionId === userId && this.canWritersLeave;
    const file = isLeaving ? this.getFile(userId, fileId) : this.getOwnedFile(userId, fileId);
    if (permissionId === file.ownerId) throw new DriveError(403, 'cannotRemoveOwner');
    if (!file.writerIds.delete(permissionId)) throw new DriveError(404, 'notFound');
    file.revision++;
  }
}

export function getEtag(file: FakeFile) {
  return `"${file.id}/${file.revision}"`;
}

export function getMetadata(file: FakeFile, userId: string) {
  const { id, name, createdTime, properties, trashed } = file;
  return {
    id,
    name,
    createdTime,
    properties,
    trashed,
    md5Checksum: createHash('md5').update(file.content).digest('hex'),
    ownedByMe: file.ownerId === userId,
    shared: file.writerIds.size > 0,
  };
}

function isAccessible(file: FakeFile, userId: string) {
  return (file.ownerId === userId || file.writerIds.has(userId)) && file.grantedUserIds.has(userId);
}
