import {
  composeMeetingMessage,
  describeMeetingTiming,
  describeReminders,
} from '@/domain/meetings/describeMeetings';
import {
  getNewMeetingInput,
  toMeetingInput,
  type MeetingInput,
} from '@/domain/meetings/meetingInput';
import {
  findNextMeeting,
  listMembersByAnswer,
  partitionMeetings,
  selectMeetings,
} from '@/domain/meetings/selectMeetings';
import { TestClub } from '../../support/TestClub';
import { DAY, HOUR, START_TIME } from '../../support/TestDevice';

/** Tom hosts a two-hour meeting tomorrow at noon. */
async function createFixture(overrides: Partial<MeetingInput> = {}) {
  const club = await TestClub.create('Tom', 'Priya');
  const [tom, priya] = club.members;
  const meetingId = await club.scheduleMeeting({ startsAt: START_TIME + DAY, ...overrides }, tom);
  const getRecords = () => club.owner.getRecords(club.id);
  const getMeeting = () => getRecords().meeting.get(meetingId);
  const updateMeeting = (values: Partial<MeetingInput>) =>
    club.owner.actions.updateMeeting(club.id, meetingId, {
      ...toMeetingInput(getMeeting()),
      ...values,
    });
  const listNames = (answer) =>
    listMembersByAnswer(getRecords(), meetingId, answer).map(({ displayName }) => displayName);
  return { club, tom, priya, meetingId, getRecords, getMeeting, updateMeeting, listNames };
}

describe('a new meeting', () => {
  it('defaults to two hours, its creator as the host, and the current read', async () => {
    const club = await TestClub.create('Tom');
    const bookId = await club.chooseBook('Dune');
    const meetingId = await club.scheduleMeeting({}, club.members[0]);
    expect(club.owner.getRecords(club.id).meeting.get(meetingId)).toMatchObject({
      startsAt: new Date(2027, 0, 18, 19).getTime(),
      durationMin: 120,
      hostId: 'tom',
      bookId,
      link: null,
    });
  });

  it("repeats the last one's details and time of day across a daylight saving change", async () => {
    const details = {
      durationMin: '90',
      location: 'Library',
      link: 'https://meet.example/',
      reminderOffsetsMin: [],
    };
    const { getRecords } = await createFixture({
      ...details,
      startsAt: new Date(2027, 1, 2, 18, 30).getTime(),
      agenda: [{ text: 'Snacks' }],
    });
    expect(
      getNewMeetingInput(
        { records: getRecords(), userId: 'priya' },
        new Date(2027, 2, 10).getTime(),
      ),
    ).toEqual({
      ...details,
      startsAt: new Date(2027, 2, 17, 18, 30).getTime(),
      hostId: 'priya',
      bookId: null,
      agenda: [],
    });
  });

  it.each([
    [{ link: 'notaurl' }, 'Enter a full link'],
    [{ hostId: 'unknown' }, 'Choose a current member'],
  ])('is not saved with %j', async (values, message) => {
    const club = await TestClub.create();
    await expect(club.scheduleMeeting(values)).rejects.toThrow(message);
    expect(selectMeetings(club.owner.getRecords(club.id))).toEqual([]);
  });
});

describe('the meeting list', () => {
  it('sorts upcoming meetings ascending and past meetings descending', async () => {
    const club = await TestClub.create();
    for (const dayCount of [2, -2, 1, -1]) {
      await club.scheduleMeeting({
        startsAt: START_TIME + dayCount * DAY,
        location: `Day ${dayCount}`,
      });
    }
    expect(
      partitionMeetings(selectMeetings(club.owner.getRecords(club.id)), START_TIME),
    ).toMatchObject({
      upcoming: [{ location: 'Day 1' }, { location: 'Day 2' }],
      past: [{ location: 'Day -1' }, { location: 'Day -2' }],
    });
  });

  it('treats a meeting as upcoming until it ends', async () => {
    const { getRecords, meetingId } = await createFixture();
    const endTime = START_TIME + DAY + 2 * HOUR;
    expect(findNextMeeting(getRecords(), endTime - 1).id).toBe(meetingId);
    expect(findNextMeeting(getRecords(), endTime)).toBeUndefined();
  });

  it('describes the timing before, during and after a meeting', async () => {
    const meeting = (await createFixture()).getMeeting();
    expect(
      [-2 * DAY, -DAY, -HOUR, 0, DAY, 3 * DAY].map((offset) =>
        describeMeetingTiming(meeting, meeting.startsAt + offset),
      ),
    ).toEqual(['In 2 days', 'Tomorrow', 'Today', 'Happening now', 'Yesterday', '3 days ago']);
  });
});

