import { isActiveMember } from '../clubs/selectClub';
import type { CommandContext } from '../CommandContext';
import { canManage } from '../permissions';
import { deleteRecord, putRecord, type Change } from '../records/Change';
import { assertRule } from '../UserFacingError';
import { parseInput } from '../validation';
import { meetingInputSchema, type MeetingInput } from './meetingInput';
import { isUpcoming, type Meeting, type RsvpAnswer } from './selectMeetings';

const HOST_MESSAGE = 'Choose a current member as the host';

function getMeeting({ records }: CommandContext, meetingId: string): Meeting {
  const meeting = records.meeting.get(meetingId);
  assertRule(meeting, 'This meeting was deleted');
  return meeting;
}

function getManagedMeeting(context: CommandContext, meetingId: string): Meeting {
  const meeting = getMeeting(context, meetingId);
  assertRule(
    canManage(context, meeting.hostId),
    "Only the host and the club's owner can change this meeting",
  );
  return meeting;
}

export function createMeeting(
  { records }: CommandContext,
  meetingId: string,
  input: MeetingInput,
): Change[] {
  if (records.meeting.has(meetingId)) return [];
  const details = parseInput(meetingInputSchema, input);
  assertRule(isActiveMember(records, details.hostId), HOST_MESSAGE);
  return [putRecord('meeting', { ...details, id: meetingId })];
}

export function updateMeeting(
  context: CommandContext,
  meetingId: string,
  input: MeetingInput,
): Change[] {
  const meeting = getManagedMeeting(context, meetingId);
  const details = parseInput(meetingInputSchema, input);
  assertRule(
    details.hostId === meeting.hostId || isActiveMember(context.records, details.hostId),
    HOST_MESSAGE,
  );
  return [putRecord('meeting', { ...meeting, ...details })];
}

export function deleteMeeting(context: CommandContext, meetingId: string): Change[] {
  return [deleteRecord('meeting', getManagedMeeting(context, meetingId))];
}

export function answerMeeting(
  context: CommandContext,
  meetingId: string,
  answer: RsvpAnswer,
): Change[] {
  const { records, userId, now } = context;
  assertRule(isUpcoming(getMeeting(context, meetingId), now), 'This meeting is over');
  const previous = records.rsvp.get(meetingId)?.get(userId);
  return [putRecord('rsvp', { ...previous, meetingId, memberId: userId, answer })];
}
