import type { CloudRecord } from '@/services/cloudSync/CloudSync';
import { buildBookInput, TestClub } from '../../support/TestClub';
import type { TestDevice } from '../../support/TestDevice';
import {
  createCloudError,
  failCalls,
  findCloudRecord,
  interceptCalls,
  interceptNextCall,
  listCloudRecords,
  listTitles,
  recordCalls,
  saveClub,
  saveProposal,
} from './syncHelpers';

function recordRefusals(device: TestDevice) {
  const messages: string[] = [];
  device.runtime.store.subscribe(({ refusal }, previous) => {
    if (refusal && refusal !== previous.refusal) messages.push(refusal.message);
  });
  return messages;
}

describe('the upload queue', () => {
  it('uploads a proposal entered offline after reconnection', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    await tom.goOffline();
    await saveProposal(tom, club.id, 'Dune');
    expect([listTitles(tom, club.id), tom.state.queuedChangeCount]).toEqual([['Dune'], 1]);

    await tom.goOnline();
    await club.owner.sync();

    expect([listTitles(club.owner, club.id), tom.state.queuedChangeCount]).toEqual([['Dune'], 0]);
  });

  it('uploads in the order of the edits, also across a restart', async () => {
    const club = await TestClub.create();
    await club.owner.goOffline();
    const bookIds = [await saveProposal(club.owner, club.id, 'Dune')];
    bookIds.push(await saveProposal(club.owner, club.id, 'Kindred'));
    await club.owner.launch();
    bookIds.push(await saveProposal(club.owner, club.id, 'Beloved'));

    await club.owner.goOnline();

    const books = listCloudRecords(club.cloud, club.id).filter(({ type }) => type === 'book');
    expect(books.map(({ id }) => id)).toEqual(bookIds);
  });

  it('keeps an edit queued that is made while its record is uploading', async () => {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    interceptNextCall(club.owner, 'pushChanges', async (send) => {
      await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Second'));
      return send();
    });

    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('First'));
    await club.owner.sync();

    expect(findCloudRecord(club, 'book', bookId)).toMatchObject({ data: { title: 'Second' } });
  });

  it('writes a record once when the response to its push is lost', async () => {
    const club = await TestClub.create('Tom');
    const pushes = recordCalls(club.owner, 'pushChanges');
    interceptNextCall(club.owner, 'pushChanges', async (send) => {
      await send();
      throw createCloudError('offline');
    });

    await club.proposeBook('Dune');

    expect(pushes).toHaveLength(1);
    expect(club.owner.state.queuedChangeCount).toBe(0);
    expect(listTitles(club.members[0]!, club.id)).toEqual(['Dune']);
  });

  it('is unaffected by a push that the network delivers twice', async () => {
    const club = await TestClub.create('Tom');
    interceptNextCall(club.owner, 'pushChanges', (send) => send().then(send));

    await club.proposeBook('Dune');

    expect(club.owner.state).toMatchObject({ queuedChangeCount: 0, syncOutcome: 'synced' });
    expect(listTitles(club.members[0]!, club.id)).toEqual(['Dune']);
  });

  it('splits a batch that is too large', async () => {
    const club = await TestClub.create();
    await club.owner.goOffline();
    for (const title of ['A', 'B', 'C']) await saveProposal(club.owner, club.id, title);
    interceptCalls(club.owner, 'pushChanges', (send, args) =>
      (args[2] as CloudRecord[]).length > 1 ? Promise.reject(createCloudError('tooLarge')) : send(),
    );

    await club.owner.goOnline();

    expect(club.owner.state).toMatchObject({ queuedChangeCount: 0, refusal: null });
  });

  it('recreates an edited record that the cloud has lost', async () => {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    const { changeLog, versions } = club.cloud.zones[club.id]!;
    changeLog[versions[`book.${bookId}`]! - 1] = null;
    delete versions[`book.${bookId}`];

    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Dune Messiah'));
    await club.owner.sync();

    expect(findCloudRecord(club, 'book', bookId)).toMatchObject({
      data: { title: 'Dune Messiah' },
    });
  });

  it('takes no prompt order for an unknown book, which other devices would reject', async () => {
    const { owner, id } = await TestClub.create();

    await expect(owner.actions.reorderPrompts(id, '', [])).rejects.toThrow('This book was deleted');
  });

  it('reports an own ballot as queued until it uploads', async () => {
    const club = await TestClub.create();
    const bookIds = await club.proposeBooks('Dune', 'Kindred');
    const pollId = await club.startPoll(bookIds);
    await club.owner.goOffline();
    await club.owner.actions.submitBallot(club.id, pollId, bookIds);
    expect(club.owner.state.queuedBallotPollIds).toEqual([pollId]);

    await club.owner.goOnline();

    expect(club.owner.state.queuedBallotPollIds).toEqual([]);
  });
});

describe('a refused upload', () => {
  it("produces one message, which names the club owner's storage", async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    const messages = recordRefusals(tom);
    tom.cloudSync.mode = 'refuse';

    await club.proposeBook('Dune', {}, tom);
    await club.proposeBook('Kindred', {}, tom);

    expect(messages).toEqual([
      "Changes to Tuesday Readers can't upload because the club owner's cloud storage is full. They're safe on this phone.",
    ]);
  });

  it('produces a new message if the zone synced in between', async () => {
    const club = await TestClub.create();
    const messages = recordRefusals(club.owner);

    for (const mode of ['refuse', 'succeed', 'refuse'] as const) {
      club.owner.cloudSync.mode = mode;
      await club.proposeBook('Dune');
    }

    expect(messages).toHaveLength(2);
  });

  it('stays queued until the cloud accepts it', async () => {
    const club = await TestClub.create('Tom');
    const restore = failCalls(club.owner, 'pushChanges', 'permissionDenied');
    await club.proposeBook('Dune');
    expect(club.owner.state).toMatchObject({ queuedChangeCount: 1, syncOutcome: 'failed' });

    restore();
    await club.syncAll();

    expect(listTitles(club.members[0]!, club.id)).toEqual(['Dune']);
  });

  it('does not block pulls', async () => {
    const club = await TestClub.create('Tom');
    club.owner.cloudSync.mode = 'refuse';
    await club.proposeBook('Dune');

    await club.proposeBook('Kindred', {}, club.members[0]);

    expect(listTitles(club.owner, club.id)).toEqual(['Dune', 'Kindred']);
  });

  it('does not block another zone', async () => {
    const club = await TestClub.create();
    interceptCalls(club.owner, 'pushChanges', (send, [, zoneId]) =>
      zoneId === club.id ? Promise.reject(createCloudError('quotaExceeded')) : send(),
    );
    await club.proposeBook('Dune');

    const otherClubId = await saveClub(club.owner, 'Sunday Poetry');
    await club.owner.sync();

    expect(listCloudRecords(club.cloud, otherClubId)).toHaveLength(2);
    expect(club.owner.state.queuedChangeCount).toBe(1);
  });
});
