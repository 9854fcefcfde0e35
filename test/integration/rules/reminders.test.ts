import { toMeetingInput, type MeetingInput } from '@/domain/meetings/meetingInput';
import { listMembersByAnswer } from '@/domain/meetings/selectMeetings';
import { TestClub } from '../../support/TestClub';
import { DAY, HOUR, MINUTE, START_TIME } from '../../support/TestDevice';

const ALL_OFFSETS = [10_080, 1440, 120, 30];
const REMINDER_TIME = START_TIME + DAY;

/** Tom hosts a meeting in two days, with a one-day reminder. */
async function createFixture(overrides: Partial<MeetingInput> = {}) {
  const club = await TestClub.create('Tom');
  const [tom] = club.members;
  const meetingId = await club.scheduleMeeting(
    { startsAt: START_TIME + 2 * DAY, reminderOffsetsMin: [1440], ...overrides },
    tom,
  );
  function updateMeeting(values: Partial<MeetingInput>) {
    const input = toMeetingInput(tom.getRecords(club.id).meeting.get(meetingId));
    return tom.actions.updateMeeting(club.id, meetingId, { ...input, ...values });
  }
  /** Syncs, then returns the pending times on Maya's device and on Tom's. */
  async function listPendingTimes() {
    await club.syncAll();
    return club.devices.map(({ reminders }) => reminders.listPendingTimes());
  }
  return { club, tom, meetingId, updateMeeting, listPendingTimes };
}

