import { getBookTitle, selectBooksByStatus } from '@/domain/books/selectBooks';
import { getPollStatus, selectPolls } from '@/domain/polls/selectPolls';
import { createId } from '@/state/createId';
import { ManualClock } from '../../fakes/ManualClock';
import { buildBookInput, TestClub } from '../../support/TestClub';
import { DAY, HOUR, MINUTE, START_TIME } from '../../support/TestDevice';
import {
  findCloudRecord,
  flushPromises,
  interceptNextCall,
  listTitles,
  recordCalls,
} from './syncHelpers';

describe('concurrent edits', () => {
  it('keeps an offline pitch edit and the pick and finish of the same book', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    const bookId = await club.proposeBook('Dune', {}, tom);
    await tom.goOffline();
    await club.owner.actions.chooseBook(club.id, bookId);
    await club.owner.actions.finishBook(club.id, bookId);
    club.clock.advance(MINUTE);
    await tom.actions.updateBook(club.id, bookId, buildBookInput('Dune', { pitch: 'Sandworms' }));

    await tom.goOnline();
    await club.syncAll();

    for (const device of club.devices) {
      const { finished } = selectBooksByStatus(device.getRecords(club.id));
      expect(finished).toMatchObject([{ id: bookId, pitch: 'Sandworms' }]);
    }
  });

  it('counts and names a candidate that its proposer deleted offline', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    const dune = await club.proposeBook('Dune', {}, tom);
    const kindred = await club.proposeBook('Kindred');
    await tom.goOffline();
    await tom.actions.deleteBook(club.id, dune);
    const pollId = await club.startPoll([dune, kindred]);
    await tom.goOnline();

    await club.submitBallots(pollId, [[dune], [dune, kindred]]);
    await club.closePoll(pollId);

    for (const device of club.devices) {
      const records = device.getRecords(club.id);
      expect(getBookTitle(records, records.pollResult.get(pollId)!.winnerBookId!)).toBe('Dune');
    }
  });

  it('leaves one open poll when two owner devices start polls offline', async () => {
    const club = await TestClub.create('Tom');
    const bookIds = await club.proposeBooks('Dune', 'Kindred');
    const ownerDevices = [club.owner, await club.addDevice('maya')];
    const pollIds = [createId(), createId()];
    for (const [index, device] of ownerDevices.entries()) {
      await device.goOffline();
      club.clock.advance(MINUTE);
      await device.actions.startPoll(club.id, pollIds[index]!, bookIds, null);
    }

    for (const device of ownerDevices) await device.goOnline();
    await club.syncAll();

    for (const device of club.devices) {
      const records = device.getRecords(club.id);
      const statuses = selectPolls(records).map((poll) => [
        poll.id,
        getPollStatus(records, poll, club.clock.now()),
      ]);
      expect(statuses).toEqual([
        [pollIds[1], 'open'],
        [pollIds[0], 'cancelled'],
      ]);
    }
  });

  it('leaves one current read when two owner devices pick books offline', async () => {
    const club = await TestClub.create('Tom');
    const bookIds = await club.proposeBooks('Dune', 'Kindred');
    const ownerDevices = [club.owner, await club.addDevice('maya')];
    for (const [index, device] of ownerDevices.entries()) {
      await device.goOffline();
      club.clock.advance(MINUTE);
      await device.actions.chooseBook(club.id, bookIds[index]!);
    }

    for (const device of ownerDevices) await device.goOnline();
    await club.syncAll();

    for (const device of club.devices) {
      expect(selectBooksByStatus(device.getRecords(club.id))).toMatchObject({
        current: [{ title: 'Kindred' }],
        proposed: [{ title: 'Dune' }],
      });
    }
  });

  it('keeps the later edit of a record, even if it uploads first', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    const bookId = await club.proposeBook('Dune', {}, tom);
    await tom.goOffline();
    await tom.actions.updateBook(club.id, bookId, buildBookInput('Earlier'));
    club.clock.advance(MINUTE);
    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Later'));
    await club.owner.sync();

    await tom.goOnline();
    await club.syncAll();

    expect(club.devices.flatMap((device) => listTitles(device, club.id))).toEqual([
      'Later',
      'Later',
    ]);
  });

  it('pulls, merges and pushes again after a conflict', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    const bookId = await club.proposeBook('Dune', {}, tom);
    const pushes = recordCalls(tom, 'pushChanges');
    interceptNextCall(tom, 'pushChanges', async (send) => {
      await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Earlier'));
      await club.owner.sync();
      return send();
    });
    await tom.goOffline();
    // Each edit advances `updatedAt`, so the second is later than the owner's single edit.
    await tom.actions.updateBook(club.id, bookId, buildBookInput('Draft'));
    await tom.actions.updateBook(club.id, bookId, buildBookInput('Later'));

    await tom.goOnline();

    expect(pushes).toHaveLength(2);
    expect(findCloudRecord(club, 'book', bookId)).toMatchObject({ data: { title: 'Later' } });
  });

  it('accepts an edit from a device whose clock is a day slow', async () => {
    const club = await TestClub.create();
    const tom = await club.addMember('Tom', new ManualClock(START_TIME - DAY));
    const bookId = await club.proposeBook('Dune', {}, tom);
    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Dune by Maya'));
    await club.syncAll();

    await tom.actions.updateBook(club.id, bookId, buildBookInput('Dune by Tom'));
    await club.syncAll();

    expect(listTitles(club.owner, club.id)).toEqual(['Dune by Tom']);
  });
});

