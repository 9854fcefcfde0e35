import { STATUS_CODES } from '../../fakes/drive/FakeGoogleAccount';
import {
  LIST_REQUEST,
  owner,
  pullPayloads,
  server,
  setUpDriveFixture,
  waitUntil,
} from './driveFixture';

setUpDriveFixture();

it('restores the account after a restart without a request', async () => {
  owner.restartApp();
  expect(await owner.cloudSync.getAccount()).toEqual({ userId: 'ana' });
  expect(server.requestLog).toEqual([]);
});

it('stores only keys that start with device/', () => {
  const prefixes = [...owner.storedValues.keys()].map((key) => key.split('/')[0]);
  expect(new Set(prefixes)).toEqual(new Set(['device']));
});

it('keeps the account when a later consent is cancelled', async () => {
  owner.googleAccount.failureCode = STATUS_CODES.canceled;
  await expect(owner.cloudSync.requestConsent()).rejects.toMatchObject({ code: 'cancelled' });
  expect(await owner.cloudSync.getAccount()).toEqual({ userId: 'ana' });
});

it('renews an expired token after a 401', async () => {
  server.userIdsByToken.clear();
  expect(await owner.cloudSync.listZones()).toHaveLength(1);
});

it('rejects with notAuthenticated after a second 401', async () => {
  server.failNext(LIST_REQUEST, 401, 'authError');
  server.failNext(LIST_REQUEST, 401, 'authError');
  await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ code: 'notAuthenticated' });
});

it.each(['signInRequired', 'invalidAccount', 'resolutionRequired'])(
  'signs out when Play services reports %s',
  async (status) => {
    const events = owner.recordEvents();
    owner.googleAccount.failureCode = STATUS_CODES[status];
    await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ code: 'notAuthenticated' });
    expect(events).toEqual([{ type: 'accountChanged' }]);
    expect(await owner.cloudSync.getAccount()).toBeNull();
    owner.restartApp();
    expect(await owner.cloudSync.getAccount()).toBeNull();
  },
);

it.each([
  ['networkError', 'offline'],
  ['timeout', 'offline'],
  ['developerError', 'unknown'],
])('keeps the account when Play services reports %s', async (status, code) => {
  owner.googleAccount.failureCode = STATUS_CODES[status];
  await expect(owner.cloudSync.listZones()).rejects.toMatchObject({ code });
  expect(await owner.cloudSync.getAccount()).toEqual({ userId: 'ana' });
});

it('times out when Play services does not answer', async () => {
  owner.googleAccount.getAccessToken = () => new Promise(() => {});
  const listing = owner.cloudSync.listZones();
  await waitUntil(() => owner.timers.size > 0);
  owner.fireTimers();
  await expect(listing).rejects.toMatchObject({ code: 'offline' });
});

it('replaces a cached token that belongs to another account', async () => {
  owner.googleAccount.tokensByUserId.set('ana', server.issueToken('ben'));
  expect(await owner.cloudSync.listZones()).toHaveLength(1);
  expect(await owner.cloudSync.getAccount()).toEqual({ userId: 'ana' });
});

it('signs out when every token belongs to another account', async () => {
  owner.googleAccount.getAccessToken = async () => server.issueToken('ben');
  await expect(pullPayloads(owner)).rejects.toMatchObject({ code: 'notAuthenticated' });
  expect(await owner.cloudSync.getAccount()).toBeNull();
});

it('completes a call as the account that started it', async () => {
  server.interceptNext(/generateIds/, async (respond) => {
    owner.googleAccount.selectedUserId = 'ben';
    await owner.cloudSync.requestConsent();
    return respond();
  });
  await owner.cloudSync.createZone('club-2');
  expect([...server.drive.files.values()].map(({ ownerId }) => ownerId)).toEqual(['ana', 'ana']);
});
