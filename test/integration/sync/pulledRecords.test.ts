import { getPrivateZoneId } from '@/domain/records/zoneIds';
import { buildBookInput, TestClub } from '../../support/TestClub';
import {
  failCalls,
  findCloudRecord,
  listCloudRecords,
  listTitles,
  putCloudPayload,
  putCloudRecord,
  saveProposal,
} from './syncHelpers';

describe('pulled records', () => {
  it('skips an invalid record and applies the others', async () => {
    const club = await TestClub.create('Tom');
    putCloudPayload(club, 'book.broken', '{"formatVersion":1,"type":"book"');

    await club.proposeBook('Dune');

    expect(listTitles(club.members[0]!, club.id)).toEqual(['Dune']);
  });

  it('keeps the last valid copy of a record, and can overwrite the invalid one', async () => {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    const record = findCloudRecord(club, 'book', bookId)!;
    putCloudRecord(club, { ...record, data: { ...record.data, title: 7 } });
    await club.owner.sync();
    expect(listTitles(club.owner, club.id)).toEqual(['Dune']);

    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Dune Messiah'));
    await club.owner.sync();

    expect(findCloudRecord(club, 'book', bookId)).toMatchObject({
      data: { title: 'Dune Messiah' },
    });
  });

  it('stores a record of an unknown type for a newer release', async () => {
    const club = await TestClub.create();
    const record = {
      formatVersion: 2,
      type: 'quiz',
      id: 'q1',
      updatedAt: 1,
      updatedBy: 'tom',
      data: { score: 3 },
    };
    putCloudRecord(club, record);

    await club.owner.sync();
    await (await club.owner.launch()).sync();

    const value = club.owner.storage.values.get(`record/maya/${club.id}/quiz.q1`)!;
    expect(JSON.parse(value).record).toEqual(record);
    expect(findCloudRecord(club, 'quiz', 'q1')).toEqual(record);
  });

  it('preserves unknown fields of the envelope and the data through an edit', async () => {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    const record = findCloudRecord(club, 'book', bookId)!;
    const additions = { formatVersion: 2, origin: 'watch', updatedAt: record.updatedAt + 1 };
    putCloudRecord(club, { ...record, ...additions, data: { ...record.data, series: 'Dune' } });
    await club.owner.sync();

    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Dune Messiah'));
    await club.owner.sync();

    expect(findCloudRecord(club, 'book', bookId)).toMatchObject({
      formatVersion: 2,
      origin: 'watch',
      data: { title: 'Dune Messiah', series: 'Dune' },
    });
  });

  it('shows the pages of one pull as one change', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    for (const title of ['A', 'B', 'C']) await saveProposal(club.owner, club.id, title);
    await club.owner.sync();
    club.cloud.pageSize = 1;
    const bookCounts = new Set<number>();
    tom.runtime.store.subscribe(() => bookCounts.add(tom.getRecords(club.id).book.size));

    await tom.sync();

    expect([...bookCounts]).toEqual([3]);
  });
});

describe('cover photos', () => {
  const coverPhoto = { imageId: 'image-1', dataUri: 'data:image/jpeg;base64,Q09WRVI=' };

  it("reach another member's device", async () => {
    const club = await TestClub.create('Tom');

    const bookId = await club.proposeBook('Dune', { coverPhoto });

    expect(await club.members[0]!.actions.readCoverImage(club.id, bookId)).toBe(coverPhoto.dataUri);
  });

  it('upload after a restart', async () => {
    const club = await TestClub.create('Tom');
    await club.owner.goOffline();
    const bookId = await club.proposeBook('Dune', { coverPhoto });

    await (await club.owner.launch()).goOnline();

    expect(findCloudRecord(club, 'coverImage', bookId)).toMatchObject({ data: coverPhoto });
  });

  it('are not read at launch or kept in the store', async () => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    const bookId = await club.proposeBook('Dune', { coverPhoto });
    const getMany = jest.spyOn(tom.storage, 'getMany');

    await (await tom.launch()).sync();

    const readValues = await Promise.all(getMany.mock.results.map(({ value }) => value));
    expect(JSON.stringify(readValues)).toContain('Dune');
    expect(JSON.stringify(readValues)).not.toContain(coverPhoto.dataUri);
    expect(tom.getRecords(club.id).coverImage.get(bookId)).toEqual({ bookId, imageId: 'image-1' });
  });

  it('are erased everywhere with their book', async () => {
    const club = await TestClub.create('Tom');
    const bookId = await club.proposeBook('Dune', { coverPhoto });

    await club.owner.actions.deleteBook(club.id, bookId);
    await club.syncAll();

    const storedValues = club.devices.map(({ storage }) => [...storage.values]);
    expect(JSON.stringify([storedValues, club.cloud.zones])).not.toContain(coverPhoto.dataUri);
  });
});

describe('the private zone', () => {
  async function createNote(isPrivate: boolean) {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    await club.owner.actions.createNote(club.id, bookId, 'note-1', { text: 'Secret', isPrivate });
    await club.syncAll();
    return { club, ref: { bookId, id: 'note-1', isPrivate } };
  }

  it('keeps a note that was made private on the device while its own upload is refused', async () => {
    const { club, ref } = await createNote(false);
    const restore = failCalls(club.owner, 'createZone', 'quotaExceeded');
    await club.owner.actions.updateNote(club.id, ref, { text: 'Secret', isPrivate: true });
    await (await club.owner.launch()).sync();
    expect(JSON.stringify(club.cloud.zones)).not.toContain('Secret');

    restore();
    await club.owner.sync();

    expect(listCloudRecords(club.cloud, getPrivateZoneId('maya'))).toMatchObject([
      { data: { text: 'Secret' } },
    ]);
  });

  it('produces a notice when it is deleted from the cloud account', async () => {
    const { club } = await createNote(true);
    club.cloud.deleteZone('maya', getPrivateZoneId('maya'));

    await club.owner.sync();

    expect(Object.values(club.owner.state.removalNotices)).toEqual([
      'Your private notes were deleted from your cloud account.',
    ]);
  });
});