describe('counting an expired poll', () => {
  async function createPoll() {
    const club = await TestClub.create('Tom', 'Priya');
    const [dune, kindred] = (await club.proposeBooks('Dune', 'Kindred')) as [string, string];
    const pollId = await club.startPoll([dune, kindred], club.clock.now() + HOUR);
    const [tom, priya] = [club.members[0]!, club.members[1]!];
    const listResults = () =>
      club.devices.map((device) => device.getRecords(club.id).pollResult.get(pollId));
    return { club, dune, kindred, pollId, tom, priya, listResults };
  }

  it('waits for a pull on a device with stale ballots', async () => {
    const { club, dune, kindred, pollId, tom, priya, listResults } = await createPoll();
    await tom.actions.submitBallot(club.id, pollId, [dune]);
    await tom.goOffline();
    for (const device of [club.owner, priya]) {
      await device.actions.submitBallot(club.id, pollId, [kindred]);
      await device.goOffline();
    }
    club.clock.advance(2 * HOUR);
    await tom.sync();
    expect(listResults()).toEqual([undefined, undefined, undefined]);

    await tom.goOnline();

    expect(listResults()[1]).toMatchObject({ winnerBookId: kindred, ballots: { length: 3 } });
  });

  it('keeps the first result when two devices count different ballots at once', async () => {
    const { club, dune, kindred, pollId, tom, priya, listResults } = await createPoll();
    for (const device of club.devices) await device.goOffline();
    await tom.actions.submitBallot(club.id, pollId, [dune]);
    for (const device of [club.owner, priya]) {
      await device.actions.submitBallot(club.id, pollId, [kindred]);
    }
    await club.owner.goOnline();
    await club.owner.goOffline();
    club.clock.advance(2 * HOUR);
    // The owner counts one ballot, and Tom's count of two reaches the cloud first.
    interceptNextCall(club.owner, 'pushChanges', async (send) => {
      await tom.goOnline();
      return send();
    });

    await club.owner.goOnline();
    await priya.goOnline();
    await club.syncAll();

    const expected = { winnerBookId: dune, ballots: { length: 2 } };
    expect(listResults()).toMatchObject([expected, expected, expected]);
  });

  it('counts when the closing time passes while the app is open', async () => {
    const { club, dune, pollId, listResults } = await createPoll();
    await club.submitBallots(pollId, [[dune]]);

    club.clock.advance(HOUR + MINUTE);
    await flushPromises();

    expect(listResults().map((result) => result?.winnerBookId)).toEqual([dune, dune, dune]);
  });
});
