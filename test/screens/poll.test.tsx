import { fireEvent, screen } from '@testing-library/react-native';
import { findBallot } from '../../src/domain/polls/selectBallots';
import {
  choose,
  getButton,
  pickDate,
  press,
  renderClubHome,
  runAndRender,
} from '../support/renderApp';
import { TestClub } from '../support/TestClub';
import { DAY, HOUR, START_TIME } from '../support/TestDevice';

async function createOpenPoll({ memberNames = ['Tom'], closesAt = null } = {}) {
  const club = await TestClub.create(...memberNames);
  const [a, b, c] = await club.proposeBooks('Atonement', 'Beloved', 'Circe');
  const pollId = await club.startPoll([a, b, c], closesAt);
  const getSavedRanking = () =>
    findBallot(club.owner.getRecords(club.id), pollId, 'maya')?.submissions[0].ranking;
  return { club, pollId, a, b, c, getSavedRanking };
}

async function renderStartPoll(bookCount: number) {
  const club = await TestClub.create();
  await club.proposeBooks(...Array.from({ length: bookCount }, (_, index) => `Book ${index + 1}`));
  await renderClubHome(club, club.owner, 'Proposals');
  return club;
}

describe('starting a poll', () => {
  it('leads to the ballot', async () => {
    await renderStartPoll(3);
    await press('Start ranked poll', 'Select all', 'Start poll');
    expect(screen.getByRole('heading', { name: 'Rank the books' })).toBeOnTheScreen();
  });

  it('preselects the row that it was started from, and needs a second book', async () => {
    await renderStartPoll(3);
    await press('Options for Book 2', 'Start ranked poll');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Book 2/);
    expect(getButton('Start poll')).toBeDisabled();
  });

  it('refuses an eleventh book', async () => {
    await renderStartPoll(11);
    await press('Start ranked poll');
    for (let number = 11; number >= 1; number--) await choose(`Book ${number}`, 'checkbox');
    expect(screen.getByText('A poll has up to 10 books')).toBeOnTheScreen();
    expect(screen.getByText(/^10 selected/)).toBeOnTheScreen();
  });

  it('refuses a closing time in the past', async () => {
    const club = await renderStartPoll(2);
    await press('Start ranked poll', 'Select all');
    await pickDate('Closing time', START_TIME - HOUR);
    expect(screen.getByText('Choose a closing time in the future')).toBeOnTheScreen();
    await press('Start poll');
    expect(club.owner.getRecords(club.id).poll.size).toBe(0);
  });

  it('sets no closing time when the picker closes without a choice', async () => {
    await renderStartPoll(2);
    await press('Start ranked poll', /^Closing time:/);
    expect(getButton('Closing time: When you close it')).toBeOnTheScreen();
  });

  it('is blocked with a message while a poll is already open', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Options for Circe', 'Start ranked poll');
    expect(screen.getByText('A poll is already open')).toBeOnTheScreen();
  });
});

