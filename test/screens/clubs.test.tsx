import { fireEvent, screen } from '@testing-library/react-native';
import { FakeCloud } from '../../dev/cloud/FakeCloud';
import {
  fill,
  getButton,
  press,
  renderApp,
  renderClubHome,
  runAndRender,
} from '../support/renderApp';
import { TestClub } from '../support/TestClub';
import { TestDevice } from '../support/TestDevice';

async function renderNewClubForm() {
  const device = new TestDevice(new FakeCloud(), 'maya');
  await renderApp(device);
  await press('New club');
  return device;
}

describe('the clubs list', () => {
  it('offers to create or join when there are no clubs', async () => {
    await renderApp(new TestDevice(new FakeCloud(), 'maya'));
    expect(screen.getByText('No clubs yet')).toBeOnTheScreen();
    expect(getButton('New club')).toBeEnabled();
    expect(getButton('Accept invitation')).toBeEnabled();
  });

  it('explains why creating is disabled without a cloud account', async () => {
    await renderApp(new TestDevice(new FakeCloud(), null));
    expect(
      screen.getByText('Sign in to your cloud account in Settings to create or join clubs'),
    ).toBeOnTheScreen();
    expect(getButton('New club')).toBeDisabled();
  });

  it('starts consent from the banner when the provider has a consent flow', async () => {
    const device = new TestDevice(new FakeCloud(), null);
    device.cloudSync.requestConsent = () => device.cloudSync.switchAccount('maya');
    await renderApp(device);
    await press('Connect account');
    expect(getButton('New club')).toBeEnabled();
  });

  it("shows the current read and the next meeting on a club's card", async () => {
    const club = await TestClub.create();
    await club.chooseBook('Piranesi');
    await club.scheduleMeeting({ startsAt: new Date(2027, 0, 26, 19, 30).getTime() });
    await renderApp(club.owner);
    expect(getButton(/Tuesday Readers/)).toHaveTextContent(
      /Reading Piranesi.*Tue, Jan 26 · 7:30\sPM/,
    );
  });

  it("removes the previous account's screens when the account changes", async () => {
    const club = await TestClub.create();
    await renderClubHome(club);
    await runAndRender(() => club.owner.cloudSync.switchAccount('stranger'));
    expect(screen.getByText('No clubs yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Tuesday Readers/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('creating a club', () => {
  it('opens Club home and adds one card to the list', async () => {
    await renderNewClubForm();
    await fill('Club name', 'Tuesday Readers');
    await press('Create club');
    await fill('Your name', 'Maya');
    await press('Save name');
    expect(screen.getByRole('heading', { name: 'Tuesday Readers' })).toBeOnTheScreen();
    await press('Back');
    expect(screen.getAllByRole('button', { name: /Tuesday Readers/ })).toHaveLength(1);
  });

  it('does not ask for a display name again in a second club', async () => {
    const club = await TestClub.create();
    await renderApp(club.owner);
    await press('New club');
    await fill('Club name', 'Poets');
    await press('Create club');
    expect(screen.getByRole('heading', { name: 'Poets' })).toBeOnTheScreen();
  });

  it('creates one club on a double tap', async () => {
    const device = await renderNewClubForm();
    await fill('Club name', 'Poets');
    const button = getButton('Create club');
    await runAndRender(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(Object.keys(device.state.zones)).toHaveLength(1);
  });

  it('keeps an oversized name and states the limit', async () => {
    await renderNewClubForm();
    await fill('Club name', 'x'.repeat(61));
    await press('Create club');
    expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue('x'.repeat(61));
  });

  it('reports a failed local write and keeps the input', async () => {
    const device = await renderNewClubForm();
    await fill('Club name', 'Poets');
    device.storage.remainingWriteCount = 0;
    await press('Create club');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Poets');
  });

  it('asks before discarding typed text', async () => {
    await renderNewClubForm();
    await fill('Club name', 'Poets');
    await press('Cancel', 'Keep editing');
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Poets');
  });
});

describe('editing a club', () => {
  it('keeps typed text when a sync brings another name', async () => {
    const club = await TestClub.create();
    const tablet = await club.addDevice('maya');
    await renderClubHome(club);
    await press('Club menu', 'Edit club');
    await fill('Club name', 'Half typ');
    await runAndRender(async () => {
      await tablet.actions.updateClub(club.id, { name: 'Renamed', description: '' });
      await club.syncAll();
    });
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Half typ');
  });

  it("hides the owner's actions from a member", async () => {
    const club = await TestClub.create('Tom');
    await renderClubHome(club, club.members[0]);
    await press('Club menu');
    expect(getButton('Leave club')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit club|Delete club/ })).toBeNull();
  });
});

describe('deleting a club', () => {
  it('refuses a name that does not match', async () => {
    const club = await TestClub.create();
    await renderClubHome(club);
    await press('Club menu', 'Delete club');
    await fill("Type the club's name to confirm", 'Tuesday');
    await press('Delete for everyone');
    expect(screen.getByText("That doesn't match the club's name")).toBeOnTheScreen();
  });

  it('returns to an empty list after the name is typed in any letter case', async () => {
    const club = await TestClub.create();
    await renderClubHome(club);
    await press('Club menu', 'Delete club');
    await fill("Type the club's name to confirm", ' tuesday readers');
    await press('Delete for everyone');
    expect(screen.getByText('No clubs yet')).toBeOnTheScreen();
  });
});

describe('the sync status', () => {
  it('counts the queued changes while offline', async () => {
    const club = await TestClub.create();
    await club.owner.goOffline();
    await club.proposeBooks('Dune', 'Emma', 'Circe');
    await renderApp(club.owner);
    expect(screen.getByText('Offline · 3 changes will upload later')).toBeOnTheScreen();
  });

  it("tells a member that a full quota is the owner's storage", async () => {
    const club = await TestClub.create('Tom');
    const [tom] = club.members;
    await renderApp(tom);
    tom.cloudSync.mode = 'refuse';
    await runAndRender(() => club.proposeBook('Dune', {}, tom));
    expect(screen.getByText(/the club owner's cloud storage is full/)).toBeOnTheScreen();
  });
});
