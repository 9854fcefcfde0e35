import { toPerson } from '@/domain/clubs/selectClub';
import { describeTurnout } from '@/domain/polls/describePolls';
import { getTurnout } from '@/domain/polls/selectBallots';
import { TestClub } from '../../support/TestClub';
import {
  failCalls,
  listClubIds,
  listMemberNames,
  listStorageKeys,
  listTitles,
  saveProposal,
} from './syncHelpers';

async function createClub() {
  const club = await TestClub.create('Tom', 'Priya');
  const listParticipantIds = () => club.cloud.listParticipantIds('maya', club.id);
  return { club, tom: club.members[0]!, priya: club.members[1]!, listParticipantIds };
}

/** Maya votes for Dune, and Tom and Priya vote for Kindred. */
async function createClubWithBallots() {
  const fixture = await createClub();
  const { club, priya } = fixture;
  const [dune, kindred] = (await club.proposeBooks('Dune', 'Kindred')) as [string, string];
  const pollId = await club.startPoll([dune, kindred]);
  await club.submitBallots(pollId, [[dune], [kindred], [kindred]]);
  const getTurnoutText = () => describeTurnout(getTurnout(priya.getRecords(club.id), pollId));
  return { ...fixture, dune, pollId, getTurnoutText };
}

describe('leaving a club', () => {
  it('gives up cloud access and removes the club without a notice', async () => {
    const { club, tom, priya, listParticipantIds } = await createClub();

    expect(await tom.actions.leaveClub(club.id)).toEqual({ hasLeft: true, queuedCount: 0 });
    await club.syncAll();

    expect([listStorageKeys(tom, club.id), tom.state.removalNotices]).toEqual([[], {}]);
    expect(listParticipantIds()).toEqual(['maya', 'priya']);
    expect(listMemberNames(priya, club.id)).toEqual(['Maya', 'Priya']);
  });

  it('uploads queued edits first', async () => {
    const { club, tom } = await createClub();
    tom.connectivity.setOnline(false);
    await saveProposal(tom, club.id, 'Dune');

    expect(await tom.actions.leaveClub(club.id)).toEqual({ hasLeft: true, queuedCount: 0 });
    await club.owner.sync();

    expect(listTitles(club.owner, club.id)).toEqual(['Dune']);
  });

  it('stays and reports the edits that could not upload', async () => {
    const { club, tom } = await createClub();
    tom.cloudSync.mode = 'refuse';
    await saveProposal(tom, club.id, 'Dune');

    expect(await tom.actions.leaveClub(club.id)).toEqual({ hasLeft: false, queuedCount: 1 });

    expect([listClubIds(tom), listTitles(tom, club.id)]).toEqual([[club.id], ['Dune']]);
  });

  it('discards those edits on request', async () => {
    const { club, tom } = await createClub();
    tom.cloudSync.mode = 'refuse';
    await saveProposal(tom, club.id, 'Dune');

    await tom.actions.leaveClub(club.id, { discardQueued: true });
    await club.syncAll();

    expect([listClubIds(tom), listTitles(club.owner, club.id)]).toEqual([[], []]);
    expect(listMemberNames(club.owner, club.id)).toEqual(['Maya', 'Priya']);
  });

  it('rejects offline and keeps the club', async () => {
    const { club, tom } = await createClub();
    await tom.goOffline();

    await expect(tom.actions.leaveClub(club.id)).rejects.toMatchObject({ code: 'offline' });

    expect(listClubIds(tom)).toEqual([club.id]);
  });

  it("has the owner's device revoke access that the member could not give up", async () => {
    const { club, tom, listParticipantIds } = await createClub();
    failCalls(tom, 'removeParticipant', 'permissionDenied');
    await tom.actions.leaveClub(club.id);
    await tom.sync();
    expect(listClubIds(tom)).toEqual([]);

    await club.syncAll();

    expect(listParticipantIds()).toEqual(['maya', 'priya']);
    expect([listStorageKeys(tom, club.id), tom.state.removalNotices]).toEqual([[], {}]);
  });

  it('is refused for the owner', async () => {
    const { owner, id } = await TestClub.create();

    await expect(owner.actions.leaveClub(id)).rejects.toThrow("The owner can't leave");
  });
});

