import { POLL_INTERVAL_MS } from '@/services/cloudSync/drive/startForegroundPolling';
import { REQUEST_TIMEOUT_MS } from '@/services/cloudSync/drive/sendDriveRequest';
import {
  addMember,
  METADATA_REQUEST,
  owner,
  pullToken,
  pushRecord,
  server,
  setUpDriveFixture,
  waitUntil,
  ZONE_ID,
} from './driveFixture';

setUpDriveFixture();

/** Runs the scheduled poll and resolves with the delay of the next one. */
async function runPoll(device) {
  const findPollTimer = () =>
    [...device.timers].find(({ delayMs }) => delayMs !== REQUEST_TIMEOUT_MS);
  device.fireTimers();
  await waitUntil(() => findPollTimer() !== undefined);
  return findPollTimer().delayMs;
}

it('requests only metadata and emits nothing while the file is unchanged', async () => {
  await pullToken(owner);
  const events = owner.recordEvents();
  server.requestLog.length = 0;
  await runPoll(owner);
  expect(server.requestLog).toEqual([expect.stringMatching(METADATA_REQUEST)]);
  expect(events).toEqual([]);
});

it("emits zonesChanged once for another account's write", async () => {
  await pullToken(owner);
  const events = owner.recordEvents();
  await pushRecord(await addMember('ben'), 'a');
  await runPoll(owner);
  await runPoll(owner);
  expect(events).toEqual([{ type: 'zonesChanged' }]);
});

it('emits zonesChanged once when access is revoked', async () => {
  const member = await addMember('ben');
  await pullToken(member);
  const events = member.recordEvents();
  await owner.cloudSync.removeParticipant(ZONE_ID, 'ben');
  await runPoll(member);
  await runPoll(member);
  expect(events).toEqual([{ type: 'zonesChanged' }]);
});

it('stops in the background', async () => {
  await pullToken(owner);
  owner.recordEvents();
  server.requestLog.length = 0;
  owner.setForeground(false);
  owner.fireTimers();
  await owner.cloudSync.listZones();
  expect(server.countRequests(METADATA_REQUEST)).toBe(0);
  expect(owner.timers.size).toBe(0);
});

it('starts one timer on entering the foreground', () => {
  owner.setForeground(false);
  owner.recordEvents();
  expect(owner.timers.size).toBe(0);
  owner.setForeground(true);
  owner.setForeground(true);
  expect(owner.timers.size).toBe(1);
});

it('stops when the last listener is removed', () => {
  owner.cloudSync.addListener(async () => {})();
  owner.setForeground(true);
  expect(owner.timers.size).toBe(0);
});

it('doubles the interval after each failure and resets it after a success', async () => {
  await pullToken(owner);
  owner.recordEvents();
  server.failNext(METADATA_REQUEST, 403, 'userRateLimitExceeded');
  server.failNext(METADATA_REQUEST, 403, 'userRateLimitExceeded');
  const delays = [await runPoll(owner), await runPoll(owner), await runPoll(owner)];
  expect(delays).toEqual([2, 4, 1].map((factor) => factor * POLL_INTERVAL_MS));
});
