import { AcceptanceStatus } from '@/services/cloudSync/cloudKit/cloudKitParticipants';
import {
  createRejection,
  createScriptedCloudKit,
  INVITED_ZONE,
  OWN_ZONE,
  SHARED_ZONE,
} from './scriptedCloudKit';

const SHARE_URL = 'https://www.icloud.com/share/0abc#Tuesday_Readers';
const { pending, accepted, removed } = AcceptanceStatus;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('CloudKit shareZone', () => {
  it('presents the system sheet for an own club', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.shareZone('club-own', { title: 'Tuesday Readers' });
    expect(native.presentShare).toHaveBeenCalledWith('club-own', 'Tuesday Readers');
  });

  it.each(['club-shared', 'private-_alice'])('refuses to share %s', async (zoneId) => {
    const { cloud, zones } = createScriptedCloudKit();
    zones.private.push({ ...OWN_ZONE, zoneName: 'private-_alice' });
    await expect(cloud.shareZone(zoneId, { title: 'Title' })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('CloudKit acceptShare', () => {
  it('accepts a pending invitation', async () => {
    const { cloud, native } = createScriptedCloudKit();
    expect(await cloud.acceptShare(SHARE_URL)).toEqual({ zoneId: 'club-invited' });
    expect(native.acceptShare).toHaveBeenCalledWith(SHARE_URL);
  });

  it.each([
    ['the owner', OWN_ZONE, true],
    ['a participant', SHARED_ZONE, false],
  ])('resolves for %s without accepting again', async (_role, zone, isOwner) => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchShareMetadata.mockResolvedValue({ zone, isOwner, status: accepted });
    expect(await cloud.acceptShare(SHARE_URL)).toEqual({ zoneId: zone.zoneName });
    expect(native.acceptShare).not.toHaveBeenCalled();
  });

  it('waits until the accepted zone is listed', async () => {
    const { cloud, native, zones } = createScriptedCloudKit();
    native.acceptShare.mockResolvedValue(undefined);
    const onResolved = jest.fn();
    void cloud.acceptShare(SHARE_URL).then(onResolved);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onResolved).not.toHaveBeenCalled();
    zones.shared.push(INVITED_ZONE);
    await jest.advanceTimersByTimeAsync(500);
    expect(onResolved).toHaveBeenCalledWith({ zoneId: 'club-invited' });
  });

  it('does not call an invitation invalid when its zone is never listed', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.acceptShare.mockResolvedValue(undefined);
    const result = cloud.acceptShare(SHARE_URL).catch((error) => error);
    await jest.runAllTimersAsync();
    expect(await result).toMatchObject({ code: 'unknown' });
  });

  it.each(['', 'notaurl', 'http://www.icloud.com/share/0abc', 'https://icloud.com.example/share'])(
    'rejects the URL %p without a request',
    async (url) => {
      const { cloud, native } = createScriptedCloudKit();
      await expect(cloud.acceptShare(url)).rejects.toMatchObject({ code: 'zoneNotFound' });
      expect(native.fetchShareMetadata).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['unknownItem', 'zoneNotFound'],
    ['zoneNotFound', 'zoneNotFound'],
    ['userDeletedZone', 'zoneNotFound'],
    ['invalidArguments', 'zoneNotFound'],
    ['badContainer', 'zoneNotFound'],
    ['permissionFailure', 'permissionDenied'],
    ['networkUnavailable', 'offline'],
  ] as const)('maps the metadata error %s to %s', async (name, code) => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchShareMetadata.mockRejectedValue(createRejection(name));
    await expect(cloud.acceptShare(SHARE_URL)).rejects.toMatchObject({ code });
  });

  it.each([
    ['a revoked invitation', 'club-invited', removed, 'permissionDenied'],
    ['a zone that is not a club', 'private-_alice', pending, 'zoneNotFound'],
    ['a second zone with the id of a joined club', 'club-shared', pending, 'permissionDenied'],
  ])('does not accept %s', async (_description, zoneName, status, code) => {
    const { cloud, native } = createScriptedCloudKit();
    const zone = { ...INVITED_ZONE, zoneName };
    native.fetchShareMetadata.mockResolvedValue({ zone, isOwner: false, status });
    await expect(cloud.acceptShare(SHARE_URL)).rejects.toMatchObject({ code });
    expect(native.acceptShare).not.toHaveBeenCalled();
  });

  it('opens the URL in the system when the invited address needs verification', async () => {
    const { cloud, native, openUrl } = createScriptedCloudKit();
    native.fetchShareMetadata.mockRejectedValue(createRejection('participantMayNeedVerification'));
    await expect(cloud.acceptShare(SHARE_URL)).rejects.toMatchObject({ code: 'cancelled' });
    expect(openUrl).toHaveBeenCalledWith(SHARE_URL);
  });
});
