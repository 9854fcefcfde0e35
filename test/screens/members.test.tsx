import { screen } from '@testing-library/react-native';
import {
  fill,
  getButton,
  press,
  renderApp,
  renderClubHome,
  runAndRender,
} from '../support/renderApp';
import { TestClub } from '../support/TestClub';

async function submitInvitation(text: string) {
  await press('Accept invitation');
  await fill('Invitation link', text);
  await press('Join club');
}

async function expectClubHomeAfterNaming() {
  await fill('Your name', 'Tom');
  await press('Save name');
  expect(screen.getByText('2 members')).toBeOnTheScreen();
}

describe('accepting an invitation', () => {
  it('finds the link inside a pasted message', async () => {
    const club = await TestClub.create();
    await renderApp(await club.addDevice('tom'));
    await submitInvitation(`Join https://books.example fans!\n${await club.createInvitation()}. `);
    await expectClubHomeAfterNaming();
  });

  it('joins when an invitation launches the app', async () => {
    const club = await TestClub.create();
    const tom = await club.addDevice('tom');
    await tom.runtime.stop();
    await tom.cloudSync.emitEvent({ type: 'shareReceived', url: await club.createInvitation() });
    await renderApp(tom);
    await expectClubHomeAfterNaming();
  });

  it('keeps an invitation opened without an account until the user signs in', async () => {
    const club = await TestClub.create();
    const device = await club.addDevice(null);
    await renderApp(device);
    const url = await club.createInvitation();
    await runAndRender(() => device.cloudSync.emitEvent({ type: 'shareReceived', url }));
    expect(getButton('Join club')).toBeDisabled();
    await runAndRender(() => device.cloudSync.switchAccount('tom'));
    await runAndRender();
    await expectClubHomeAfterNaming();
  });

  it('tells an existing member that they have already joined', async () => {
    const club = await TestClub.create('Tom');
    await renderApp(club.members[0]);
    const url = await club.createInvitation();
    await runAndRender(() => club.members[0].cloudSync.emitEvent({ type: 'shareReceived', url }));
    await runAndRender();
    expect(screen.getByText("You're already a member of this club")).toBeOnTheScreen();
  });

  it.each([
    ['text without a link', 'hello', 'Paste the whole invitation link'],
    ['an unknown link', 'https://cloud.example/share/nope', /isn't valid, or it was revoked/],
  ])('explains %s', async (_description, text, expectedMessage) => {
    const club = await TestClub.create();
    await renderApp(await club.addDevice('tom'));
    await submitInvitation(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says that joining needs a connection', async () => {
    const club = await TestClub.create();
    const tom = await club.addDevice('tom');
    await tom.goOffline();
    await renderApp(tom);
    await submitInvitation(await club.createInvitation());
    expect(screen.getByText(/Joining needs a connection/)).toBeOnTheScreen();
  });
});

describe('the members screen', () => {
  it('asks for an email address when the provider requires one', async () => {
    const club = await TestClub.create();
    club.owner.cloudSync.requiresInviteeEmail = true;
    const shareZone = jest.spyOn(club.owner.cloudSync, 'shareZone');
    await renderClubHome(club);
    await press('Club menu', 'Members', 'Invite');
    await fill('Email address', ' Tom@Example.com ');
    await press('Create invitation');
    expect(shareZone).toHaveBeenCalledWith(club.id, {
      title: 'Tuesday Readers',
      inviteeEmail: 'tom@example.com',
    });
  });

  it("shows a removed member's proposal under Former member", async () => {
    const club = await TestClub.create('Tom');
    await club.proposeBook('Dune', {}, club.members[0]);
    await renderClubHome(club, club.owner, 'Proposals');
    await press('Club menu', 'Members', 'Remove Tom', 'Remove member', 'Back');
    expect(screen.getByText('Former member')).toBeOnTheScreen();
  });

  it('lets a member change their own name', async () => {
    const club = await TestClub.create('Tom');
    await renderClubHome(club, club.members[0]);
    await press('Club menu', 'Members', 'Edit your name');
    await fill('Your name', 'Thomas');
    await press('Save name');
    expect(screen.getByText('Thomas')).toBeOnTheScreen();
  });
});

describe('losing membership', () => {
  it('tells a removed member once, and leads back to the clubs list', async () => {
    const club = await TestClub.create('Tom');
    await renderClubHome(club, club.members[0]);
    await runAndRender(() =>
      club.owner.actions.removeMember(club.id, 'tom').then(() => club.syncAll()),
    );
    expect(screen.getByText(/You're no longer in Tuesday Readers/)).toBeOnTheScreen();
    await press('Back to your clubs');
    expect(screen.queryByText(/Tuesday Readers/)).toBeNull();
  });

  it('warns before leaving with changes that could not upload', async () => {
    const club = await TestClub.create('Tom');
    const [tom] = club.members;
    tom.cloudSync.mode = 'refuse';
    await club.proposeBook('Dune', {}, tom);
    await renderClubHome(club, tom);
    await press('Club menu', 'Leave club', 'Leave club');
    expect(screen.getByText("1 change couldn't be uploaded")).toBeOnTheScreen();
    await press('Leave anyway');
    expect(screen.getByText('No clubs yet')).toBeOnTheScreen();
  });
});
