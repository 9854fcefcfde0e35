import { screen } from '@testing-library/react-native';
import { listValues } from '../../src/domain/records/ZoneRecords';
import { SEARCH_DEBOUNCE_MS, SEARCH_TIMEOUT_MS } from '../../src/features/proposals/useBookSearch';
import { fill, getButton, press, renderClubHome, runAndRender } from '../support/renderApp';
import { TestClub } from '../support/TestClub';

const PHOTO_URI = 'data:image/jpeg;base64,AAAA';

async function renderProposalForm(club: TestClub) {
  await renderClubHome(club, club.owner, 'Proposals');
  await press('Propose a book');
}

async function searchBooks(club: TestClub, query: string) {
  await fill('Search for a book', query);
  await runAndRender(() => club.clock.advance(SEARCH_DEBOUNCE_MS));
}

function getCoverUri() {
  return screen.queryAllByTestId('cover-image', { includeHiddenElements: true }).at(-1)?.props
    .source.uri;
}

describe('book search', () => {
  it('fills the form from a result and lists the saved proposal, in four taps', async () => {
    const club = await TestClub.create();
    await renderProposalForm(club);
    await searchBooks(club, 'dune');
    await press('Dune');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dune');
    expect(screen.getByLabelText('Author')).toHaveDisplayValue('Frank Herbert');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1965');
    expect(getCoverUri()).toBe('/covers/dune.png');
    await press('Add proposal');
    expect(getButton('Dune')).toHaveTextContent(/Frank Herbert · 412\spages/);
  });

  it('sends only the last of several quick keystrokes', async () => {
    const club = await TestClub.create();
    await renderProposalForm(club);
    await fill('Search for a book', 'du');
    await searchBooks(club, 'dune');
    expect(club.owner.bookLookup.queries).toEqual(['dune']);
  });

  it('searches a hyphenated ISBN as one number', async () => {
    const club = await TestClub.create();
    await renderProposalForm(club);
    await searchBooks(club, '978-0-441-01359-3');
    expect(club.owner.bookLookup.queries).toEqual(['9780441013593']);
  });

  it('ignores a late response to an earlier query', async () => {
    const club = await TestClub.create();
    let resolveFirstSearch;
    jest
      .spyOn(club.owner.bookLookup, 'search')
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
    await renderProposalForm(club);
    await searchBooks(club, 'dune');
    await searchBooks(club, 'circe');
    await runAndRender(() => resolveFirstSearch([]));
    expect(getButton('Circe')).toBeOnTheScreen();
  });

  it('gives up after eight seconds', async () => {
    const club = await TestClub.create();
    club.owner.bookLookup.mode = 'slow';
    await renderProposalForm(club);
    await searchBooks(club, 'dune');
    await runAndRender(() => club.clock.advance(SEARCH_TIMEOUT_MS - 1));
    expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
    await runAndRender(() => club.clock.advance(1));
    expect(screen.getByText("Couldn't reach book search")).toBeOnTheScreen();
  });

  it('keeps the manual form and its text when the search fails', async () => {
    const club = await TestClub.create();
    club.owner.bookLookup.mode = 'refuse';
    await renderProposalForm(club);
    await press('Enter manually');
    await fill('Pitch', 'Sandworms');
    await searchBooks(club, 'dune');
    expect(screen.getByText("Couldn't reach book search")).toBeOnTheScreen();
    expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('Sandworms');
  });

  it('starts manual entry from a query that found nothing', async () => {
    const club = await TestClub.create();
    await renderProposalForm(club);
    await searchBooks(club, 'Zanzibar Nights');
    expect(screen.getByText('No books found')).toBeOnTheScreen();
    await press('Enter manually');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zanzibar Nights');
  });

  it('is disabled offline, and a manual proposal syncs after reconnecting', async () => {
    const club = await TestClub.create('Tom');
    await club.owner.goOffline();
    await renderProposalForm(club);
    expect(screen.getByText('Lookup needs a connection; enter details manually')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for a book')).toBeDisabled();
    await fill('Title', 'Emma');
    await press('Add proposal');
    await runAndRender(() => club.owner.goOnline().then(() => club.syncAll()));
    expect(listValues(club.members[0].getRecords(club.id).book)).toMatchObject([{ title: 'Emma' }]);
  });

  it('is absent when no catalog is configured', async () => {
    const club = await TestClub.create();
    club.owner.bookLookup = null;
    await renderProposalForm(club);
    expect(screen.queryByLabelText('Search for a book')).toBeNull();
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('marks a result that is already proposed', async () => {
    const club = await TestClub.create('Tom');
    await club.proposeBook('dune', { authors: 'Herbert, Frank' }, club.members[0]);
    await renderProposalForm(club);
    await searchBooks(club, 'dune');
    expect(getButton('Dune')).toHaveTextContent(/Already proposed by Tom/);
  });
});

describe('the proposal form', () => {
  it('warns about a duplicate without blocking it', async () => {
    const club = await TestClub.create();
    await club.chooseBook('The Road');
    await renderProposalForm(club);
    await press('Enter manually');
    await fill('Title', 'road');
    expect(screen.getByText('Reading now')).toBeOnTheScreen();
    await press('Add proposal');
    expect(club.owner.getRecords(club.id).book.size).toBe(2);
  });

  it('names a wrong ISBN check digit', async () => {
    const club = await TestClub.create();
    await renderProposalForm(club);
    await press('Enter manually');
    await fill('ISBN', '978-0-441-01359-4');
    await press('Add proposal');
    expect(screen.getByText(/check digit/)).toBeOnTheScreen();
  });

  it('keeps the typed text when the book is deleted on another device', async () => {
    const club = await TestClub.create('Tom');
    const bookId = await club.proposeBook('Dune', {}, club.members[0]);
    await renderClubHome(club, club.members[0], 'Proposals');
    await press('Options for Dune', 'Edit');
    await fill('Pitch', 'Sandworms');
    await runAndRender(() =>
      club.owner.actions.deleteBook(club.id, bookId).then(() => club.syncAll()),
    );
    expect(screen.getByText(/deleted while you were editing/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('Sandworms');
  });
});

describe('the cover photo', () => {
  it('appears in the list after saving', async () => {
    const club = await TestClub.create();
    club.owner.imagePickerResult = { status: 'picked', dataUri: PHOTO_URI };
    await renderProposalForm(club);
    await press('Enter manually', 'Add a cover photo', 'Take a photo');
    await fill('Title', 'Emma');
    await press('Add proposal');
    expect(getCoverUri()).toBe(PHOTO_URI);
  });

  it('can be removed', async () => {
    const club = await TestClub.create();
    await club.proposeBook('Emma', { coverPhoto: { imageId: 'photo', dataUri: PHOTO_URI } });
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Options for Emma', 'Edit', 'Change cover', 'Remove cover', 'Save changes');
    expect(getCoverUri()).toBeUndefined();
  });

  it('leads to Settings when camera permission is denied', async () => {
    const club = await TestClub.create();
    club.owner.imagePickerResult = { status: 'permissionDenied' };
    await renderProposalForm(club);
    await press('Enter manually', 'Add a cover photo', 'Take a photo', 'Open Settings');
    expect(club.owner.settingsOpenCount).toBe(1);
  });
});
