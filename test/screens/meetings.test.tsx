import { fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  fill,
  getButton,
  pickDate,
  press,
  renderApp,
  renderClubHome,
  runAndRender,
} from '../support/renderApp';
import { TestClub } from '../support/TestClub';
import { DAY, START_TIME } from '../support/TestDevice';

async function renderMeeting(overrides = {}) {
  const club = await TestClub.create('Tom');
  const meetingId = await club.scheduleMeeting(overrides);
  await renderClubHome(club, club.members[0]);
  await press(/Hosted by Maya/);
  return { club, meetingId, tom: club.members[0] };
}

describe('the meetings tab', () => {
  it('says when nothing is scheduled', async () => {
    const club = await TestClub.create();
    await renderClubHome(club, club.owner, 'Meetings');
    expect(screen.getByText('No meetings scheduled')).toBeOnTheScreen();
  });

  it('collapses past meetings', async () => {
    const club = await TestClub.create();
    await club.scheduleMeeting({ startsAt: START_TIME - DAY });
    await renderClubHome(club, club.owner, 'Meetings');
    expect(screen.queryByText('Club meeting')).toBeNull();
    await press('Past meetings · 1');
    expect(screen.getByText('Club meeting')).toBeOnTheScreen();
  });
});

describe('the meeting form', () => {
  it('lets a member schedule a meeting on the current read, as its host', async () => {
    const club = await TestClub.create('Tom');
    await club.chooseBook('Piranesi');
    await renderClubHome(club, club.members[0], 'Meetings');
    await press('New meeting', 'Add agenda item');
    await fill('Agenda item 1', 'Snacks');
    await press('Schedule meeting');
    for (const text of ['Hosted by you', 'Piranesi', 'Snacks'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows a validation error for "notaurl" and saves nothing', async () => {
    const club = await TestClub.create();
    await renderClubHome(club, club.owner, 'Meetings');
    await press('New meeting');
    await fill('Link', 'notaurl');
    await press('Schedule meeting');
    expect(screen.getByText(/starts with http:\/\/ or https:\/\//)).toBeOnTheScreen();
    expect(club.owner.getRecords(club.id).meeting.size).toBe(0);
  });

  it('moves the pending reminder on each device when the host changes the time', async () => {
    const club = await TestClub.create('Tom');
    await club.scheduleMeeting(
      { startsAt: START_TIME + 2 * DAY, reminderOffsetsMin: [1440] },
      club.members[0],
    );
    await renderClubHome(club, club.members[0]);
    await press(/Hosted by you/, 'Meeting options', 'Edit');
    await pickDate('Date and time', START_TIME + 3 * DAY);
    await press('Save changes');
    await runAndRender(() => club.syncAll());
    expect(club.devices.map(({ reminders }) => reminders.listPendingTimes())).toEqual([
      [START_TIME + 2 * DAY],
      [START_TIME + 2 * DAY],
    ]);
  });
});

describe('meeting detail', () => {
  it('updates the counts and cancels the reminder on Not going', async () => {
    const { tom } = await renderMeeting({ reminderOffsetsMin: [1440] });
    await choose('Not going 0');
    expect(screen.getByRole('radio', { name: 'Not going 1' })).toBeChecked();
    expect(tom.reminders.listPendingTimes()).toEqual([]);
  });

  it('copies the location', async () => {
    const { tom } = await renderMeeting({ location: '14 Alder Street' });
    await press(/^Copy location/);
    expect(tom.clipboardText).toBe('14 Alder Street');
  });

  it('opens the link in the browser', async () => {
    const { tom } = await renderMeeting({ link: ' HTTPS://meet.example.org/tuesday ' });
    await runAndRender(() => fireEvent.press(screen.getByRole('link')));
    expect(tom.openedUrls).toEqual(['https://meet.example.org/tuesday']);
  });

  it('offers no way to open a synced link with another scheme', async () => {
    const { club, meetingId, tom } = await renderMeeting({ link: 'https://meet.example.org/' });
    const record = club.cloud
      .pullChanges('maya', club.id, null)
      .records.find(({ id }) => id === `meeting.${meetingId}`);
    const envelope = JSON.parse(record.payload);
    const payload = JSON.stringify({
      ...envelope,
      updatedAt: envelope.updatedAt + 1,
      data: { ...envelope.data, link: 'tel:5550100' },
    });
    club.cloud.pushChanges('maya', club.id, [{ ...record, payload }]);
    await runAndRender(() => tom.sync());
    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.getByText(/can't be opened/)).toBeOnTheScreen();
  });

  it('shares the details as text', async () => {
    const { tom } = await renderMeeting({ location: '14 Alder Street' });
    await press('Share meeting');
    expect(tom.sharedTexts).toEqual([expect.stringContaining('14 Alder Street')]);
  });

  it('hides editing from a member who is not the host', async () => {
    await renderMeeting();
    expect(screen.queryByRole('button', { name: 'Meeting options' })).toBeNull();
  });

  it('says that reminders are off until permission is granted in Settings', async () => {
    const club = await TestClub.create();
    club.owner.reminders.grantsPermission = false;
    await club.scheduleMeeting();
    await renderClubHome(club);
    await press(/Hosted by you/);
    expect(
      screen.getByText('Reminders are off — enable notifications in Settings'),
    ).toBeOnTheScreen();
    club.owner.reminders.isGranted = true;
    await runAndRender(() => club.owner.appLifecycle.enterForeground());
    expect(screen.queryByText(/Reminders are off/)).toBeNull();
  });

  it('says so and leads back when someone else deletes the meeting', async () => {
    const { club, meetingId } = await renderMeeting();
    await runAndRender(() =>
      club.owner.actions.deleteMeeting(club.id, meetingId).then(() => club.syncAll()),
    );
    expect(screen.getByText('This meeting was deleted')).toBeOnTheScreen();
    await press('Go back');
    expect(getButton('Schedule a meeting')).toBeOnTheScreen();
  });

  it('opens from a notification that launched the app', async () => {
    const club = await TestClub.create();
    const meetingId = await club.scheduleMeeting({ location: '14 Alder Street' });
    club.owner.reminders.openNotification({ clubId: club.id, meetingId });
    await renderApp(club.owner);
    expect(getButton('Copy location: 14 Alder Street')).toBeOnTheScreen();
  });
});
