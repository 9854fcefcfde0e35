import { TestClub } from '../../support/TestClub';
import {
  failCalls,
  interceptCalls,
  listCloudRecords,
  listClubIds,
  listStorageKeys,
  saveClub,
  saveProposal,
} from './syncHelpers';

describe('deleting a club', () => {
  it('requires its name', async () => {
    const club = await TestClub.create();

    await expect(club.owner.actions.deleteClub(club.id, 'Tuesday')).rejects.toThrow(
      "doesn't match",
    );

    expect([Object.keys(club.cloud.zones), listClubIds(club.owner)]).toEqual([
      [club.id],
      [club.id],
    ]);
  });

  it('is refused for a member', async () => {
    const club = await TestClub.create('Tom');

    await expect(club.members[0]!.actions.deleteClub(club.id, 'Tuesday Readers')).rejects.toThrow(
      "Only the club's owner",
    );
  });

  it('keeps the club when the device is offline', async () => {
    const { owner, id } = await TestClub.create();
    await owner.goOffline();

    await expect(owner.actions.deleteClub(id, 'Tuesday Readers')).rejects.toMatchObject({
      code: 'offline',
    });

    expect(listClubIds(owner)).toEqual([id]);
  });

  it('removes it from the cloud and from every device', async () => {
    const club = await TestClub.create('Tom');
    await club.proposeBook('Dune', {
      coverPhoto: { imageId: '1', dataUri: 'data:image/png;base64,AA==' },
    });

    await club.owner.actions.deleteClub(club.id, ' tuesday readers ');
    await club.syncAll();

    expect(club.cloud.zones).toEqual({});
    expect(club.devices.flatMap((device) => listStorageKeys(device, club.id))).toEqual([]);
    expect(club.owner.state.removalNotices).toEqual({});
  });

  it('tells a member how many queued edits were lost', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    await tom.goOffline();
    await saveProposal(tom, club.id, 'Dune');
    await club.owner.actions.deleteClub(club.id, 'Tuesday Readers');

    await tom.goOnline();

    expect([club.cloud.zones, listClubIds(tom), tom.state.queuedChangeCount]).toEqual([{}, [], 0]);
    expect(tom.state.removalNotices[club.id]).toBe(
      "You're no longer in Tuesday Readers. The club was deleted, or you were removed. 1 change couldn't be uploaded.",
    );
  });

  it("is not undone by a queued edit on the owner's other device", async () => {
    const club = await TestClub.create();
    const tablet = await club.addDevice('maya');
    await tablet.goOffline();
    await saveProposal(tablet, club.id, 'Dune');
    await club.owner.actions.deleteClub(club.id, 'Tuesday Readers');

    await (await tablet.launch()).goOnline();

    expect([club.cloud.zones, listClubIds(tablet)]).toEqual([{}, []]);
  });
});

describe('a club stays on the device', () => {
  it('when the zone listing fails', async () => {
    const { owner, id, cloud } = await TestClub.create();
    cloud.deleteZone('maya', id);
    failCalls(owner, 'listZones', 'unknown');

    await owner.sync();

    expect([listClubIds(owner), owner.state.syncOutcome]).toEqual([[id], 'failed']);
  });

  it('when the listing lags behind a zone that exists', async () => {
    const { owner, id } = await TestClub.create();
    interceptCalls(owner, 'listZones', async () => []);

    await owner.sync();

    expect([listClubIds(owner), owner.state.syncOutcome]).toEqual([[id], 'synced']);
  });

  it('when a listed zone answers that it does not exist', async () => {
    const { owner, id } = await TestClub.create();
    failCalls(owner, 'pullChanges', 'zoneNotFound');

    await owner.sync();

    expect(listClubIds(owner)).toEqual([id]);
  });

  it('when it was created offline and is not yet in the listing', async () => {
    const { owner, cloud } = await TestClub.create();
    await owner.goOffline();
    const clubId = await saveClub(owner, 'Sunday Poetry');

    await (await owner.launch()).goOnline();

    expect(listClubIds(owner)).toContain(clubId);
    expect(listCloudRecords(cloud, clubId).map(({ type }) => type)).toEqual(['club', 'member']);
  });
});