describe('the ballot', () => {
  it('needs at least one ranked book', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books');
    expect(getButton('Submit ballot')).toBeDisabled();
  });

  it('ranks three books and submits in five taps', async () => {
    const { club, a, b, c, getSavedRanking } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Rank Circe', 'Rank Atonement', 'Rank Beloved', 'Submit ballot');
    expect(getSavedRanking()).toEqual([c, a, b]);
  });

  it('saves the new order when submitted before the drop animation ends', async () => {
    const { club, a, b, getSavedRanking } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Rank Atonement', 'Rank Beloved');
    for (const [eventName, index] of [
      ['dragBegin', 1],
      ['placeholderIndexChange', 0],
      ['release', 1],
    ] as const) {
      await runAndRender(() => fireEvent(screen.getByTestId('drag-list'), eventName, index));
    }
    await press('Submit ballot');
    expect(getSavedRanking()).toEqual([b, a]);
  });

  it('starts from the saved ranking, which a screen reader can reorder', async () => {
    const { club, pollId, a, b, getSavedRanking } = await createOpenPoll();
    await club.submitBallots(pollId, [[a, b]]);
    await renderClubHome(club);
    await press('Change ballot');
    await runAndRender(() =>
      fireEvent(getButton('Choice 2: Beloved'), 'accessibilityAction', {
        nativeEvent: { actionName: 'Move up' },
      }),
    );
    await press('Update ballot');
    expect(getSavedRanking()).toEqual([b, a]);
  });

  it('returns a removed book to the unranked ones', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Rank Circe', 'Choice 1: Circe', 'Remove from ranking');
    expect(getButton('Rank Circe')).toBeOnTheScreen();
  });

  it('says when it has not uploaded', async () => {
    const { club } = await createOpenPoll();
    await club.owner.goOffline();
    await renderClubHome(club);
    await press('Rank the books', 'Rank Circe', 'Submit ballot');
    expect(screen.getByText("Your ballot isn't uploaded yet")).toBeOnTheScreen();
  });

  it('counts the voters and names those who are missing', async () => {
    const { club, pollId, a } = await createOpenPoll({ memberNames: ['Tom', 'Priya'] });
    await club.submitBallots(pollId, [[a]]);
    await renderClubHome(club);
    await press('Change ballot');
    expect(screen.getByText('1 of 3 members voted')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for Tom and Priya')).toBeOnTheScreen();
  });

  it('gives a reminder text to the share sheet', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Remind');
    expect(club.owner.sharedTexts).toEqual([
      expect.stringContaining('Atonement, Beloved and Circe'),
    ]);
  });

  it('lets the owner change the closing time', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Poll options', 'Change closing time');
    await pickDate('Closing time', START_TIME + DAY);
    await press('Save closing time');
    expect(screen.getByText(/^Closes Tue, Jan 12 · 12:00/)).toBeOnTheScreen();
  });

  it('turns into the results when the closing time passes during ranking', async () => {
    const { club, pollId, a } = await createOpenPoll({ closesAt: START_TIME + HOUR });
    await club.submitBallots(pollId, [[a]]);
    await renderClubHome(club, club.members[0]);
    await press('Rank the books', 'Rank Circe');
    await runAndRender(() => club.clock.advance(HOUR));
    expect(screen.getByText(/closed while you were ranking/)).toBeOnTheScreen();
    expect(getButton('Winner')).toHaveTextContent(/Atonement/);
  });
});

describe('the results', () => {
  async function renderCountedPoll() {
    const { club, pollId, a, b, c } = await createOpenPoll({
      memberNames: ['Tom', 'Priya', 'Jo', 'Amir'],
    });
    await club.submitBallots(pollId, [
      [b, a],
      [a, b],
      [a, c],
      [c, b],
      [c, b],
    ]);
    await renderClubHome(club);
    await press('Close poll', 'Close and count');
    return club;
  }

  it('eliminate the book with one vote, then give a win by 3 to 2', async () => {
    await renderCountedPoll();
    expect(screen.getAllByLabelText(/: \d votes?/).map((bar) => bar.props['aria-label'])).toEqual([
      'Atonement: 2 votes',
      'Circe: 2 votes',
      'Beloved: 1 vote · out',
      'Atonement: 3 votes · 1 gained',
      'Circe: 2 votes',
    ]);
    expect(getButton('Winner')).toHaveTextContent(/Atonement.*3 of 5 votes in round 2/);
  });

  it("trace the user's own vote", async () => {
    await renderCountedPoll();
    expect(
      screen.getByText('Your vote went to Beloved, then moved to Atonement in round 2.'),
    ).toBeOnTheScreen();
  });

  it('can be shared as text', async () => {
    const club = await renderCountedPoll();
    await press('Share result');
    expect(club.owner.sharedTexts).toEqual([
      expect.stringContaining('Tuesday Readers chose Atonement'),
    ]);
  });

  it('leave the winner on Now as Up next until it is made the current read', async () => {
    await renderCountedPoll();
    await press('Back');
    expect(screen.getByText('Up next')).toBeOnTheScreen();
    await press('Make current read');
    expect(getButton('Reading now')).toHaveTextContent(/Atonement/);
  });

  it('wait for a connection when the poll is closed offline', async () => {
    const { club } = await createOpenPoll();
    await club.owner.goOffline();
    await renderClubHome(club);
    await press('Rank the books', 'Poll options', 'Close poll', 'Close and count');
    expect(screen.getByText(/counted when you're back online/)).toBeOnTheScreen();
  });

  it('have no winner without ballots', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Poll options', 'Close poll', 'Close and count');
    expect(screen.getByText('No winner')).toBeOnTheScreen();
  });

  it('say that the poll was cancelled', async () => {
    const { club } = await createOpenPoll();
    await renderClubHome(club);
    await press('Rank the books', 'Poll options', 'Cancel poll', 'Cancel the poll');
    expect(screen.getByText('This poll was cancelled')).toBeOnTheScreen();
  });
});
