import { fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  fill,
  getButton,
  listTexts,
  press,
  renderClubHome,
  runAndRender,
} from '../support/renderApp';
import { TestClub } from '../support/TestClub';

const TITLE_PATTERN = /^(Dune|Emma|Circe)$/;

async function createClubWithProposals() {
  const club = await TestClub.create('Tom');
  const dune = await club.proposeBook('Dune', { pageCount: '412', pitch: 'Sandworms' });
  const emma = await club.proposeBook('Emma', { pageCount: '300' }, club.members[0]);
  await club.proposeBook('Circe', { pageCount: '393' });
  return { club, dune, emma };
}

describe('the proposal list', () => {
  it('invites the first proposal when empty', async () => {
    const club = await TestClub.create();
    await renderClubHome(club, club.owner, 'Proposals');
    expect(screen.getByText('No proposals — add the first book')).toBeOnTheScreen();
  });

  it.each([
    ['Newest', ['Circe', 'Emma', 'Dune']],
    ['Oldest', ['Dune', 'Emma', 'Circe']],
    ['Shortest', ['Emma', 'Circe', 'Dune']],
  ])('sorts by %s', async (sortLabel, expectedTitles) => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.owner, 'Proposals');
    await choose(sortLabel);
    expect(listTexts(TITLE_PATTERN)).toEqual(expectedTitles);
  });

  it("shows only the user's proposals under Mine", async () => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.members[0], 'Proposals');
    await choose('Mine', 'checkbox');
    expect(listTexts(TITLE_PATTERN)).toEqual(['Emma']);
  });

  it('offers a text filter once the list is long', async () => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.owner, 'Proposals');
    expect(screen.queryByLabelText('Filter proposals')).toBeNull();
    await runAndRender(() => club.proposeBooks(...'ABCDEF'));
    await fill('Filter proposals', ' DUN');
    expect(listTexts(TITLE_PATTERN)).toEqual(['Dune']);
  });

  it('gives a member options for their own proposals only', async () => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.members[0], 'Proposals');
    expect(
      screen.getAllByRole('button', { name: /^Options for|Pick directly|Start ranked poll/ }),
    ).toEqual([getButton('Options for Emma')]);
  });

  it('moves a withdrawn book to a collapsed section, from which it can be restored', async () => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Options for Dune', 'Withdraw');
    expect(screen.queryByText('Dune')).toBeNull();
    await press('Withdrawn · 1', 'Restore Dune');
    expect(getButton('Pick directly: Dune')).toBeOnTheScreen();
  });

  it('says why a candidate in the open poll cannot be deleted', async () => {
    const { club, dune, emma } = await createClubWithProposals();
    await club.startPoll([dune, emma]);
    await renderClubHome(club, club.owner, 'Proposals');
    expect(screen.getAllByText('In poll')).toHaveLength(2);
    await press('Options for Dune');
    expect(getButton('Delete')).toBeDisabled();
    expect(getButton('Delete')).toHaveTextContent(/It's in the open poll/);
  });

  it('falls back to the initials when a cover fails to load', async () => {
    const club = await TestClub.create();
    await club.proposeBook('The Remains of the Day', {
      coverUrl: 'https://covers.example/missing.png',
    });
    await renderClubHome(club, club.owner, 'Proposals');
    const options = { includeHiddenElements: true };
    await runAndRender(() => fireEvent(screen.getByTestId('cover-image', options), 'error'));
    expect(screen.queryByTestId('cover-image', options)).toBeNull();
    expect(screen.getByText('RD', options)).toBeOnTheScreen();
  });
});

describe("a proposal's screen", () => {
  it("shows the book's poll record", async () => {
    const { club, dune, emma } = await createClubWithProposals();
    const pollId = await club.startPoll([dune, emma]);
    await club.submitBallots(pollId, [[dune], [emma]]);
    await club.closePoll(pollId);
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Emma');
    expect(screen.getByText('In 1 poll, runner-up in January')).toBeOnTheScreen();
  });

  it('returns to the list after the user deletes the book', async () => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Dune', 'Book options', 'Delete', 'Delete book');
    expect(listTexts(TITLE_PATTERN)).toEqual(['Circe', 'Emma']);
  });

  it('says so when someone else deletes the book', async () => {
    const { club, dune } = await createClubWithProposals();
    await renderClubHome(club, club.members[0], 'Proposals');
    await press('Dune');
    await runAndRender(() =>
      club.owner.actions.deleteBook(club.id, dune).then(() => club.syncAll()),
    );
    expect(screen.getByText('This book was deleted')).toBeOnTheScreen();
  });
});

describe('picking directly', () => {
  it('shows the book on Now as the current read', async () => {
    const { club } = await createClubWithProposals();
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Pick directly: Dune', 'Make current read');
    expect(getButton('Reading now')).toHaveTextContent(/Dune/);
  });

  it.each([
    ['Mark it finished', 'History'],
    ['Return it to proposals', 'Proposals'],
  ])('on "%s", lists the previous read under %s', async (answer, tabName) => {
    const { club } = await createClubWithProposals();
    await club.chooseBook('Piranesi');
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Pick directly: Dune', answer, tabName);
    expect(getButton('Piranesi')).toBeOnTheScreen();
  });
});