describe('removing a member', () => {
  it('revokes cloud access', async () => {
    const { club, listParticipantIds } = await createClub();

    await club.owner.actions.removeMember(club.id, 'tom');

    expect(listParticipantIds()).toEqual(['maya', 'priya']);
    expect(listMemberNames(club.owner, club.id)).toEqual(['Maya', 'Priya']);
  });

  it('changes nothing if the cloud is unreachable', async () => {
    const { club } = await createClub();
    await club.owner.goOffline();

    await expect(club.owner.actions.removeMember(club.id, 'tom')).rejects.toMatchObject({
      code: 'offline',
    });

    expect(listMemberNames(club.owner, club.id)).toEqual(['Maya', 'Tom', 'Priya']);
  });

  it('is refused for a member, and for the owner as its target', async () => {
    const { club, tom } = await createClub();

    await expect(tom.actions.removeMember(club.id, 'priya')).rejects.toThrow(
      "Only the club's owner",
    );
    await expect(club.owner.actions.removeMember(club.id, 'maya')).rejects.toThrow(
      "can't be removed",
    );
  });

  it('discards their ballot from the turnout and the count', async () => {
    const { club, dune, pollId, getTurnoutText } = await createClubWithBallots();

    await club.owner.actions.removeMember(club.id, 'tom');
    await club.syncAll();
    expect(getTurnoutText()).toBe('2 of 2 members voted');
    await club.closePoll(pollId);

    expect(club.owner.getRecords(club.id).pollResult.get(pollId)).toMatchObject({
      winnerBookId: dune,
      ballots: [{ memberId: 'maya' }, { memberId: 'priya' }],
    });
  });

  it('keeps their proposal, note and rating under "Former member"', async () => {
    const { club, tom, priya } = await createClub();
    const bookId = await club.proposeBook('Dune', {}, tom);
    await tom.actions.rateBook(club.id, bookId, 4);
    await tom.actions.createNote(club.id, bookId, 'note-1', { text: 'Good', isPrivate: false });
    await tom.sync();

    await club.owner.actions.removeMember(club.id, 'tom');
    await club.syncAll();

    const { book, note, rating, member } = priya.getRecords(club.id);
    const authorIds = [
      book.get(bookId)!.proposerId,
      note.get(bookId)!.get('note-1')!.authorId,
      rating.get(bookId)!.get('tom')!.memberId,
    ];
    expect(authorIds.map((id) => toPerson(member.get(id)).name)).toEqual(
      Array(3).fill('Former member'),
    );
  });

  it('is recorded by the owner when it happens in the system sheet', async () => {
    const { club, getTurnoutText } = await createClubWithBallots();

    club.cloud.removeParticipant('maya', club.id, 'tom');
    await club.syncAll();

    expect(getTurnoutText()).toBe('2 of 2 members voted');
  });

  it('is not inferred from a failed participant listing', async () => {
    const { club } = await createClub();
    failCalls(club.owner, 'listParticipantIds', 'unknown');

    await club.owner.sync();

    expect(listMemberNames(club.owner, club.id)).toEqual(['Maya', 'Tom', 'Priya']);
  });

  it('drops the club from their device, with a notice that lasts until it is dismissed', async () => {
    const { club, tom } = await createClub();
    await club.owner.actions.removeMember(club.id, 'tom');
    await tom.sync();
    await (await tom.launch()).sync();
    expect([listClubIds(tom), Object.keys(tom.state.removalNotices)]).toEqual([[], [club.id]]);

    await tom.actions.dismissRemovalNotice(club.id);
    await (await tom.launch()).sync();

    expect(tom.state.removalNotices).toEqual({});
  });
});

describe('rejoining', () => {
  it.each(['leaving', 'removal'])(
    'restores the club and not the ballot after %s',
    async (cause) => {
      const { club, tom, getTurnoutText } = await createClubWithBallots();
      if (cause === 'leaving') await tom.actions.leaveClub(club.id);
      else await club.owner.actions.removeMember(club.id, 'tom');
      await tom.sync();

      const outcome = await tom.actions.acceptInvitation(await club.createInvitation());
      await club.syncAll();

      expect(outcome).toEqual({ status: 'joined', clubId: club.id });
      expect(listTitles(tom, club.id)).toEqual(['Dune', 'Kindred']);
      expect(getTurnoutText()).toBe('2 of 3 members voted');
      expect(tom.state.removalNotices).toEqual({});
    },
  );

  it('works on a device that never noticed the removal', async () => {
    const { club, tom } = await createClub();
    await club.owner.actions.removeMember(club.id, 'tom');
    club.clock.advance(1);

    await tom.actions.acceptInvitation(await club.createInvitation());
    await club.syncAll();

    expect(listMemberNames(club.owner, club.id)).toEqual(['Maya', 'Priya', 'Tom']);
  });
});
