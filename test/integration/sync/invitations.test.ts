import { NO_ACCOUNT_MESSAGE } from '@/state/errorMessages';
import { createRuntime } from '@/state/createRuntime';
import { selectClubIds } from '@/state/selectors';
import { TestClub } from '../../support/TestClub';
import { TestDevice } from '../../support/TestDevice';
import {
  failCalls,
  listClubIds,
  listMemberNames,
  listTitles,
  saveClub,
  saveProposal,
} from './syncHelpers';

async function createInvitee(userId: string | null = 'tom') {
  const club = await TestClub.create();
  const url = await club.createInvitation();
  club.clock.advance(1);
  return { club, url, tom: await club.addDevice(userId) };
}

describe('inviting', () => {
  it('opens the sharing sheet with the name and the normalized address', async () => {
    const { owner, id } = await TestClub.create();
    const shareZone = jest.spyOn(owner.cloudSync, 'shareZone');

    await owner.actions.inviteMember(id, ' Tom@Example.com ');

    expect(shareZone).toHaveBeenCalledWith(id, {
      title: 'Tuesday Readers',
      inviteeEmail: 'tom@example.com',
    });
  });

  it('uploads queued edits before it shares', async () => {
    const club = await TestClub.create();
    club.owner.connectivity.setOnline(false);
    await saveProposal(club.owner, club.id, 'Dune');

    const tom = await club.addMember('Tom');

    expect(listTitles(tom, club.id)).toEqual(['Dune']);
  });

  it('is refused for a member', async () => {
    const club = await TestClub.create('Tom');

    await expect(club.members[0]!.actions.inviteMember(club.id)).rejects.toThrow(
      "Only the club's owner",
    );
  });

  it('rejects offline', async () => {
    const { owner, id } = await TestClub.create();
    await owner.goOffline();

    await expect(owner.actions.inviteMember(id)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('accepting an invitation', () => {
  it("puts the club on the invitee's device, and two members in both lists", async () => {
    const { club, url, tom } = await createInvitee();

    expect(await tom.actions.acceptInvitation(url)).toEqual({ status: 'joined', clubId: club.id });
    await tom.actions.setDisplayName(club.id, 'Tom');
    await club.syncAll();

    expect(listClubIds(tom)).toEqual([club.id]);
    for (const device of club.devices)
      expect(listMemberNames(device, club.id)).toEqual(['Maya', 'Tom']);
  });

  it('reuses the display name from another club', async () => {
    const { club, url, tom } = await createInvitee();
    await tom.actions.setDisplayName(await saveClub(tom, 'Sunday Poetry'), 'Thomas');

    await tom.actions.acceptInvitation(url);

    expect(listMemberNames(tom, club.id)).toEqual(['Maya', 'Thomas']);
  });

  it('reports an existing member, including the owner', async () => {
    const { club, url, tom } = await createInvitee();
    await tom.actions.acceptInvitation(url);

    for (const device of club.devices) {
      expect(await device.actions.acceptInvitation(url)).toEqual({
        status: 'alreadyMember',
        clubId: club.id,
      });
    }
  });

  it('reports an unknown link as invalid', async () => {
    const { url, tom } = await createInvitee();

    expect(await tom.actions.acceptInvitation(`${url}0`)).toEqual({ status: 'invalid' });
  });

  it('reports a revoked link as invalid', async () => {
    const { club, url, tom } = await createInvitee();
    await tom.actions.acceptInvitation(url);
    await club.owner.actions.removeMember(club.id, 'tom');

    expect(await tom.actions.acceptInvitation(url)).toEqual({ status: 'invalid' });
  });

  it.each(['offline', 'cancelled'] as const)('reports %s and adds no club', async (code) => {
    const { url, tom } = await createInvitee();
    failCalls(tom, 'acceptShare', code);

    expect(await tom.actions.acceptInvitation(url)).toEqual({ status: code });
    expect(tom.state.zones).toEqual({});
  });

  it('rejects without an account', async () => {
    const { url, tom } = await createInvitee(null);

    await expect(tom.actions.acceptInvitation(url)).rejects.toThrow(NO_ACCOUNT_MESSAGE);
  });

  it('offers the club for joining if the connection failed after the cloud accepted', async () => {
    const { club, url, tom } = await createInvitee();
    const restore = failCalls(tom, 'pullChanges', 'offline');
    await tom.actions.acceptInvitation(url);
    restore();
    await tom.sync();
    expect(selectClubIds(tom.state, 'invited')).toEqual([club.id]);

    await tom.actions.joinClub(club.id);

    expect(listClubIds(tom)).toEqual([club.id]);
  });

  it('receives a link that is opened while the app runs', async () => {
    const { url, tom } = await createInvitee();

    await tom.cloudSync.emitEvent({ type: 'shareReceived', url });

    expect(tom.state.receivedInvitationUrl).toBe(url);
  });

  it('joins through a link that launches the app, before the account has loaded', async () => {
    const { club, url } = await createInvitee();
    const device = new TestDevice(club.cloud, 'sam', club.clock);
    await device.cloudSync.emitEvent({ type: 'shareReceived', url });
    device.runtime = createRuntime(device.createServices());

    void device.runtime.start();
    const outcome = await device.actions.acceptInvitation(device.state.receivedInvitationUrl!);

    expect(outcome).toEqual({ status: 'joined', clubId: club.id });
  });
});
