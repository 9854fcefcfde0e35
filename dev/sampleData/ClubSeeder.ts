import { proposeBook } from '@/domain/books/bookCommands';
import { toBookInput, type BookInput } from '@/domain/books/bookInput';
import { createClub, joinClub } from '@/domain/clubs/clubCommands';
import type { ClubInput } from '@/domain/clubs/clubInput';
import type { CommandContext } from '@/domain/CommandContext';
import { createMeeting } from '@/domain/meetings/meetingCommands';
import { getNewMeetingInput, type MeetingInput } from '@/domain/meetings/meetingInput';
import { createPollResult } from '@/domain/polls/createPollResult';
import { closePoll, startPoll, submitBallot } from '@/domain/polls/pollCommands';
import { putRecord, type Change } from '@/domain/records/Change';
import { applyChanges, EMPTY_ZONE_RECORDS } from '@/domain/records/ZoneRecords';
import { getClubZoneId, getPrivateZoneId } from '@/domain/records/zoneIds';
import { createRecord, getCloudId } from '@/sync/SyncRecord';
import type { FakeCloud } from '../cloud/FakeCloud';

/** Writes a club into a `FakeCloud` by running the app's own commands at a simulated time. */
export class ClubSeeder {
  readonly clubId: string;
  readonly ownerId: string;
  time: number;
  private readonly cloud: FakeCloud;
  private records = EMPTY_ZONE_RECORDS;
  private idCount = 0;

  constructor(cloud: FakeCloud, slug: string, ownerId: string, time: number) {
    this.cloud = cloud;
    this.clubId = getClubZoneId(slug);
    this.ownerId = ownerId;
    this.time = time;
  }

  createId(): string {
    return `${this.clubId}-${++this.idCount}`;
  }

  runCommand<Args extends unknown[]>(
    userId: string,
    command: (context: CommandContext, ...args: Args) => Change[],
    ...args: Args
  ): void {
    const now = ++this.time;
    const changes = command(
      { records: this.records, privateRecords: EMPTY_ZONE_RECORDS, userId, now },
      ...args,
    );
    this.records = applyChanges(this.records, changes);
    for (const change of changes) {
      const zoneId = change.type === 'privateNote' ? getPrivateZoneId(userId) : this.clubId;
      const id = getCloudId(change);
      this.cloud.createZone(userId, zoneId);
      const version = this.cloud.zones[zoneId]?.versions[id]?.toString() ?? null;
      this.cloud.pushChanges(userId, zoneId, [
        { id, version, payload: JSON.stringify(createRecord(change, null, userId, now)) },
      ]);
    }
  }

  /** `namesById` includes the owner. */
  createClub(input: ClubInput, namesById: Record<string, string>): void {
    this.runCommand(this.ownerId, createClub, this.clubId, input, namesById[this.ownerId] ?? '');
    const invitationUrl = this.cloud.shareZone(this.ownerId, this.clubId);
    for (const [userId, name] of Object.entries(namesById)) {
      this.cloud.acceptShare(userId, invitationUrl);
      this.runCommand(userId, joinClub, name);
    }
  }

  proposeBook(userId: string, input: Partial<BookInput>): string {
    const bookId = this.createId();
    this.runCommand(userId, proposeBook, bookId, { ...toBookInput({}), ...input });
    return bookId;
  }

  startPoll(
    bookIds: string[],
    rankingsByUserId: Record<string, string[]>,
    closesAt: number | null = null,
  ): string {
    const pollId = this.createId();
    this.runCommand(this.ownerId, startPoll, pollId, bookIds, closesAt);
    for (const [userId, ranking] of Object.entries(rankingsByUserId))
      this.runCommand(userId, submitBallot, pollId, ranking);
    return pollId;
  }

  closePoll(pollId: string): void {
    this.runCommand(this.ownerId, closePoll, pollId);
    this.runCommand(this.ownerId, ({ records }) => [
      putRecord('pollResult', createPollResult(records, records.poll.get(pollId)!)),
    ]);
  }

  scheduleMeeting(hostId: string, input: Partial<MeetingInput>): string {
    const meetingId = this.createId();
    this.runCommand(hostId, (context) =>
      createMeeting(context, meetingId, { ...getNewMeetingInput(context, context.now), ...input }),
    );
    return meetingId;
  }
}
