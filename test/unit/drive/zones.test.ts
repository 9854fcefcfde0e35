import { createErrorResponse } from '../../fakes/drive/FakeDriveServer';
import {
  addMember,
  createDevice,
  getClubFile,
  getZoneFiles,
  LIST_REQUEST,
  METADATA_REQUEST,
  owner,
  pullPayloads,
  server,
  setUpDriveFixture,
  ZONE_ID,
} from './driveFixture';

setUpDriveFixture();

it('rejects a listing whose second page fails', async () => {
  await owner.cloudSync.createZone('club-2');
  await owner.cloudSync.createZone('club-3');
  server.failNext(/pageToken/, 500, 'backendError');
  await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ code: 'rateLimited' });
});

it.each([
  ['an incomplete search', { files: [], incompleteSearch: true }],
  ['no files field', {}],
  ['an HTML body', '<h1>Sign in to Wi-Fi</h1>'],
])('rejects a listing with %s', async (_name, body) => {
  server.interceptNext(LIST_REQUEST, () => ({ body }));
  await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ code: 'unknown' });
});

it('lists a known file that the search omits', async () => {
  const member = await addMember('ben');
  getClubFile().isSearchable = false;
  member.restartApp();
  expect(await member.cloudSync.listZones()).toEqual([{ zoneId: ZONE_ID, isOwner: false }]);
});

it('rejects a listing when an omitted file cannot be confirmed', async () => {
  getClubFile().isSearchable = false;
  server.failNext(METADATA_REQUEST, 503, 'backendError');
  await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ code: 'rateLimited' });
});

it('lists a known file for which the app has lost its grant', async () => {
  getClubFile().isSearchable = false;
  server.failNext(METADATA_REQUEST, 403, 'appNotAuthorizedToFile');
  expect(await owner.cloudSync.listZones()).toEqual([{ zoneId: ZONE_ID, isOwner: true }]);
});

it('treats a trashed file as deleted', async () => {
  getClubFile().trashed = true;
  await expect(pullPayloads(owner)).rejects.toMatchObject({ code: 'zoneNotFound' });
  expect(await owner.cloudSync.listZones()).toEqual([]);
});

it('pulls on a new device without a previous listing', async () => {
  expect(await pullPayloads(await createDevice('ana'))).toEqual([]);
});

it('creates one file when the response to the first attempt is lost', async () => {
  server.interceptNext(/^POST/, (respond) => {
    respond();
    getZoneFiles('club-2')[0]!.isSearchable = false;
    return createErrorResponse(502, 'backendError');
  });
  await expect(owner.cloudSync.createZone('club-2')).rejects.toMatchObject({ code: 'rateLimited' });
  owner.restartApp();
  await owner.cloudSync.createZone('club-2');
  expect(getZoneFiles('club-2')).toHaveLength(1);
});

it('creates the file when the first attempt was refused', async () => {
  server.failNext(/^POST/, 403, 'storageQuotaExceeded');
  const creation = owner.cloudSync.createZone('club-2');
  await expect(creation).rejects.toMatchObject({ code: 'quotaExceeded' });
  await owner.cloudSync.createZone('club-2');
  expect(getZoneFiles('club-2')).toHaveLength(1);
});

it('creates one file for concurrent calls', async () => {
  await Promise.all([owner.cloudSync.createZone('club-2'), owner.cloudSync.createZone('club-2')]);
  expect(getZoneFiles('club-2')).toHaveLength(1);
});