describe('RSVPs', () => {
  it("group the members by each one's last answer", async () => {
    const { club, tom, priya, meetingId, listNames } = await createFixture();
    await tom.actions.answerMeeting(club.id, meetingId, 'no');
    await tom.actions.answerMeeting(club.id, meetingId, 'going');
    await priya.actions.answerMeeting(club.id, meetingId, 'maybe');
    await club.syncAll();
    expect(['going', 'maybe', 'no', undefined].map(listNames)).toEqual([
      ['Tom'],
      ['Priya'],
      [],
      ['Maya'],
    ]);
  });

  it('omit a member who left', async () => {
    const { club, priya, meetingId, listNames } = await createFixture();
    await priya.actions.answerMeeting(club.id, meetingId, 'going');
    await priya.actions.leaveClub(club.id);
    await club.syncAll();
    expect(listNames('going')).toEqual([]);
  });

  it('are refused after the meeting', async () => {
    const { club, tom, meetingId } = await createFixture();
    club.clock.advance(2 * DAY);
    await expect(tom.actions.answerMeeting(club.id, meetingId, 'going')).rejects.toThrow('is over');
  });
});

describe('a host who left', () => {
  it('remains as "Former member" when another field is edited', async () => {
    const { club, getRecords, getMeeting, updateMeeting } = await createFixture();
    await club.owner.actions.removeMember(club.id, 'tom');
    await updateMeeting({ location: 'Park' });
    expect(composeMeetingMessage(getRecords(), getMeeting(), START_TIME)).toContain(
      'Host: Former member\nWhere: Park',
    );
  });

  it('can be replaced, and cannot be chosen again', async () => {
    const { club, updateMeeting } = await createFixture();
    await club.owner.actions.removeMember(club.id, 'tom');
    await updateMeeting({ hostId: 'priya' });
    await expect(updateMeeting({ hostId: 'tom' })).rejects.toThrow('Choose a current member');
  });
});

describe("a meeting's texts", () => {
  it('include every detail in the message to share', async () => {
    const { club, getRecords, getMeeting, updateMeeting } = await createFixture({
      location: 'Library',
      link: 'https://meet.example/a',
      agenda: [{ text: 'Part one' }, { text: 'Snacks' }],
    });
    await updateMeeting({ bookId: await club.chooseBook('Dune') });
    expect(
      composeMeetingMessage(getRecords(), getMeeting(), START_TIME)
        .replace(/\u202f/g, ' ')
        .split('\n'),
    ).toEqual([
      'Tuesday Readers meeting',
      'Tue, Jan 12 · 12:00 PM – 2:00 PM',
      'Book: Dune',
      'Host: Tom',
      'Where: Library',
      'https://meet.example/a',
      '1. Part one',
      '2. Snacks',
    ]);
  });

  it('omit a synced link that is invalid', async () => {
    const { getRecords, getMeeting } = await createFixture();
    expect(
      composeMeetingMessage(getRecords(), { ...getMeeting(), link: 'tel:5550100' }, START_TIME),
    ).not.toContain('tel:');
  });

  it.each([
    [[120, 1440], '1 day and 2 hours before'],
    [[], 'No reminders'],
  ])('describe the reminder offsets %j', async (reminderOffsetsMin, expected) => {
    expect(describeReminders((await createFixture({ reminderOffsetsMin })).getMeeting())).toBe(
      expected,
    );
  });
});
