import { AcceptanceStatus } from '@/services/cloudSync/cloudKit/cloudKitParticipants';
import { createRejection, createScriptedCloudKit } from './scriptedCloudKit';

function createParticipant(userId, status: keyof typeof AcceptanceStatus, isOwner = false) {
  return { userId, isOwner, status: AcceptanceStatus[status] };
}

describe('CloudKit listParticipantIds', () => {
  it('lists the owner and the participants who accepted', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchParticipants.mockResolvedValue([
      createParticipant('__defaultOwner__', 'accepted', true),
      createParticipant('_bob', 'accepted'),
      createParticipant(null, 'pending'),
      createParticipant('_dave', 'removed'),
    ]);
    expect(await cloud.listParticipantIds('club-own')).toEqual(['_alice', '_bob']);
  });

  it('identifies the owner of a shared zone by the zone and the caller by the account', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchParticipants.mockResolvedValue([
      createParticipant(null, 'accepted', true),
      createParticipant('__defaultOwner__', 'accepted'),
    ]);
    expect(await cloud.listParticipantIds('club-shared')).toEqual(['_bob', '_alice']);
  });

  it('lists only the owner of a zone without a share', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchParticipants.mockRejectedValue(createRejection('unknownItem'));
    expect(await cloud.listParticipantIds('club-own')).toEqual(['_alice']);
  });

  it.each([createParticipant(null, 'accepted'), createParticipant('_bob', 'unknown')])(
    'rejects instead of omitting the participant %j',
    async (participant) => {
      const { cloud, native } = createScriptedCloudKit();
      native.fetchParticipants.mockResolvedValue([participant]);
      await expect(cloud.listParticipantIds('club-own')).rejects.toMatchObject({ code: 'unknown' });
    },
  );

  it('rejects when unknownItem accompanies another failure', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchParticipants.mockRejectedValue(createRejection('unknownItem', 'networkFailure'));
    await expect(cloud.listParticipantIds('club-own')).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('CloudKit removeParticipant', () => {
  it('removes another account from an own zone', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.removeParticipant('club-own', '_bob');
    expect(native.removeParticipant).toHaveBeenCalledWith('club-own', '_bob');
  });

  it('resolves when the zone has no share', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.removeParticipant.mockRejectedValue(createRejection('unknownItem'));
    await expect(cloud.removeParticipant('club-own', '_bob')).resolves.toBeUndefined();
  });

  it('makes three attempts while the share keeps changing', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.removeParticipant.mockRejectedValue(createRejection('serverRecordChanged'));
    await expect(cloud.removeParticipant('club-own', '_bob')).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(native.removeParticipant).toHaveBeenCalledTimes(3);
  });

  it('leaves a shared zone with the own user id', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.removeParticipant('club-shared', '_alice');
    expect(native.leaveShare).toHaveBeenCalledWith('club-shared', '_bob');
  });

  it.each([
    ['the owner leaving', 'club-own', '_alice'],
    ['a participant removing another', 'club-shared', '_carol'],
  ])('refuses %s', async (_description, zoneId, userId) => {
    const { cloud } = createScriptedCloudKit();
    await expect(cloud.removeParticipant(zoneId, userId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
