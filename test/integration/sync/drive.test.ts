import { FakeCloud } from '../../../dev/cloud/FakeCloud';
import { getPrivateZoneId } from '@/domain/records/zoneIds';
import { createRuntime } from '@/state/createRuntime';
import { FakeAndroidDevice } from '../../fakes/drive/FakeAndroidDevice';
import { getEmail } from '../../fakes/drive/FakeDrive';
import { FakeDriveServer } from '../../fakes/drive/FakeDriveServer';
import { ManualClock } from '../../fakes/ManualClock';
import { START_TIME, TestDevice } from '../../support/TestDevice';
import { listClubIds, listMemberNames, listTitles, saveClub, saveProposal } from './syncHelpers';

const server = new FakeDriveServer();
const clock = new ManualClock(START_TIME);
const devices: TestDevice[] = [];

beforeAll(() => server.start());
afterAll(async () => {
  for (const device of devices) await device.runtime.stop();
  await server.stop();
});

async function launchAndroidApp(userId: string) {
  const { cloudSync, sharedMessages } = new FakeAndroidDevice(server, userId);
  const device = new TestDevice(new FakeCloud(), null, clock);
  device.runtime = createRuntime({ ...device.createServices(), cloudSync });
  devices.push(device);
  await device.runtime.start();
  await cloudSync.requestConsent();
  await device.sync();
  return { device, sharedMessages };
}

async function syncAll() {
  clock.advance(1000);
  for (const device of [...devices, ...devices]) await device.sync();
  expect(devices.map(({ state }) => state.syncOutcome)).toEqual(devices.map(() => 'synced'));
}

it('creates, invites, joins, votes, keeps a note private, leaves and rejoins over Drive', async () => {
  const { device: maya, sharedMessages } = await launchAndroidApp('maya');
  const { device: tom } = await launchAndroidApp('tom');
  const clubId = await saveClub(maya, 'Tuesday Readers');
  await maya.actions.setDisplayName(clubId, 'Maya');
  async function inviteTom() {
    clock.advance(1000);
    await maya.actions.inviteMember(clubId, getEmail('tom'));
    return tom.actions.acceptInvitation(sharedMessages.at(-1)!.split('\n').at(-1)!);
  }

  expect(await inviteTom()).toEqual({ status: 'joined', clubId });
  await tom.actions.setDisplayName(clubId, 'Tom');
  const dune = await saveProposal(maya, clubId, 'Dune');
  const kindred = await saveProposal(tom, clubId, 'Kindred');
  await syncAll();
  expect(listMemberNames(maya, clubId)).toEqual(['Maya', 'Tom']);

  await maya.actions.startPoll(clubId, 'poll-1', [dune, kindred], null);
  await syncAll();
  for (const device of devices) await device.actions.submitBallot(clubId, 'poll-1', [kindred]);
  await syncAll();
  await maya.actions.closePoll(clubId, 'poll-1');
  await syncAll();
  expect(tom.getRecords(clubId).pollResult.get('poll-1')).toMatchObject({
    winnerBookId: kindred,
    ballots: { length: 2 },
  });

  await tom.actions.createNote(clubId, kindred, 'note-1', { text: 'Secret', isPrivate: true });
  await syncAll();
  const { device: tomTablet } = await launchAndroidApp('tom');
  expect(tomTablet.getRecords(getPrivateZoneId('tom')).privateNote.get(kindred)?.size).toBe(1);
  expect(JSON.stringify([...maya.storage.values])).not.toContain('Secret');

  expect(await tom.actions.leaveClub(clubId)).toEqual({ hasLeft: true, queuedCount: 0 });
  await syncAll();
  expect([listClubIds(tom), listClubIds(tomTablet)]).toEqual([[], []]);
  expect(listMemberNames(maya, clubId)).toEqual(['Maya']);

  expect(await inviteTom()).toEqual({ status: 'joined', clubId });
  await syncAll();
  expect(listMemberNames(maya, clubId)).toEqual(['Maya', 'Tom']);
  expect(listTitles(tomTablet, clubId)).toEqual(['Dune', 'Kindred']);
});
