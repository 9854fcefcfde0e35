import { STATUS_CODES } from '../../fakes/drive/FakeGoogleAccount';
import {
  addMember,
  createDevice,
  getClubFile,
  inviteUser,
  owner,
  server,
  setUpDriveFixture,
  waitUntil,
  ZONE_ID,
} from './driveFixture';

setUpDriveFixture();

describe('shareZone', () => {
  it('names the club, the invitee and the link in the message', async () => {
    expect(await inviteUser('ben')).toMatch(
      /Tuesday Readers.*ben@example\.com.*\nlonglist:\/\/join\/file_1$/s,
    );
  });

  it('names the file after the club', async () => {
    await inviteUser('ben');
    expect(getClubFile().name).toBe('Tuesday Readers (Longlist)');
  });

  it('requires inviteeEmail', async () => {
    expect(owner.cloudSync.requiresInviteeEmail).toBe(true);
    await expect(owner.cloudSync.shareZone(ZONE_ID, { title: 'A' })).rejects.toThrow(
      'inviteeEmail',
    );
  });

  it('opens no share sheet when Drive refuses the address', async () => {
    const sharing = owner.cloudSync.shareZone(ZONE_ID, { title: 'A', inviteeEmail: 'a@b.invalid' });
    await expect(sharing).rejects.toMatchObject({ code: 'permissionDenied' });
    expect(owner.sharedMessages).toEqual([]);
  });
});

describe('acceptShare', () => {
  it.each([
    ' longlist://join/file_1\n',
    'https://drive.google.com/file/d/file_1/view?usp=sharing',
    'Join “longlist://join/other”: longlist://join/file_1.',
  ])('accepts %j', async (text) => {
    await inviteUser('ben');
    const { cloudSync } = await createDevice('ben');
    expect(await cloudSync.acceptShare(text)).toEqual({ zoneId: ZONE_ID });
  });

  it('shows the picker only the first time', async () => {
    const member = await addMember('ben');
    await member.cloudSync.acceptShare('longlist://join/file_1');
    expect(member.googleAccount.pickedFileIds).toEqual(['file_1']);
  });

  it('shows the picker after appNotAuthorizedToFile', async () => {
    const [message, device] = [await inviteUser('ben'), await createDevice('ben')];
    server.failNext(/files\/file_1/, 403, 'appNotAuthorizedToFile');
    expect(await device.cloudSync.acceptShare(message)).toEqual({ zoneId: ZONE_ID });
  });

  it('rejects with cancelled when the picker is dismissed', async () => {
    const [message, device] = [await inviteUser('ben'), await createDevice('ben')];
    device.googleAccount.pickFile = () => Promise.reject({ code: STATUS_CODES.canceled });
    await expect(device.cloudSync.acceptShare(message)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('rejects an account that was not invited', async () => {
    const acceptance = (await createDevice('cal')).cloudSync.acceptShare(await inviteUser('ben'));
    await expect(acceptance).rejects.toMatchObject({ code: 'zoneNotFound' });
  });

  it('rejects a file that is not a club', async () => {
    const [message, device] = [await inviteUser('ben'), await createDevice('ben')];
    getClubFile().properties.zoneId = 'private-ben';
    await expect(device.cloudSync.acceptShare(message)).rejects.toMatchObject({
      code: 'zoneNotFound',
    });
  });

  it('rejects a second file for a known club', async () => {
    const member = await addMember('ben');
    const { properties } = getClubFile();
    server.drive.createFile('cal', { id: 'copy', name: 'Copy', properties }).writerIds.add('ben');
    const acceptance = member.cloudSync.acceptShare('longlist://join/copy');
    await expect(acceptance).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

it('rejects leaving with permissionDenied when Drive refuses it', async () => {
  server.drive.canWritersLeave = false;
  const removal = (await addMember('ben')).cloudSync.removeParticipant(ZONE_ID, 'ben');
  await expect(removal).rejects.toMatchObject({ code: 'permissionDenied' });
});

describe('an opened link', () => {
  const url = 'longlist://join/file_1';

  it('emits shareReceived while the app is running', () => {
    const events = owner.recordEvents();
    owner.openLink(url);
    expect(events).toEqual([{ type: 'shareReceived', url }]);
  });

  it('emits shareReceived on a cold start', async () => {
    owner.restartApp(url);
    const events = owner.recordEvents();
    await waitUntil(() => events.length > 0);
    expect(events).toEqual([{ type: 'shareReceived', url }]);
  });

  it('emits nothing if it is not an invitation', () => {
    const events = owner.recordEvents();
    owner.openLink('longlist://join/');
    expect(events).toEqual([]);
  });
});
