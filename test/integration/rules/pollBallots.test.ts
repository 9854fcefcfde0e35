import { describeOwnVote, describeTurnout } from '@/domain/polls/describePolls';
import { findBallot, getTurnout, shuffleCandidates } from '@/domain/polls/selectBallots';
import { ManualClock } from '../../fakes/ManualClock';
import { HOUR, MINUTE, START_TIME } from '../../support/TestDevice';
import { CLOSING_TIME, createPoll } from './createPoll';

describe('a ballot', () => {
  it('needs at least one candidate', async () => {
    const { club, tom, pollId } = await createPoll();
    await expect(tom.actions.submitBallot(club.id, pollId, ['unknown'])).rejects.toThrow(
      'Rank at least one book',
    );
  });

  it('is saved without repeated and unknown books', async () => {
    const { club, tom, pollId, dune, circe } = await createPoll();
    await tom.actions.submitBallot(club.id, pollId, [circe, 'unknown', circe, dune]);
    expect(findBallot(tom.getRecords(club.id), pollId, 'tom').submissions[0].ranking).toEqual([
      circe,
      dune,
    ]);
  });

  it('counts once, with its last ranking, after a resubmission', async () => {
    const { club, pollId, dune, circe, getResult } = await createPoll();
    await club.submitBallots(pollId, [[dune]]);
    await club.submitBallots(pollId, [[circe]]);
    await club.closePoll(pollId);
    expect(getResult().ballots).toMatchObject([{ memberId: 'maya', ranking: [circe] }]);
  });

  it('is reported as queued until it uploads', async () => {
    const { club, tom, pollId, dune } = await createPoll();
    await tom.goOffline();
    await tom.actions.submitBallot(club.id, pollId, [dune]);
    expect(tom.state.queuedBallotPollIds).toEqual([pollId]);
    await tom.goOnline();
    expect(tom.state.queuedBallotPollIds).toEqual([]);
  });

  it('is discarded when its member is removed', async () => {
    const { club, maya, pollId, dune, circe, getResult } = await createPoll();
    await club.submitBallots(pollId, [[circe], [dune]]);
    await maya.actions.removeMember(club.id, 'tom');
    expect(describeTurnout(getTurnout(maya.getRecords(club.id), pollId))).toBe(
      '1 of 2 members voted',
    );
    await club.closePoll(pollId);
    expect(getResult().winnerBookId).toBe(circe);
  });

  it('is neither counted nor reported as late after its member leaves and rejoins', async () => {
    const { club, tom, pollId, dune, circe, getResult } = await createPoll();
    await club.submitBallots(pollId, [[circe], [dune]]);
    await tom.actions.leaveClub(club.id);
    await club.syncAll();
    await tom.actions.acceptInvitation(await club.createInvitation());
    await club.syncAll();
    await club.closePoll(pollId);
    expect(getResult().winnerBookId).toBe(circe);
    expect(describeOwnVote(tom.getRecords(club.id), getResult(tom), 'tom')).toBeNull();
  });

  it("counts if the owner saw it, although its member's clock is fast", async () => {
    const { club, pollId, circe, getResult } = await createPoll();
    const sam = await club.addMember('Sam', new ManualClock(START_TIME + HOUR));
    await sam.actions.submitBallot(club.id, pollId, [circe]);
    await club.syncAll();
    await club.closePoll(pollId);
    expect(getResult().winnerBookId).toBe(circe);
  });
});

describe('a late ballot', () => {
  it('is refused once the device knows that the poll closed', async () => {
    const { club, tom, pollId, dune } = await createPoll();
    await club.closePoll(pollId);
    await expect(tom.actions.submitBallot(club.id, pollId, [dune])).rejects.toThrow(
      'no longer open',
    );
  });

  it('is refused offline after the closing time', async () => {
    const { club, tom, pollId, dune } = await createPoll({ closesAt: CLOSING_TIME });
    await tom.goOffline();
    club.clock.advance(HOUR);
    await expect(tom.actions.submitBallot(club.id, pollId, [dune])).rejects.toThrow(
      'no longer open',
    );
  });

  it('does not change the result if it uploads after the count, and its member is told', async () => {
    const { club, tom, pollId, dune, circe, getResult } = await createPoll();
    await tom.goOffline();
    await club.submitBallots(pollId, [[circe], [dune]]);
    await club.closePoll(pollId);
    await tom.goOnline();
    expect(getResult(tom).winnerBookId).toBe(circe);
    expect(describeOwnVote(tom.getRecords(club.id), getResult(tom), 'tom')).toEqual({
      text: "Your ballot arrived after the poll closed, so it wasn't counted.",
      isLate: true,
    });
  });

  it('leaves the earlier ranking counted if it is a change', async () => {
    const { club, maya, tom, pollId, dune, circe, getResult } = await createPoll();
    await tom.actions.submitBallot(club.id, pollId, [circe]);
    await club.syncAll();
    await maya.goOffline();
    await club.closePoll(pollId);
    club.clock.advance(MINUTE);
    await tom.actions.submitBallot(club.id, pollId, [dune]);
    await tom.sync();
    await maya.goOnline();
    await tom.sync();
    expect(getResult().winnerBookId).toBe(circe);
    expect(describeOwnVote(tom.getRecords(club.id), getResult(tom), 'tom')).toEqual({
      text: 'Your last change arrived after the poll closed, so your earlier ranking was counted. Your vote went to Circe.',
      isLate: true,
    });
  });
});

describe('the order of an unranked ballot', () => {
  it("is the same on a member's other device", async () => {
    const { club, tom, getPoll } = await createPoll();
    const secondDevice = await club.addDevice('tom');
    expect(shuffleCandidates(getPoll(secondDevice), 'tom')).toEqual(
      shuffleCandidates(getPoll(tom), 'tom'),
    );
  });

  it('takes every permutation of the candidates across members', async () => {
    const poll = {
      ...(await createPoll()).getPoll(),
      id: 'poll',
      candidateBookIds: ['A', 'B', 'C'],
    };
    const orders = Array.from({ length: 60 }, (_, index) =>
      shuffleCandidates(poll, `member${index}`).join(''),
    );
    expect([...new Set(orders)].sort()).toEqual(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA']);
  });
});
