import { fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  fill,
  getButton,
  listTexts,
  pickDate,
  press,
  renderClubHome,
  runAndRender,
} from '../support/renderApp';
import { TestClub } from '../support/TestClub';
import { DAY, START_TIME } from '../support/TestDevice';

async function renderCurrentRead({ asMember = false } = {}) {
  const club = await TestClub.create('Tom');
  const bookId = await club.chooseBook('Piranesi');
  await renderClubHome(club, asMember ? club.members[0] : club.owner);
  await press('Reading now');
  return { club, bookId };
}

async function addPrivateNote(text: string) {
  await press('Add a note');
  await fill('Note', text);
  await press('Save for only me');
}

describe('book detail', () => {
  it('lists a rated, finished book in History and hides its private note from others', async () => {
    const { club } = await renderCurrentRead();
    await choose('4 stars');
    await addPrivateNote('The albatross');
    await press('Finished', 'Back', 'History');
    expect(getButton('Piranesi')).toHaveTextContent(/Finished Jan 11.*4\.0/);

    await runAndRender(() => club.syncAll());
    screen.unmount();
    await renderClubHome(club, club.members[0], 'History');
    await press('Piranesi');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('undoes Finished from the toast', async () => {
    await renderCurrentRead();
    await press('Finished', 'Undo');
    expect(screen.getByText('Reading now')).toBeOnTheScreen();
  });

  it('hides Finished from a member', async () => {
    await renderCurrentRead({ asMember: true });
    expect(screen.queryByRole('button', { name: 'Finished' })).toBeNull();
  });

  it('clears a rating when its star is pressed again', async () => {
    await renderCurrentRead();
    await choose('4 stars');
    await choose('4 stars');
    expect(screen.queryByRole('button', { name: /Club average/ })).toBeNull();
  });
});

describe('notes', () => {
  it('are private by default', async () => {
    await renderCurrentRead();
    await addPrivateNote('The albatross');
    expect(screen.getByText('Only you')).toBeOnTheScreen();
  });

  it('reach the club only through a button that says so', async () => {
    const { club } = await renderCurrentRead();
    await addPrivateNote('The albatross');
    await press('Note options', 'Edit');
    await choose('The club');
    await press('Share with the club');
    expect(screen.queryByText('Only you')).toBeNull();
    expect(JSON.stringify(club.cloud.zones[club.id])).toContain('The albatross');
  });

  it('are listed newest first', async () => {
    const { club } = await renderCurrentRead();
    await addPrivateNote('Note one');
    club.clock.advance(1);
    await addPrivateNote('Note two');
    expect(listTexts(/^Note (one|two)$/)).toEqual(['Note two', 'Note one']);
  });

  it('are deleted after a confirmation that quotes them', async () => {
    await renderCurrentRead();
    await addPrivateNote('The albatross');
    await press('Note options', 'Delete');
    expect(screen.getByText(/“The albatross” will be deleted/)).toBeOnTheScreen();
    await press('Delete note');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});

describe('prompts', () => {
  it('are reordered by dragging', async () => {
    const { club } = await renderCurrentRead({ asMember: true });
    await choose('Prompts 0');
    for (const text of ['Why?', 'How?']) {
      club.clock.advance(1);
      await press('Add a prompt');
      await fill('Prompt', text);
      await press('Save prompt');
    }
    await runAndRender(() =>
      fireEvent(screen.getByTestId('drag-list'), 'dragEnd', { from: 1, to: 0 }),
    );
    expect(listTexts(/^(Why|How)\?$/)).toEqual(['How?', 'Why?']);
  });
});

describe('history', () => {
  it('lets the owner add a book read before, under its year', async () => {
    const club = await TestClub.create();
    await renderClubHome(club, club.owner, 'History');
    await press('Add a past read', 'Enter manually');
    await fill('Title', 'Emma');
    await pickDate('Finished on', new Date(2019, 2, 4).getTime());
    await press('Add to History');
    expect(screen.getByRole('heading', { name: '2019' })).toBeOnTheScreen();
    expect(getButton('Emma')).toHaveTextContent(/Finished Mar 4/);
  });

  it('lets the owner correct a finish date', async () => {
    await renderCurrentRead();
    await press('Finished', 'Book options', 'Change finish date');
    await pickDate('Finished on', START_TIME - 2 * DAY);
    await press('Save date');
    expect(screen.getByText('Finished Jan 9')).toBeOnTheScreen();
  });

  it('offers notes but no new prompts on a finished book', async () => {
    await renderCurrentRead();
    await press('Finished');
    await choose('Prompts 0');
    expect(getButton('Add a note')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a prompt' })).toBeNull();
  });

  it('opens a past meeting read-only', async () => {
    const club = await TestClub.create();
    await club.scheduleMeeting({ startsAt: START_TIME - DAY });
    await renderClubHome(club, club.owner, 'History');
    await choose('Meetings');
    await press('Club meeting');
    expect(screen.getByText(/^Past meeting/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Meeting options' })).toBeNull();
  });
});
