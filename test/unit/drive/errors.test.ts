import {
  DOWNLOAD_REQUEST,
  getClubFile,
  LIST_REQUEST,
  METADATA_REQUEST,
  owner,
  pullPayloads,
  pushRecord,
  server,
  setUpDriveFixture,
  UPLOAD_REQUEST,
  waitUntil,
  ZONE_ID,
} from './driveFixture';

setUpDriveFixture();

it.each([
  [403, 'storageQuotaExceeded', 'quotaExceeded'],
  [403, 'rateLimitExceeded', 'rateLimited'],
  [403, 'userRateLimitExceeded', 'rateLimited'],
  [403, 'sharingRateLimitExceeded', 'rateLimited'],
  [403, 'dailyLimitExceeded', 'rateLimited'],
  [403, 'insufficientFilePermissions', 'permissionDenied'],
  [403, 'domainPolicy', 'permissionDenied'],
  [404, 'notFound', 'zoneNotFound'],
  [413, 'uploadTooLarge', 'tooLarge'],
  [429, 'rateLimitExceeded', 'rateLimited'],
  [503, 'backendError', 'rateLimited'],
  [400, 'badRequest', 'unknown'],
])('maps status %i with reason %s to %s', async (status, reason, code) => {
  server.failNext(UPLOAD_REQUEST, status, reason);
  await expect(pushRecord(owner, 'a')).rejects.toMatchObject({ name: 'CloudError', code });
});

it('reports Retry-After in milliseconds', async () => {
  server.interceptNext(LIST_REQUEST, () => ({ status: 429, headers: { 'Retry-After': '7' } }));
  await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ retryAfterMs: 7000 });
});

it("does not treat a 404 without Drive's error body as a deleted zone", async () => {
  server.interceptNext(METADATA_REQUEST, () => ({ status: 404, body: '<h1>Not Found</h1>' }));
  await expect(pullPayloads(owner)).rejects.toMatchObject({ code: 'unknown' });
});

it.each([
  ['metadata request', METADATA_REQUEST],
  ['download', DOWNLOAD_REQUEST],
  ['upload', UPLOAD_REQUEST],
])('rejects with offline when the %s times out', async (_name, pattern) => {
  server.interceptNext(pattern, () => new Promise(() => {}));
  const push = pushRecord(owner, 'a');
  await waitUntil(() => server.countRequests(pattern) > 0);
  owner.fireTimers();
  await expect(push).rejects.toMatchObject({ code: 'offline' });
});

it.each([
  ['invalid JSON', '{"formatVersion":1,'],
  ['a newer format', '{"formatVersion":2,"writeIds":[],"records":[]}'],
])('does not overwrite a file that contains %s', async (_name, content) => {
  server.drive.writeContent(getClubFile(), content);
  await expect(pushRecord(owner, 'a')).rejects.toMatchObject({ code: 'unknown' });
  expect(getClubFile().content).toBe(content);
});

it('does not treat an empty download of a non-empty file as an empty zone', async () => {
  await pushRecord(owner, 'a');
  owner.restartApp();
  server.interceptNext(DOWNLOAD_REQUEST, () => ({ body: '' }));
  await expect(pushRecord(owner, 'b')).rejects.toMatchObject({ code: 'unknown' });
  expect(await pullPayloads(owner)).toEqual(['a']);
});

it('rejects a participant list that lacks the calling account', async () => {
  server.interceptNext(/permissions/, () => ({ body: { permissions: [] } }));
  const listing = owner.cloudSync.listParticipantIds(ZONE_ID);
  await expect(listing).rejects.toMatchObject({ code: 'unknown' });
});
