import { MAX_WRITE_LOG_LENGTH } from '@/services/cloudSync/drive/zoneDocument';
import {
  addMember,
  DOWNLOAD_REQUEST,
  getClubFile,
  owner,
  pullPayloads,
  pullToken,
  pushRecord,
  server,
  setUpDriveFixture,
  UPLOAD_REQUEST,
  ZONE_ID,
} from './driveFixture';

setUpDriveFixture();

describe('pull', () => {
  it('does not download an unchanged file, even after a restart', async () => {
    await pushRecord(owner, 'a');
    const token = await pullToken(owner);
    owner.restartApp();
    server.requestLog.length = 0;
    expect(await pullPayloads(owner, { token })).toEqual([]);
    expect(server.countRequests(DOWNLOAD_REQUEST)).toBe(0);
  });

  it('does not download the file that the device has just uploaded', async () => {
    const token = await pullToken(owner);
    await pushRecord(owner, 'a');
    server.requestLog.length = 0;
    expect(await pullPayloads(owner, { token })).toEqual(['a']);
    expect(server.countRequests(DOWNLOAD_REQUEST)).toBe(0);
  });

  it('restarts from the beginning with a malformed token', async () => {
    await pushRecord(owner, 'a');
    expect(await pullPayloads(owner, { token: 'malformed' })).toEqual(['a']);
  });

  it('restarts from the beginning with a token older than the write log', async () => {
    await pushRecord(owner, 'a');
    const token = await pullToken(owner);
    for (let index = 0; index < MAX_WRITE_LOG_LENGTH; index++) await pushRecord(owner, `r${index}`);
    expect(await pullPayloads(owner, { token })).toHaveLength(MAX_WRITE_LOG_LENGTH + 1);
  });

  it('misses no record that is written between the metadata request and the download', async () => {
    const member = await addMember('ben');
    await pushRecord(member, 'a');
    server.interceptNext(DOWNLOAD_REQUEST, async (respond) => {
      const response = respond();
      await pushRecord(member, 'b');
      return response;
    });
    expect(await pullPayloads(owner, { token: await pullToken(owner) })).toEqual(['b']);
  });
});

describe('push', () => {
  it("keeps another account's record after a 412", async () => {
    const member = await addMember('ben');
    server.interceptNext(UPLOAD_REQUEST, (respond) => pushRecord(member, 'b').then(respond));
    await pushRecord(owner, 'a');
    owner.restartApp();
    expect(await pullPayloads(owner)).toEqual(['b', 'a']);
  });

  it('checks the record versions again after a 412', async () => {
    const member = await addMember('ben');
    server.interceptNext(UPLOAD_REQUEST, (respond) => pushRecord(member, 'a').then(respond));
    await expect(pushRecord(owner, 'a')).rejects.toMatchObject({ code: 'conflict' });
  });

  it('rejects with rateLimited after six consecutive 412 responses', async () => {
    for (let index = 0; index < 6; index++) server.failNext(UPLOAD_REQUEST, 412, 'conditionNotMet');
    await expect(pushRecord(owner, 'a')).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('uses a resumable upload when the file exceeds 5 MB in UTF-8', async () => {
    const payload = '本'.repeat(20_000);
    const records = Array.from({ length: 100 }, (_, index) => ({
      id: `r${index}`,
      payload,
      version: null,
    }));
    await owner.cloudSync.pushChanges(ZONE_ID, records);
    owner.restartApp();
    expect(await pullPayloads(owner)).toHaveLength(100);
    expect(server.countRequests(/upload_id/)).toBe(1);
  });

  it('preserves unknown fields of the document', async () => {
    const content = '{"formatVersion":1,"writeIds":[],"records":[],"extension":7}';
    server.drive.writeContent(getClubFile(), content);
    await pushRecord(owner, 'a');
    expect(JSON.parse(getClubFile().content).extension).toBe(7);
  });
});

describe('after the file is rolled back', () => {
  it('repeats the last push on the next pull', async () => {
    const member = await addMember('ben');
    await pushRecord(owner, 'a');
    server.drive.writeContent(getClubFile(), '');
    await pushRecord(member, 'b');
    await pullPayloads(owner);
    expect(await pullPayloads(member)).toEqual(['b', 'a']);
  });

  it('pulls even if repeating the last push is refused', async () => {
    await pushRecord(owner, 'a');
    const { content } = getClubFile();
    await pushRecord(owner, 'b');
    server.drive.writeContent(getClubFile(), content);
    server.drive.isStorageFull = true;
    expect(await pullPayloads(owner)).toEqual(['a']);
  });

  it('accepts an edit of a record that the file has lost', async () => {
    const version = await pushRecord(owner, 'a');
    server.drive.writeContent(getClubFile(), '');
    await pushRecord(owner, 'a', { payload: 'edited', version });
    expect(await pullPayloads(owner)).toEqual(['edited']);
  });

  it('pulls a conflicting record that is older than the token', async () => {
    const firstVersion = await pushRecord(owner, 'a');
    const token = await pullToken(owner);
    const { content } = getClubFile();
    const version = await pushRecord(owner, 'a', { payload: 'lost', version: firstVersion });
    server.drive.writeContent(getClubFile(), content);
    owner.restartApp();
    await expect(pushRecord(owner, 'a', { version })).rejects.toMatchObject({ code: 'conflict' });
    expect(await pullPayloads(owner, { token })).toEqual(['a']);
  });
});
