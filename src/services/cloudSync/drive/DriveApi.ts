import { z } from 'zod';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { DriveConnection } from './DriveConnection';
import type { DriveRequest } from './sendDriveRequest';

// Hermes implements TextEncoder, and React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const TRANSFER_TIMEOUT_MS = 180_000;
const MAX_SIMPLE_UPLOAD_BYTES = 5_000_000;
const ZONE_FILE_QUERY = "properties has { key='app' and value='longlist' } and trashed = false";
const FILE_FIELDS = 'id,createdTime,md5Checksum,ownedByMe,properties,shared,trashed';

const fileSchema = z.object({
  id: z.string(),
  createdTime: z.string(),
  md5Checksum: z.string().optional(),
  ownedByMe: z.boolean(),
  properties: z.object({ zoneId: z.string().optional() }).optional(),
  shared: z.boolean(),
  trashed: z.boolean(),
});
const pageSchema = z.object({ nextPageToken: z.string().optional() });
const filePageSchema = pageSchema.extend({
  files: z.array(fileSchema),
  incompleteSearch: z.boolean().optional(),
});
const permissionPageSchema = pageSchema.extend({
  permissions: z.array(z.object({ id: z.string(), type: z.string() })),
});
const revisionSchema = z.object({ etag: z.string(), md5Checksum: z.string().optional() });
const generatedIdsSchema = z.object({ ids: z.tuple([z.string()]) });

export type DriveFile = z.infer<typeof fileSchema>;
export type FileRevision = z.infer<typeof revisionSchema>;

/** The Drive endpoints in use. Conditional requests use API v2, because v3 ignores `If-Match`. */
export class DriveApi {
  constructor(private readonly connection: DriveConnection) {}

  async listZoneFiles(): Promise<DriveFile[]> {
    const pages = await this.fetchPages(filePageSchema, '/drive/v3/files', {
      q: ZONE_FILE_QUERY,
      fields: `nextPageToken,incompleteSearch,files(${FILE_FIELDS})`,
    });
    if (pages.some((page) => page.incompleteSearch)) {
      throw new CloudError('unknown', 'The file list has incompleteSearch set.');
    }
    return pages.flatMap((page) => page.files);
  }

  /** Resolves with `null` if the file is deleted, trashed or not shared with the account. */
  async findFile(fileId: string): Promise<DriveFile | null> {
    try {
      const file = await this.fetchJson(fileSchema, {
        path: `/drive/v3/files/${fileId}`,
        query: { fields: FILE_FIELDS },
      });
      return file.trashed ? null : file;
    } catch (error) {
      if (hasCloudErrorCode(error, 'zoneNotFound')) return null;
      throw error;
    }
  }

  /** With `drive.file`, another account's file is inaccessible until the user picks it. */
  async findGrantedFile(fileId: string): Promise<DriveFile | null> {
    try {
      return await this.findFile(fileId);
    } catch (error) {
      if (hasCloudErrorCode(error, 'permissionDenied')) return null;
      throw error;
    }
  }

  async generateFileId(): Promise<string> {
    const request = { path: '/drive/v3/files/generateIds', query: { count: '1' } };
    return (await this.fetchJson(generatedIdsSchema, request)).ids[0];
  }

  async createZoneFile(fileId: string, zoneId: string, name: string): Promise<void> {
    const body = JSON.stringify({
      id: fileId,
      name,
      mimeType: 'application/json',
      properties: { app: 'longlist', zoneId },
      writersCanShare: false,
    });
    await this.connection.sendRequest({ method: 'POST', path: '/drive/v3/files', body });
  }

  async renameFile(fileId: string, name: string): Promise<void> {
    const body = JSON.stringify({ name });
    await this.connection.sendRequest({ method: 'PATCH', path: `/drive/v3/files/${fileId}`, body });
  }

  async deleteFile(fileId: string): Promise<void> {
    await this.connection.sendRequest({ method: 'DELETE', path: `/drive/v3/files/${fileId}` });
  }

  async deleteFileIfUnchanged(fileId: string, etag: string): Promise<void> {
    const path = `/drive/v2/files/${fileId}`;
    await this.connection.sendRequest({ method: 'DELETE', path, headers: { 'If-Match': etag } });
  }

  getRevision(fileId: string): Promise<FileRevision> {
    const request = { path: `/drive/v2/files/${fileId}`, query: { fields: 'etag,md5Checksum' } };
    return this.fetchJson(revisionSchema, request);
  }

  async downloadContent(fileId: string): Promise<string> {
    const { body } = await this.connection.sendRequest({
      path: `/drive/v3/files/${fileId}`,
      query: { alt: 'media' },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    return body;
  }

  /** Rejects with `conflict` if the file's current ETag differs from `etag`. */
  async uploadContent(fileId: string, etag: string, content: string): Promise<FileRevision> {
    const path = `/upload/drive/v2/files/${fileId}`;
    const fields = 'etag,md5Checksum';
    const request = { method: 'PUT', headers: { 'If-Match': etag } } as const;
    const upload = { ...request, body: content, timeoutMs: TRANSFER_TIMEOUT_MS };
    if (new TextEncoder().encode(content).length <= MAX_SIMPLE_UPLOAD_BYTES) {
      const query = { uploadType: 'media', fields };
      return this.fetchJson(revisionSchema, { ...upload, path, query });
    }
    const query = { uploadType: 'resumable', fields };
    const { headers } = await this.connection.sendRequest({ ...request, path, query, body: '{}' });
    const sessionUrl = headers.get('Location');
    if (!sessionUrl) throw new CloudError('unknown', 'The upload session has no Location header.');
    return this.fetchJson(revisionSchema, { ...upload, path: sessionUrl });
  }

  async listUserIds(fileId: string): Promise<string[]> {
    const path = `/drive/v3/files/${fileId}/permissions`;
    const query = { fields: 'nextPageToken,permissions(id,type)' };
    return (await this.fetchPages(permissionPageSchema, path, query))
      .flatMap((page) => page.permissions)
      .filter(({ type }) => type === 'user')
      .map(({ id }) => id);
  }

  async addWriter(fileId: string, emailAddress: string): Promise<void> {
    await this.connection.sendRequest({
      method: 'POST',
      path: `/drive/v3/files/${fileId}/permissions`,
      // Drive's own email links to the JSON file, not to the app.
      query: { sendNotificationEmail: 'false' },
      body: JSON.stringify({ type: 'user', role: 'writer', emailAddress }),
    });
  }

  async deletePermission(fileId: string, userId: string): Promise<void> {
    const path = `/drive/v3/files/${fileId}/permissions/${encodeURIComponent(userId)}`;
    await this.connection.sendRequest({ method: 'DELETE', path });
  }

  private async fetchJson<Body>(schema: z.ZodType<Body>, request: DriveRequest): Promise<Body> {
    return schema.parse(JSON.parse((await this.connection.sendRequest(request)).body));
  }

  private async fetchPages<Page extends z.infer<typeof pageSchema>>(
    schema: z.ZodType<Page>,
    path: string,
    query: Record<string, string>,
  ): Promise<Page[]> {
    const pages: Page[] = [];
    let pageToken: string | undefined;
    do {
      const pageQuery = { ...query, pageSize: '100', ...(pageToken && { pageToken }) };
      const page = await this.fetchJson(schema, { path, query: pageQuery });
      pages.push(page);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return pages;
  }
}
