import { NO_ACCOUNT_MESSAGE } from '@/state/errorMessages';
import { TestClub } from '../../support/TestClub';
import {
  createCloudError,
  flushPromises,
  interceptNextCall,
  listClubIds,
  listTitles,
  recordCalls,
  saveClub,
  saveProposal,
} from './syncHelpers';

describe('an account change', () => {
  async function queueEditAsTom() {
    const club = await TestClub.create('Tom', 'Priya');
    const device = club.members[0]!;
    await device.goOffline();
    await saveProposal(device, club.id, 'Dune');
    return { club, device };
  }

  it('shows nothing of the previous account', async () => {
    const { device } = await queueEditAsTom();

    await device.cloudSync.switchAccount('sam');

    expect(device.state).toMatchObject({ userId: 'sam', queuedChangeCount: 0 });
    expect(device.state.zones).toEqual({});
  });

  it("does not upload the previous account's queue, even to a club that both are in", async () => {
    const { club, device } = await queueEditAsTom();
    const pushes = recordCalls(device, 'pushChanges');

    await device.cloudSync.switchAccount('priya');
    await device.goOnline();

    expect([listClubIds(device), listTitles(device, club.id), pushes]).toEqual([[club.id], [], []]);
  });

  it('uploads the queue when its account returns', async () => {
    const { club, device } = await queueEditAsTom();
    await device.cloudSync.switchAccount('sam');
    await device.goOnline();

    await device.cloudSync.switchAccount('tom');
    await club.owner.sync();

    expect(listTitles(club.owner, club.id)).toEqual(['Dune']);
  });

  it("cancels the previous account's reminders", async () => {
    const club = await TestClub.create();
    await club.scheduleMeeting();
    expect(club.owner.reminders.pending.size).toBe(1);

    await club.owner.cloudSync.switchAccount('sam');

    expect(club.owner.reminders.pending.size).toBe(0);
  });

  it("ignores the new account's answers in a pass that is in progress", async () => {
    const { club, device } = await queueEditAsTom();
    interceptNextCall(device, 'listZones', async () => {
      void device.cloudSync.switchAccount('sam');
      return [];
    });
    await device.goOnline();
    await flushPromises();

    await device.cloudSync.switchAccount('tom');

    expect(listTitles(device, club.id)).toEqual(['Dune']);
    expect(device.state.removalNotices).toEqual({});
  });
});

describe('the account status', () => {
  it('stays signed in after an offline launch that cannot look up the account', async () => {
    const { owner, id } = await TestClub.create();
    await owner.goOffline();
    jest.spyOn(owner.cloudSync, 'getAccount').mockRejectedValue(createCloudError('offline'));

    await owner.launch();
    await saveProposal(owner, id, 'Dune');

    expect([owner.state.accountStatus, listTitles(owner, id)]).toEqual(['ready', ['Dune']]);
  });

  it('stays signed out after a sign-out if the next lookup fails', async () => {
    const { owner } = await TestClub.create();
    await owner.cloudSync.switchAccount(null);
    jest.spyOn(owner.cloudSync, 'getAccount').mockRejectedValue(createCloudError('offline'));

    await owner.launch();

    expect([owner.state.accountStatus, owner.state.zones]).toEqual(['signedOut', {}]);
  });

  it('refuses to create a club without an account', async () => {
    const device = await (await TestClub.create()).addDevice(null);

    await expect(saveClub(device, 'Sunday Poetry')).rejects.toThrow(NO_ACCOUNT_MESSAGE);
  });
});
