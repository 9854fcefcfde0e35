import { setTimeout } from 'node:timers/promises';
import { FakeAndroidDevice } from '../../fakes/drive/FakeAndroidDevice';
import { getEmail } from '../../fakes/drive/FakeDrive';
import { FakeDriveServer } from '../../fakes/drive/FakeDriveServer';

export const ZONE_ID = 'club-1';
export const LIST_REQUEST = /^GET \/drive\/v3\/files\?/;
export const METADATA_REQUEST = /^GET \/drive\/v3\/files\/file_\d+\?fields/;
export const DOWNLOAD_REQUEST = /alt=media/;
export const UPLOAD_REQUEST = /^PUT /;

export let server: FakeDriveServer;
/** The device of the account `ana`, which owns `ZONE_ID`. */
export let owner: FakeAndroidDevice;

export function setUpDriveFixture() {
  beforeEach(async () => {
    server = new FakeDriveServer();
    await server.start();
    owner = await createDevice('ana');
    await owner.cloudSync.createZone(ZONE_ID);
    server.requestLog.length = 0;
  });
  afterEach(() => server.stop());
}

export async function createDevice(userId: string) {
  const device = new FakeAndroidDevice(server, userId);
  await device.cloudSync.requestConsent();
  return device;
}

/** Resolves with the text that the share sheet received. */
export async function inviteUser(userId: string, title = 'Tuesday Readers') {
  await owner.cloudSync.shareZone(ZONE_ID, { title, inviteeEmail: getEmail(userId) });
  return owner.sharedMessages.at(-1)!;
}

export async function addMember(userId: string) {
  const device = await createDevice(userId);
  await device.cloudSync.acceptShare(await inviteUser(userId));
  return device;
}

export function getZoneFiles(zoneId = ZONE_ID) {
  return [...server.drive.files.values()].filter((file) => file.properties.zoneId === zoneId);
}

export function getClubFile() {
  return getZoneFiles()[0]!;
}

export async function pushRecord(
  device: FakeAndroidDevice,
  id: string,
  { zoneId = ZONE_ID, payload = id, version = null as string | null } = {},
) {
  return (await device.cloudSync.pushChanges(zoneId, [{ id, payload, version }])).versions[id]!;
}

export async function pullPayloads(
  device: FakeAndroidDevice,
  { zoneId = ZONE_ID, token = null as string | null } = {},
) {
  return (await device.cloudSync.pullChanges(zoneId, token)).records.map(({ payload }) => payload);
}

export async function pullToken(device: FakeAndroidDevice, zoneId = ZONE_ID) {
  return (await device.cloudSync.pullChanges(zoneId, null)).token;
}

export async function waitUntil(isSatisfied: () => boolean, timeoutMs = 10_000) {
  const deadline = Date.now() + timeoutMs;
  while (!isSatisfied()) {
    if (Date.now() > deadline) throw new Error(`The condition is false after ${timeoutMs} ms.`);
    await setTimeout(2);
  }
}
