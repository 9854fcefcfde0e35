import type { IncomingHttpHeaders } from 'node:http';
import { DriveError, getEmail, getEtag, getMetadata, type FakeDrive } from './FakeDrive';

export type FakeRequest = { method: string; url: URL; headers: IncomingHttpHeaders; body: string };
export type FakeResponse = { status?: number; headers?: Record<string, string>; body?: unknown };

/** Small enough that ordinary tests cross a page boundary. */
const PAGE_SIZE = 2;
const MAX_SIMPLE_UPLOAD_BYTES = 5 * 1024 * 1024;

export function routeDriveRequest(
  drive: FakeDrive,
  userId: string,
  request: FakeRequest,
): FakeResponse {
  const { method, url, body } = request;
  const [, fileId = '', permissionId = ''] =
    /\/files\/(?!generateIds)([^/]+)(?:\/permissions\/(.+))?/.exec(url.pathname) ?? [];
  const route = url.pathname
    .replace(/\/files\/(?!generateIds)[^/]+/, '/files/:id')
    .replace(/\/permissions\/.+/, '/permissions/:id');

  switch (`${method} ${route}`) {
    case 'GET /drive/v3/about':
      return { body: { user: { permissionId: userId, emailAddress: getEmail(userId) } } };
    case 'GET /drive/v3/files/generateIds':
      return { body: { ids: [drive.generateId()] } };
    case 'GET /drive/v3/files': {
      const files = drive.listFiles(userId).map((file) => getMetadata(file, userId));
      return getPage(url, 'files', files);
    }
    case 'POST /drive/v3/files':
      return { body: { id: drive.createFile(userId, JSON.parse(body)).id } };
    case 'GET /drive/v3/files/:id': {
      const file = drive.getFile(userId, fileId);
      const isDownload = url.searchParams.get('alt') === 'media';
      return { body: isDownload ? file.content : selectFields(url, getMetadata(file, userId)) };
    }
    case 'PATCH /drive/v3/files/:id':
      drive.getFile(userId, fileId).name = JSON.parse(body).name;
      return { body: { id: fileId } };
    case 'DELETE /drive/v3/files/:id':
      drive.files.delete(drive.getOwnedFile(userId, fileId).id);
      return { status: 204 };
    case 'GET /drive/v2/files/:id':
      return getRevision(drive, userId, fileId, url);
    case 'DELETE /drive/v2/files/:id':
      checkPrecondition(request, getEtag(drive.getOwnedFile(userId, fileId)));
      drive.files.delete(fileId);
      return { status: 204 };
    case 'PUT /upload/drive/v2/files/:id':
      return uploadContent(drive, userId, fileId, request);
    case 'GET /drive/v3/files/:id/permissions': {
      const { ownerId, writerIds } = drive.getFile(userId, fileId);
      const permissions = [ownerId, ...writerIds].map((id) => ({ id, type: 'user' }));
      return getPage(url, 'permissions', permissions);
    }
    case 'POST /drive/v3/files/:id/permissions':
      drive.addWriter(userId, fileId, JSON.parse(body).emailAddress);
      return { body: {} };
    case 'DELETE /drive/v3/files/:id/permissions/:id':
      drive.deletePermission(userId, fileId, permissionId);
      return { status: 204 };
    default:
      return { status: 404, body: 'Not Found' };
  }
}

function uploadContent(drive: FakeDrive, userId: string, fileId: string, request: FakeRequest) {
  const { url, body } = request;
  const file = drive.getFile(userId, fileId);
  checkPrecondition(request, getEtag(file));
  if (url.searchParams.get('uploadType') === 'media') {
    if (Buffer.byteLength(body) > MAX_SIMPLE_UPLOAD_BYTES) throw new DriveError(413, 'tooLarge');
  } else if (!url.searchParams.has('upload_id')) {
    return { headers: { Location: `${url.href}&upload_id=1` } };
  }
  drive.writeContent(file, body);
  return getRevision(drive, userId, fileId, url);
}

function getRevision(drive: FakeDrive, userId: string, fileId: string, url: URL) {
  const file = drive.getFile(userId, fileId);
  return { body: selectFields(url, { ...getMetadata(file, userId), etag: getEtag(file) }) };
}

function checkPrecondition({ headers }: FakeRequest, etag: string) {
  if ((headers['if-match'] ?? etag) !== etag) throw new DriveError(412, 'conditionNotMet');
}

function getPage(url: URL, name: string, items: object[]) {
  const start = Number(url.searchParams.get('pageToken') ?? 0);
  const end = start + PAGE_SIZE;
  const page = {
    [name]: items.slice(start, end).map((item) => selectFields(url, item)),
    nextPageToken: end < items.length ? String(end) : undefined,
  };
  return { body: selectFields(url, page) };
}

/** Omits the fields that the `fields` parameter does not name. */
function selectFields(url: URL, resource: object) {
  const names = url.searchParams.get('fields')?.split(/[,()]/) ?? [];
  return Object.fromEntries(Object.entries(resource).filter(([name]) => names.includes(name)));
}
