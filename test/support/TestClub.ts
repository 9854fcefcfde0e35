import { FakeCloud } from '../../dev/cloud/FakeCloud';
import { toBookInput, type BookInput } from '../../src/domain/books/bookInput';
import { getNewMeetingInput, type MeetingInput } from '../../src/domain/meetings/meetingInput';
import { createClubId, createId } from '../../src/state/createId';
import { ManualClock } from '../fakes/ManualClock';
import { START_TIME, TestDevice } from './TestDevice';

export function buildBookInput(title: string, overrides: Partial<BookInput> = {}): BookInput {
  return { ...toBookInput({ title }), ...overrides };
}

/** A club named Tuesday Readers, built through the real actions. Its devices share one clock. */
export class TestClub {
  readonly id = createClubId();
  readonly cloud = new FakeCloud();
  readonly clock = new ManualClock(START_TIME);
  readonly devices: TestDevice[] = [];
  owner!: TestDevice;
  members: TestDevice[] = [];

  /** The owner is Maya. A member's user id is their name in lower case. */
  static async create(...memberNames: string[]) {
    const club = new TestClub();
    club.owner = await club.addDevice('maya');
    await club.owner.actions.createClub(club.id, { name: 'Tuesday Readers', description: '' });
    await club.owner.actions.setDisplayName(club.id, 'Maya');
    for (const name of memberNames) await club.addMember(name);
    await club.syncAll();
    return club;
  }

  async addDevice(userId: string | null, clock = this.clock) {
    const device = await new TestDevice(this.cloud, userId, clock).launch();
    await device.sync();
    this.devices.push(device);
    return device;
  }

  async createInvitation() {
    let invitationUrl = '';
    this.owner.cloudSync.onInvitationCreated = (url) => (invitationUrl = url);
    await this.owner.actions.inviteMember(this.id);
    return invitationUrl;
  }

  async addMember(name: string, clock = this.clock) {
    this.clock.advance(1);
    const device = await this.addDevice(name.toLowerCase(), clock);
    await device.actions.acceptInvitation(await this.createInvitation());
    await device.actions.setDisplayName(this.id, name);
    await device.sync();
    this.members.push(device);
    return device;
  }

  /** Two rounds: every device uploads, then every device downloads. */
  async syncAll() {
    for (const device of [...this.devices, ...this.devices]) await device.sync();
  }

  async proposeBook(title: string, overrides: Partial<BookInput> = {}, device = this.owner) {
    const bookId = createId();
    this.clock.advance(1);
    await device.actions.proposeBook(this.id, bookId, buildBookInput(title, overrides));
    await this.syncAll();
    return bookId;
  }

  async proposeBooks(...titles: string[]) {
    const bookIds: string[] = [];
    for (const title of titles) bookIds.push(await this.proposeBook(title));
    return bookIds;
  }

  async chooseBook(title: string, overrides: Partial<BookInput> = {}) {
    const bookId = await this.proposeBook(title, overrides);
    await this.owner.actions.chooseBook(this.id, bookId);
    await this.syncAll();
    return bookId;
  }

  async startPoll(bookIds: string[], closesAt: number | null = null) {
    const pollId = createId();
    await this.owner.actions.startPoll(this.id, pollId, bookIds, closesAt);
    await this.syncAll();
    return pollId;
  }

  /** Submits `rankings` from the owner's device, then from each member's. */
  async submitBallots(pollId: string, rankings: string[][]) {
    const voters = [this.owner, ...this.members];
    for (const [index, ranking] of rankings.entries()) {
      await voters[index]?.actions.submitBallot(this.id, pollId, ranking);
    }
    await this.syncAll();
  }

  async closePoll(pollId: string) {
    await this.owner.actions.closePoll(this.id, pollId);
    await this.syncAll();
  }

  async scheduleMeeting(overrides: Partial<MeetingInput> = {}, device = this.owner) {
    const meetingId = createId();
    const context = { records: device.getRecords(this.id), userId: device.state.userId };
    await device.actions.createMeeting(this.id, meetingId, {
      ...getNewMeetingInput(context, device.clock.now()),
      ...overrides,
    });
    await this.syncAll();
    return meetingId;
  }
}
