import { CloudError } from '@/services/cloudSync/CloudError';
import type { CloudEvent, CloudRecord } from '@/services/cloudSync/CloudSync';
import {
  startDriveProvider,
  startFakeCloudProvider,
  type ContractDevice,
  type ContractProvider,
} from './providers';

const ZONE_ID = 'club-1';

function pushRecord(device: ContractDevice, id, payload = id, version: string | null = null) {
  return device.cloudSync
    .pushChanges(ZONE_ID, [{ id, payload, version }])
    .then(({ versions }) => versions[id]!);
}

async function pullAllPages(device: ContractDevice, sinceToken: string | null = null) {
  const records: CloudRecord[] = [];
  for (let token = sinceToken; ;) {
    const page = await device.cloudSync.pullChanges(ZONE_ID, token);
    records.push(...page.records);
    token = page.token;
    if (!page.hasMore) return { records, token };
  }
}

async function pullPayloads(device: ContractDevice, sinceToken: string | null = null) {
  return (await pullAllPages(device, sinceToken)).records.map(({ payload }) => payload);
}

async function expectRejection(promise: Promise<unknown>, ...codes: string[]) {
  const error = await promise.then(
    () => null,
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(CloudError);
  expect(codes).toContain(error.code);
}

describe.each([
  ['fake cloud', startFakeCloudProvider],
  ['Drive', startDriveProvider],
])('CloudSync contract: %s', (_name, startProvider) => {
  let provider: ContractProvider;
  let owner: ContractDevice;

  async function createSignedInDevice(userId: string) {
    const device = provider.createDevice();
    await device.signIn(userId);
    return device;
  }

  async function addMember(userId: string) {
    const device = await createSignedInDevice(userId);
    const url = await owner.inviteUser(ZONE_ID, userId);
    await device.cloudSync.acceptShare(url);
    return { ...device, url };
  }

  beforeEach(async () => {
    provider = await startProvider();
    owner = await createSignedInDevice('ana');
    await owner.cloudSync.createZone(ZONE_ID);
  });

  afterEach(() => provider.stop());

  describe('account', () => {
    it('is null before sign-in', async () => {
      expect(await provider.createDevice().cloudSync.getAccount()).toBeNull();
    });

    it('is required by other calls', async () => {
      await expectRejection(provider.createDevice().cloudSync.listZones(), 'notAuthenticated');
    });

    it('is available offline', async () => {
      owner.goOffline();
      expect(await owner.cloudSync.getAccount()).toEqual({ userId: 'ana' });
    });

    it('emits accountChanged on a switch', async () => {
      const listener = jest.fn(async () => {});
      owner.cloudSync.addListener(listener);
      await owner.signIn('ben');
      expect(listener.mock.calls).toEqual([[{ type: 'accountChanged' }]]);
      expect(await owner.cloudSync.getAccount()).toEqual({ userId: 'ben' });
    });

    it("hides the previous account's zones after a switch", async () => {
      await owner.signIn('ben');
      expect(await owner.cloudSync.listZones()).toEqual([]);
      await expectRejection(pullAllPages(owner), 'zoneNotFound');
    });
  });

  describe('zones', () => {
    it('lists every zone on another device of the account', async () => {
      const zoneIds = [ZONE_ID, 'club-2', 'club-3', 'club-4', 'private-ana'];
      for (const zoneId of zoneIds.slice(1)) await owner.cloudSync.createZone(zoneId);
      const { cloudSync } = await createSignedInDevice('ana');
      expect(await cloudSync.listZones()).toEqual(
        zoneIds.map((zoneId) => ({ zoneId, isOwner: true })),
      );
    });

    it('keeps the records when a zone is created again', async () => {
      await pushRecord(owner, 'a');
      const secondDevice = await createSignedInDevice('ana');
      await secondDevice.cloudSync.createZone(ZONE_ID);
      expect(await pullPayloads(secondDevice)).toEqual(['a']);
    });

    it('rejects a listing with offline when offline', async () => {
      owner.goOffline();
      await expectRejection(owner.cloudSync.listZones(), 'offline');
    });

    it('deletes a zone for its members', async () => {
      const member = await addMember('ben');
      await owner.cloudSync.deleteZone(ZONE_ID);
      expect(await member.cloudSync.listZones()).toEqual([]);
      await expectRejection(pullAllPages(member), 'zoneNotFound');
    });

    it('does not recreate a deleted zone on a push', async () => {
      await owner.cloudSync.deleteZone(ZONE_ID);
      await expectRejection(pushRecord(owner, 'a'), 'zoneNotFound');
      expect(await owner.cloudSync.listZones()).toEqual([]);
    });

    it('refuses deletion by a member', async () => {
      const member = await addMember('ben');
      await expectRejection(member.cloudSync.deleteZone(ZONE_ID), 'permissionDenied');
    });
  });

  describe('records', () => {
    it('pulls nothing from a new zone', async () => {
      expect(await pullPayloads(owner)).toEqual([]);
    });

    it('pulls a batch in order, with the versions that the push returned', async () => {
      const records = ['c', 'a', 'b'].map((id) => ({
        id,
        payload: `"${id}" é📚\n`,
        version: null,
      }));
      const { versions } = await owner.cloudSync.pushChanges(ZONE_ID, records);
      expect((await pullAllPages(await addMember('ben'))).records).toEqual(
        records.map((record) => ({ ...record, version: versions[record.id] })),
      );
    });

    it('pulls only the records that changed after the token', async () => {
      const version = await pushRecord(owner, 'a');
      await pushRecord(owner, 'b');
      const { token } = await pullAllPages(owner);
      await pushRecord(await addMember('ben'), 'a', 'edited', version);
      expect(await pullPayloads(owner, token)).toEqual(['edited']);
    });

    it('pulls nothing with a current token', async () => {
      await pushRecord(owner, 'a');
      expect(await pullPayloads(owner, (await pullAllPages(owner)).token)).toEqual([]);
    });

    it('rejects a stale version', async () => {
      const staleVersion = await pushRecord(owner, 'a');
      await pushRecord(owner, 'a', 'second', staleVersion);
      await expectRejection(pushRecord(owner, 'a', 'third', staleVersion), 'conflict');
    });

    it.each([
      ['conflict', { id: 'a', payload: 'duplicate', version: null }],
      ['tooLarge', { id: 'c', payload: 'x'.repeat(1_000_001), version: null }],
    ])('writes no record of a batch that is rejected with %s', async (code, refusedRecord) => {
      await pushRecord(owner, 'a');
      const batch = [{ id: 'b', payload: 'b', version: null }, refusedRecord];
      await expectRejection(owner.cloudSync.pushChanges(ZONE_ID, batch), code);
      expect(await pullPayloads(owner)).toEqual(['a']);
    });

    it('refuses pushes and allows pulls when the quota is exhausted', async () => {
      await pushRecord(owner, 'a');
      owner.exhaustQuota();
      await expectRejection(pushRecord(owner, 'b'), 'quotaExceeded');
      expect(await pullPayloads(owner)).toEqual(['a']);
    });

    it('keeps every record when accounts push different records concurrently', async () => {
      const devices = [owner, await addMember('ben'), await addMember('cal')];
      await Promise.all(devices.map((device, index) => pushRecord(device, `r${index}`)));
      expect((await pullPayloads(owner)).sort()).toEqual(['r0', 'r1', 'r2']);
    });

    it('accepts exactly one of two concurrent pushes of the same record', async () => {
      const member = await addMember('ben');
      const outcomes = await Promise.all(
        [owner, member].map((device, index) =>
          pushRecord(device, 'a', `payload${index}`).then(
            () => `payload${index}`,
            (error) => error.code,
          ),
        ),
      );
      expect(outcomes.sort()).toEqual(['conflict', ...(await pullPayloads(owner))]);
    });
  });

  describe('sharing', () => {
    it('lists an accepted zone as not owned', async () => {
      const { cloudSync } = await addMember('ben');
      expect(await cloudSync.listZones()).toEqual([{ zoneId: ZONE_ID, isOwner: false }]);
    });

    it('hides a zone until the invitation is accepted', async () => {
      await owner.inviteUser(ZONE_ID, 'ben');
      expect(await (await createSignedInDevice('ben')).cloudSync.listZones()).toEqual([]);
    });

    it('accepts an invitation repeatedly', async () => {
      const { cloudSync, url } = await addMember('ben');
      expect(await cloudSync.acceptShare(url)).toEqual({ zoneId: ZONE_ID });
    });

    it('rejects an invalid invitation', async () => {
      await expectRejection(owner.cloudSync.acceptShare('notaurl'), 'zoneNotFound');
    });

    it('refuses an invitation from a member', async () => {
      const member = await addMember('ben');
      await expectRejection(member.inviteUser(ZONE_ID, 'cal'), 'permissionDenied');
    });

    it('lists the owner and every member as participants', async () => {
      await addMember('ben');
      const { cloudSync } = await addMember('cal');
      expect(await cloudSync.listParticipantIds(ZONE_ID)).toEqual(['ana', 'ben', 'cal']);
    });

    it("revokes a removed member's access and invitation", async () => {
      const member = await addMember('ben');
      await owner.cloudSync.removeParticipant(ZONE_ID, 'ben');
      expect(await member.cloudSync.listZones()).toEqual([]);
      await expectRejection(pullAllPages(member), 'zoneNotFound');
      const acceptance = member.cloudSync.acceptShare(member.url);
      await expectRejection(acceptance, 'zoneNotFound', 'permissionDenied');
    });

    it('removes a member repeatedly', async () => {
      await addMember('ben');
      await owner.cloudSync.removeParticipant(ZONE_ID, 'ben');
      await owner.cloudSync.removeParticipant(ZONE_ID, 'ben');
      expect(await owner.cloudSync.listParticipantIds(ZONE_ID)).toEqual(['ana']);
    });

    it('lets a member leave', async () => {
      await (await addMember('ben')).cloudSync.removeParticipant(ZONE_ID, 'ben');
      expect(await owner.cloudSync.listParticipantIds(ZONE_ID)).toEqual(['ana']);
    });

    it('does not let the owner leave', async () => {
      await expectRejection(owner.cloudSync.removeParticipant(ZONE_ID, 'ana'), 'permissionDenied');
    });

    it('does not let a member remove another member', async () => {
      await addMember('ben');
      const { cloudSync } = await addMember('cal');
      await expectRejection(cloudSync.removeParticipant(ZONE_ID, 'ben'), 'permissionDenied');
    });

    it('delivers an earlier shareReceived event to the first listener only', async () => {
      const url = await owner.inviteUser(ZONE_ID, 'ben');
      const device = provider.createDevice();
      await device.openLink(url);
      const eventsByListener: CloudEvent[][] = [[], []];
      for (const events of eventsByListener) {
        device.cloudSync.addListener(async (event) => void events.push(event));
      }
      expect(eventsByListener).toEqual([[{ type: 'shareReceived', url }], []]);
    });
  });
});