describe('a reminder', () => {
  it('moves on each device when the host postpones the meeting', async () => {
    const { updateMeeting, listPendingTimes } = await createFixture();
    expect(await listPendingTimes()).toEqual([[REMINDER_TIME], [REMINDER_TIME]]);
    await updateMeeting({ startsAt: START_TIME + 3 * DAY });
    expect(await listPendingTimes()).toEqual([[START_TIME + 2 * DAY], [START_TIME + 2 * DAY]]);
  });

  it('is pending once, at 19:30, after an offline move from 19:00 to 20:00', async () => {
    const { tom, updateMeeting, listPendingTimes } = await createFixture({
      startsAt: new Date(2027, 0, 11, 19).getTime(),
      reminderOffsetsMin: [30],
    });
    await tom.goOffline();
    await updateMeeting({ startsAt: new Date(2027, 0, 11, 20).getTime() });
    expect((await listPendingTimes())[1]).toEqual([new Date(2027, 0, 11, 19, 30).getTime()]);
  });

  it('names its meeting, the club, the book and the latest location', async () => {
    const { club, meetingId, updateMeeting } = await createFixture({ location: 'Park' });
    await updateMeeting({ bookId: await club.chooseBook('Dune'), location: 'Library' });
    await club.syncAll();
    expect([...club.owner.reminders.pending.values()]).toMatchObject([
      {
        clubId: club.id,
        meetingId,
        title: 'Tuesday Readers meets in 1 day',
        body: 'Dune · Library',
      },
    ]);
  });

  it('is cancelled only for the member who answers Not going, which everyone sees', async () => {
    const { club, tom, meetingId, listPendingTimes } = await createFixture();
    await tom.actions.answerMeeting(club.id, meetingId, 'no');
    expect(await listPendingTimes()).toEqual([[REMINDER_TIME], []]);
    for (const device of club.devices) {
      expect(listMembersByAnswer(device.getRecords(club.id), meetingId, 'no')).toMatchObject([
        { id: 'tom' },
      ]);
    }
  });

  it.each(['going', 'maybe'] as const)('is restored by the answer %s', async (answer) => {
    const { club, tom, meetingId, listPendingTimes } = await createFixture();
    await tom.actions.answerMeeting(club.id, meetingId, 'no');
    await club.syncAll();
    await tom.actions.answerMeeting(club.id, meetingId, answer);
    expect(await listPendingTimes()).toEqual([[REMINDER_TIME], [REMINDER_TIME]]);
  });

  it('is cancelled everywhere when its offset is removed', async () => {
    const { updateMeeting, listPendingTimes } = await createFixture();
    await updateMeeting({ reminderOffsetsMin: [] });
    expect(await listPendingTimes()).toEqual([[], []]);
  });

  it('is cancelled everywhere when the meeting is deleted', async () => {
    const { club, tom, meetingId, listPendingTimes } = await createFixture();
    await tom.actions.deleteMeeting(club.id, meetingId);
    expect(await listPendingTimes()).toEqual([[], []]);
  });

  it('is cancelled everywhere when the club is deleted', async () => {
    const { club, listPendingTimes } = await createFixture();
    await club.owner.actions.deleteClub(club.id, 'Tuesday Readers');
    expect(await listPendingTimes()).toEqual([[], []]);
  });

  it('is cancelled for a member who leaves', async () => {
    const { club, tom, listPendingTimes } = await createFixture();
    await tom.actions.leaveClub(club.id);
    expect(await listPendingTimes()).toEqual([[REMINDER_TIME], []]);
  });

  it.each(['sam', null])('is cancelled when the account changes to %s', async (userId) => {
    const { tom, listPendingTimes } = await createFixture();
    await tom.cloudSync.switchAccount(userId);
    expect(await listPendingTimes()).toEqual([[REMINDER_TIME], []]);
  });

  it('is skipped for an offset in the past', async () => {
    const { tom } = await createFixture({
      startsAt: START_TIME + 2 * HOUR,
      reminderOffsetsMin: ALL_OFFSETS,
    });
    expect(tom.reminders.listPendingTimes()).toEqual([START_TIME + 90 * MINUTE]);
  });

  it('is not scheduled again after a launch', async () => {
    const { tom } = await createFixture();
    const schedule = jest.spyOn(tom.reminders, 'schedule');
    await tom.launch();
    await tom.sync();
    expect(schedule).not.toHaveBeenCalled();
    expect(tom.reminders.listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('is scheduled later if it is not among the nearest 50 of 96', async () => {
    const club = await TestClub.create();
    const expectedTimes: number[] = [];
    for (let index = 0; index < 24; index++) {
      const startsAt = START_TIME + (8 + index * 14) * DAY;
      await club.scheduleMeeting({ startsAt, reminderOffsetsMin: ALL_OFFSETS });
      expectedTimes.push(...ALL_OFFSETS.map((offsetMin) => startsAt - offsetMin * MINUTE));
    }
    expect(club.owner.reminders.listPendingTimes()).toEqual(expectedTimes.slice(0, 50));
    club.clock.advance(expectedTimes[49] - club.clock.now());
    await club.owner.launch();
    await club.owner.sync();
    expect(club.owner.reminders.listPendingTimes()).toEqual(expectedTimes.slice(50));
  });
});

describe('the notification permission', () => {
  it('is not requested until there is a reminder to schedule', async () => {
    const { club, tom, updateMeeting } = await createFixture({ reminderOffsetsMin: [] });
    expect(tom.reminders.requestCount).toBe(0);
    await updateMeeting({ reminderOffsetsMin: [30] });
    await club.syncAll();
    expect(tom.reminders.requestCount).toBe(1);
  });

  it('is not requested in the background', async () => {
    const club = await TestClub.create('Tom');
    club.owner.appLifecycle.enterBackground();
    await club.scheduleMeeting({}, club.members[0]);
    expect(club.owner.reminders.requestCount).toBe(0);
  });

  async function denyPermission() {
    const club = await TestClub.create();
    club.owner.reminders.grantsPermission = false;
    await club.scheduleMeeting();
    return club.owner;
  }

  it('is reported as denied and not requested again after a launch', async () => {
    const device = await denyPermission();
    await device.launch();
    await device.sync();
    expect(device.state.areRemindersDenied).toBe(true);
    expect([device.reminders.requestCount, device.reminders.pending.size]).toEqual([1, 0]);
  });

  it('is checked again on foreground', async () => {
    const device = await denyPermission();
    device.reminders.isGranted = true;
    device.appLifecycle.enterForeground();
    await new Promise(setImmediate);
    expect(device.state.areRemindersDenied).toBe(false);
    expect(device.reminders.pending.size).toBe(1);
  });
});
