import { findUpNext } from '@/domain/polls/selectPolls';
import { TestClub } from '../../support/TestClub';
import { HOUR, MINUTE } from '../../support/TestDevice';
import { CLOSING_TIME, createPoll } from './createPoll';

describe('starting a poll', () => {
  it('stores the candidates in proposal order', async () => {
    const { dune, kindred, circe, getPoll } = await createPoll();
    expect(getPoll().candidateBookIds).toEqual([dune, kindred, circe]);
  });

  it('accepts 10 distinct books, and refuses 1 or 11', async () => {
    const club = await TestClub.create();
    const bookIds = await club.proposeBooks(...'ABCDEFGHIJK');
    await expect(club.startPoll([bookIds[0], bookIds[0]])).rejects.toThrow('Choose 2 to 10 books');
    await expect(club.startPoll(bookIds)).rejects.toThrow('Choose 2 to 10 books');
    await expect(club.startPoll(bookIds.slice(1))).resolves.toBeDefined();
  });

  it('refuses a book that is not an open proposal', async () => {
    const club = await TestClub.create();
    const bookIds = [await club.chooseBook('Dune'), await club.proposeBook('Circe')];
    await expect(club.startPoll(bookIds)).rejects.toThrow('no longer an open proposal');
  });

  it('refuses a closing time that is not in the future', async () => {
    const club = await TestClub.create();
    const bookIds = await club.proposeBooks('Dune', 'Circe');
    await expect(club.startPoll(bookIds, club.clock.now())).rejects.toThrow('in the future');
  });

  it('is blocked while another poll is open', async () => {
    const { club, dune, circe } = await createPoll();
    await expect(club.startPoll([dune, circe])).rejects.toThrow('A poll is already open');
  });

  it("cancels a poll that was still open on the owner's other device", async () => {
    const club = await TestClub.create();
    const bookIds = await club.proposeBooks('Dune', 'Circe');
    const secondDevice = await club.addDevice('maya');
    await secondDevice.goOffline();
    const olderPollId = await club.startPoll(bookIds);
    club.clock.advance(MINUTE);
    await secondDevice.actions.startPoll(club.id, 'newer', bookIds, null);
    await secondDevice.goOnline();
    await club.syncAll();
    await expect(club.submitBallots(olderPollId, [bookIds])).rejects.toThrow('no longer open');
    await expect(club.submitBallots('newer', [bookIds])).resolves.toBeUndefined();
  });
});

describe('closing a poll', () => {
  it('eliminates the book with one vote and elects the winner 3 to 2 on every device', async () => {
    const { club, pollId, dune, kindred, circe, getResult } = await createPoll({
      memberNames: ['Tom', 'Priya', 'Sam', 'Ana'],
    });
    await club.submitBallots(pollId, [
      [dune, kindred],
      [dune, circe],
      [kindred, dune],
      [circe, kindred],
      [circe, kindred],
    ]);
    await club.closePoll(pollId);
    for (const device of club.devices) {
      expect(getResult(device)).toMatchObject({
        winnerBookId: dune,
        rounds: [{ eliminatedId: kindred }, { tallies: [{ voteCount: 3 }, { voteCount: 2 }] }],
      });
    }
  });

  it('has no winner without ballots', async () => {
    const { club, pollId, getResult, getStatus } = await createPoll();
    await club.closePoll(pollId);
    expect([getStatus(), getResult().winnerBookId]).toEqual(['closed', null]);
  });

  it('offline postpones the count, which then includes ballots the owner had not seen', async () => {
    const { club, maya, tom, pollId, circe, getResult, getStatus } = await createPoll();
    await maya.goOffline();
    await tom.actions.submitBallot(club.id, pollId, [circe]);
    await club.closePoll(pollId);
    expect([getStatus(), getResult()]).toEqual(['counting', undefined]);
    await maya.goOnline();
    expect([getStatus(), getResult().winnerBookId]).toEqual(['closed', circe]);
  });

  it("happens at closesAt on a member's device while the owner is offline", async () => {
    const { club, maya, tom, pollId, circe, getResult, getStatus } = await createPoll({
      closesAt: CLOSING_TIME,
    });
    await club.submitBallots(pollId, [[circe]]);
    await maya.goOffline();
    club.clock.advance(CLOSING_TIME - club.clock.now() - 1);
    expect(getStatus(tom)).toBe('open');
    club.clock.advance(1);
    await tom.sync();
    expect(getResult(tom)).toMatchObject({ winnerBookId: circe, closedAt: CLOSING_TIME });
  });

  it('follows a postponed closing time on a device that was offline', async () => {
    const { club, maya, tom, pollId, getStatus } = await createPoll({ closesAt: CLOSING_TIME });
    await tom.goOffline();
    await maya.actions.setPollClosingTime(club.id, pollId, CLOSING_TIME + HOUR);
    await maya.sync();
    club.clock.advance(HOUR);
    await tom.goOnline();
    expect(getStatus(tom)).toBe('open');
  });

  it('cannot be undone by a new closing time', async () => {
    const { club, maya, pollId } = await createPoll();
    await club.closePoll(pollId);
    await expect(maya.actions.setPollClosingTime(club.id, pollId, CLOSING_TIME)).rejects.toThrow(
      'no longer open',
    );
  });
});

describe('cancelling a poll', () => {
  it('prevents its count and allows another poll', async () => {
    const { club, maya, tom, pollId, dune, circe, getResult, getStatus } = await createPoll({
      closesAt: CLOSING_TIME,
    });
    await club.submitBallots(pollId, [[dune]]);
    await maya.actions.cancelPoll(club.id, pollId);
    await club.startPoll([dune, circe]);
    club.clock.advance(HOUR);
    await club.syncAll();
    expect([getStatus(tom), getResult(tom)]).toEqual(['cancelled', undefined]);
  });
});

describe("a poll's winner", () => {
  async function createClosedPoll() {
    const fixture = await createPoll();
    await fixture.club.submitBallots(fixture.pollId, [[fixture.circe]]);
    await fixture.club.closePoll(fixture.pollId);
    return {
      ...fixture,
      getUpNextTitle: () => findUpNext(fixture.maya.getRecords(fixture.club.id))?.book.title,
    };
  }

  it('is up next while another book is current', async () => {
    const { club, getUpNextTitle } = await createClosedPoll();
    await club.chooseBook('Beloved');
    expect(getUpNextTitle()).toBe('Circe');
  });

  it('is not up next again after it was current and returned to proposals', async () => {
    const { club, maya, circe, getUpNextTitle } = await createClosedPoll();
    await maya.actions.chooseBook(club.id, circe);
    await maya.actions.returnBookToProposals(club.id, circe);
    expect(getUpNextTitle()).toBeUndefined();
  });

  it('is not up next after it is withdrawn', async () => {
    const { club, maya, circe, getUpNextTitle } = await createClosedPoll();
    await maya.actions.withdrawBook(club.id, circe);
    expect(getUpNextTitle()).toBeUndefined();
  });

  it('is not up next after the poll is cancelled', async () => {
    const { club, maya, pollId, getUpNextTitle } = await createClosedPoll();
    await maya.actions.cancelPoll(club.id, pollId);
    expect(getUpNextTitle()).toBeUndefined();
  });

  it('prevents cancelling the poll once it is the current read', async () => {
    const { club, maya, pollId, circe } = await createClosedPoll();
    await maya.actions.chooseBook(club.id, circe);
    await expect(maya.actions.cancelPoll(club.id, pollId)).rejects.toThrow(
      'can no longer be cancelled',
    );
  });
});
