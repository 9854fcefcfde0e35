import {
  addMember,
  createDevice,
  getClubFile,
  getZoneFiles,
  owner,
  pullPayloads,
  pullToken,
  pushRecord,
  server,
  setUpDriveFixture,
} from './driveFixture';

const zoneId = 'private-ana';

setUpDriveFixture();

/** Two devices each create the private file and write one note, then the search index catches up. */
async function createDuplicateFiles() {
  await owner.cloudSync.createZone(zoneId);
  await pushRecord(owner, 'first', { zoneId });
  getZoneFiles(zoneId)[0]!.isSearchable = false;
  const secondDevice = await createDevice('ana');
  await secondDevice.cloudSync.createZone(zoneId);
  const version = await pushRecord(secondDevice, 'second', { zoneId });
  getZoneFiles(zoneId)[0]!.isSearchable = true;
  return { secondDevice, version };
}

async function listAndPull(device, token: string | null = null) {
  await device.cloudSync.listZones();
  return pullPayloads(device, { zoneId, token });
}

it('cannot be shared', async () => {
  await owner.cloudSync.createZone(zoneId);
  const sharing = owner.cloudSync.shareZone(zoneId, {
    title: 'Notes',
    inviteeEmail: 'ben@example.com',
  });
  await expect(sharing).rejects.toMatchObject({ code: 'permissionDenied' });
  expect(getZoneFiles(zoneId)[0]!.writerIds.size).toBe(0);
});

it('refuses writes after its file is shared in Drive', async () => {
  await owner.cloudSync.createZone(zoneId);
  getZoneFiles(zoneId)[0]!.writerIds.add('ben');
  await expect(pushRecord(owner, 'a', { zoneId })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it("ignores another account's file that has the private zone id", async () => {
  const member = await addMember('ben');
  getClubFile().properties.zoneId = 'private-ben';
  expect(await member.cloudSync.listZones()).toEqual([]);
  const push = pushRecord(member, 'a', { zoneId: 'private-ben' });
  await expect(push).rejects.toMatchObject({ code: 'zoneNotFound' });
});

it('does not adopt an owned, shared file that has the private zone id', async () => {
  await addMember('ben');
  const sharedFile = getClubFile();
  sharedFile.properties.zoneId = zoneId;
  await owner.cloudSync.createZone(zoneId);
  await pushRecord(owner, 'a', { zoneId });
  expect(sharedFile.content).toBe('');
});

describe('with duplicate files', () => {
  it('is listed once', async () => {
    await createDuplicateFiles();
    const zones = await owner.cloudSync.listZones();
    expect(zones.filter((zone) => zone.zoneId === zoneId)).toHaveLength(1);
  });

  it('merges the records into one file', async () => {
    await createDuplicateFiles();
    expect(await listAndPull(owner)).toEqual(['first', 'second']);
    expect(getZoneFiles(zoneId)).toHaveLength(1);
  });

  it('pulls all records with a token of the deleted file', async () => {
    const { secondDevice } = await createDuplicateFiles();
    const token = await pullToken(secondDevice, zoneId);
    await listAndPull(owner);
    expect(await listAndPull(secondDevice, token)).toEqual(['first', 'second']);
  });

  it('keeps an edit that is written to the duplicate during the merge', async () => {
    const { secondDevice, version } = await createDuplicateFiles();
    server.interceptNext(/^DELETE/, (respond) =>
      pushRecord(secondDevice, 'second', { zoneId, payload: 'edited', version }).then(respond),
    );
    await listAndPull(owner);
    expect(await listAndPull(owner)).toEqual(['first', 'edited']);
  });

  it('keeps an edit that follows an interrupted merge', async () => {
    const { version } = await createDuplicateFiles();
    server.failNext(/^DELETE/, 503, 'backendError');
    await expect(listAndPull(owner)).rejects.toMatchObject({ code: 'rateLimited' });
    await pushRecord(owner, 'second', { zoneId, payload: 'edited', version });
    owner.restartApp();
    expect(await listAndPull(owner)).toEqual(['first', 'edited']);
  });
});
