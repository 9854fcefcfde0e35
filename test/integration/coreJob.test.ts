import { selectCurrentBook } from '../../src/domain/books/selectBooks';
import { TestClub } from '../support/TestClub';

describe('the core job', () => {
  it("makes a poll's winner the current read on every member's device", async () => {
    const club = await TestClub.create('Tom', 'Priya');
    const [dune, kindred] = await club.proposeBooks('Dune', 'Kindred');
    const pollId = await club.startPoll([dune, kindred]);
    await club.submitBallots(pollId, [[dune], [kindred], [kindred, dune]]);
    await club.closePoll(pollId);

    const { winnerBookId } = club.owner.getRecords(club.id).pollResult.get(pollId);
    await club.owner.actions.chooseBook(club.id, winnerBookId);
    await club.syncAll();

    const titles = club.devices.map(
      (device) => selectCurrentBook(device.getRecords(club.id)).title,
    );
    expect(titles).toEqual(['Kindred', 'Kindred', 'Kindred']);
  });
});
