import { createRejection, createScriptedCloudKit, type CodeName } from './scriptedCloudKit';

const LOST_ZONE_CODES: CodeName[] = [
  'zoneNotFound',
  'userDeletedZone',
  'unknownItem',
  'permissionFailure',
];

describe('CloudKit zones', () => {
  it('lists own and shared zones without the default zone', async () => {
    const { cloud } = createScriptedCloudKit();
    expect(await cloud.listZones()).toEqual([
      { zoneId: 'club-shared', isOwner: false },
      { zoneId: 'club-own', isOwner: true },
    ]);
  });

  it('omits a shared zone that is not a club', async () => {
    const { cloud, zones } = createScriptedCloudKit();
    zones.shared = [{ zoneName: 'private-_alice', ownerName: '_bob' }];
    expect(await cloud.listZones()).toEqual([{ zoneId: 'club-own', isOwner: true }]);
  });

  it('prefers an own zone over a shared zone of the same name', async () => {
    const { cloud, zones } = createScriptedCloudKit();
    zones.shared = [{ zoneName: 'club-own', ownerName: '_bob' }];
    expect(await cloud.listZones()).toEqual([{ zoneId: 'club-own', isOwner: true }]);
  });

  it.each(['private', 'shared'])('rejects a listing when the %s database fails', async (failed) => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchZones.mockImplementation(async (scope) => {
      if (scope === failed) throw createRejection('networkFailure');
      return [];
    });
    await expect(cloud.listZones()).rejects.toMatchObject({ code: 'offline' });
  });

  it('addresses a created zone without listing', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.createZone('club-new');
    await cloud.pullChanges('club-new', null);
    expect(native.saveZone).toHaveBeenCalledWith('club-new');
    expect(native.fetchZones).not.toHaveBeenCalled();
  });

  it('does not create an own zone with the name of a listed shared zone', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.listZones();
    await cloud.createZone('club-shared');
    expect(native.saveZone).not.toHaveBeenCalled();
  });

  it('deletes an own zone', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.deleteZone('club-own');
    expect(native.deleteZone).toHaveBeenCalledWith('club-own');
  });

  it('refuses to delete a shared zone', async () => {
    const { cloud } = createScriptedCloudKit();
    await expect(cloud.deleteZone('club-shared')).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('rejects an unlisted zone with zoneNotFound', async () => {
    const { cloud } = createScriptedCloudKit();
    await expect(cloud.pullChanges('club-other', null)).rejects.toMatchObject({
      code: 'zoneNotFound',
    });
  });

  it.each(LOST_ZONE_CODES)('maps %s to zoneNotFound when a listing confirms it', async (name) => {
    const { cloud, native, zones } = createScriptedCloudKit();
    await cloud.listZones();
    zones.shared = [];
    native.fetchChanges.mockRejectedValue(createRejection(name));
    await expect(cloud.pullChanges('club-shared', null)).rejects.toMatchObject({
      code: 'zoneNotFound',
    });
  });

  it('does not report zoneNotFound for a zone that is still listed', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchChanges.mockRejectedValue(createRejection('zoneNotFound'));
    await expect(cloud.pullChanges('club-shared', null)).rejects.toMatchObject({ code: 'unknown' });
  });

  it('does not report zoneNotFound when the confirming listing fails', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.listZones();
    native.fetchChanges.mockRejectedValue(createRejection('zoneNotFound'));
    native.fetchZones.mockRejectedValue(createRejection('networkFailure'));
    await expect(cloud.pullChanges('club-shared', null)).rejects.toMatchObject({ code: 'offline' });
  });

  it('subscribes to each database once per account', async () => {
    const { cloud, native, switchAccount } = createScriptedCloudKit();
    await cloud.listZones();
    await cloud.listZones();
    switchAccount('_bob');
    await cloud.listZones();
    expect(native.saveSubscription.mock.calls.flat()).toEqual([
      'private',
      'shared',
      'private',
      'shared',
    ]);
  });

  it('retries a failed subscription at the next listing', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.saveSubscription.mockRejectedValueOnce(createRejection('serviceUnavailable'));
    await cloud.listZones();
    await cloud.listZones();
    expect(native.saveSubscription.mock.calls.flat()).toEqual(['private', 'shared', 'private']);
  });
});
