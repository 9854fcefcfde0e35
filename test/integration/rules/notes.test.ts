import { getAverageRating } from '@/domain/books/ratings';
import { selectFinishedBooks } from '@/domain/books/selectHistory';
import { toPerson } from '@/domain/clubs/selectClub';
import { listNotes, listPrompts } from '@/domain/notes/selectNotes';
import { getPrivateZoneId } from '@/domain/records/zoneIds';
import { selectPrivateZone } from '@/state/selectors';
import { TestClub } from '../../support/TestClub';
import type { TestDevice } from '../../support/TestDevice';

const TEXT = 'The ending made me cry';

/** Dune is the current read. Tom writes the notes. */
async function createFixture() {
  const club = await TestClub.create('Tom');
  const [tom] = club.members;
  const bookId = await club.chooseBook('Dune');
  const pushChanges = jest.spyOn(club.cloud, 'pushChanges');
  return {
    club,
    tom,
    bookId,
    createNote: (isPrivate: boolean, id = 'note') =>
      tom.actions.createNote(club.id, bookId, id, { text: TEXT, isPrivate }),
    setPrivate: (isPrivate: boolean) =>
      tom.actions.updateNote(
        club.id,
        { bookId, id: 'note', isPrivate: !isPrivate },
        { text: TEXT, isPrivate },
      ),
    getNotes: (device: TestDevice) =>
      listNotes(
        device.getRecords(club.id).note.get(bookId),
        selectPrivateZone(device.state).privateNote.get(bookId),
      ),
    listUploads: () =>
      pushChanges.mock.calls.flatMap(([, zoneId, records]) =>
        records.map(({ payload }) => ({ zoneId, record: JSON.parse(payload) })),
      ),
    /** The club's zone in the cloud and the storage of the other member, who is the owner. */
    serializeSharedData: () =>
      JSON.stringify([club.cloud.zones[club.id], [...club.owner.storage.values]]),
  };
}

describe('a private note', () => {
  it('stays hidden from other members when the book is rated and finished', async () => {
    const { club, tom, bookId, createNote, getNotes, serializeSharedData } = await createFixture();
    await tom.actions.rateBook(club.id, bookId, 4);
    await createNote(true);
    await club.owner.actions.finishBook(club.id, bookId);
    await club.syncAll();
    const records = club.owner.getRecords(club.id);
    expect(selectFinishedBooks(records)).toMatchObject([{ book: { title: 'Dune' } }]);
    expect(getAverageRating(records.rating.get(bookId))).toBe(4);
    expect(getNotes(tom)).toMatchObject([{ text: TEXT, isPrivate: true }]);
    expect(getNotes(club.owner)).toEqual([]);
    expect(serializeSharedData()).not.toContain(TEXT);
  });

  it("reaches the author's other device through an unshared zone", async () => {
    const { club, createNote, getNotes } = await createFixture();
    await createNote(true);
    await club.syncAll();
    expect(getNotes(await club.addDevice('tom'))).toMatchObject([{ text: TEXT, isPrivate: true }]);
    expect(club.cloud.zones[getPrivateZoneId('tom')].participantIds).toEqual(['tom']);
  });

  it("is never uploaded to the club's zone if it was shared only while offline", async () => {
    const { club, tom, createNote, setPrivate, listUploads, serializeSharedData } =
      await createFixture();
    await tom.goOffline();
    await createNote(false);
    await setPrivate(true);
    await tom.goOnline();
    await club.syncAll();
    expect(listUploads().filter(({ record }) => record.data?.text === TEXT)).toMatchObject([
      { zoneId: getPrivateZoneId('tom') },
    ]);
    expect(serializeSharedData()).not.toContain(TEXT);
  });

  it('is uploaded before its shared copy is replaced with an empty tombstone', async () => {
    const { club, createNote, setPrivate, listUploads } = await createFixture();
    await createNote(false);
    await club.syncAll();
    await setPrivate(true);
    await club.syncAll();
    expect(listUploads().slice(1)).toMatchObject([
      { zoneId: getPrivateZoneId('tom'), record: { data: { text: TEXT } } },
      { zoneId: club.id, record: { type: 'note', data: null } },
    ]);
  });

  it("is erased from the club's zone and another member's storage if it was shared", async () => {
    const { club, createNote, setPrivate, serializeSharedData } = await createFixture();
    await createNote(false);
    await club.syncAll();
    expect([...club.owner.storage.values.values()].join()).toContain(TEXT);
    await setPrivate(true);
    await club.syncAll();
    expect(serializeSharedData()).not.toContain(TEXT);
  });

  it("is not republished by the owner's later offline edit of its shared copy", async () => {
    const { club, bookId, createNote, setPrivate, serializeSharedData } = await createFixture();
    await createNote(false);
    await club.syncAll();
    await club.owner.goOffline();
    await setPrivate(true);
    await club.syncAll();
    club.clock.advance(1000);
    const sharedRef = { bookId, id: 'note', isPrivate: false };
    await club.owner.actions.updateNote(club.id, sharedRef, { text: `${TEXT}!`, isPrivate: false });
    await club.owner.goOnline();
    await club.syncAll();
    expect(serializeSharedData()).not.toContain(TEXT);
  });

  it('can be shared a second time', async () => {
    const { club, createNote, setPrivate, getNotes } = await createFixture();
    await createNote(false);
    await setPrivate(true);
    await club.syncAll();
    await setPrivate(false);
    await club.syncAll();
    expect(getNotes(club.owner)).toMatchObject([{ text: TEXT }]);
  });

  it('becomes one shared note when its author shares it', async () => {
    const { club, createNote, setPrivate, getNotes } = await createFixture();
    await createNote(true);
    await setPrivate(false);
    await club.syncAll();
    expect(club.devices.map(getNotes)).toMatchObject([
      [{ isPrivate: false }],
      [{ isPrivate: false }],
    ]);
  });

  it('is erased from the cloud when it is deleted', async () => {
    const { club, tom, bookId, createNote } = await createFixture();
    await createNote(true);
    await club.syncAll();
    await tom.actions.deleteNote(club.id, { bookId, id: 'note', isPrivate: true });
    await club.syncAll();
    expect(JSON.stringify(club.cloud.zones)).not.toContain(TEXT);
  });
});

describe('notes', () => {
  it('are listed newest first, whatever their visibility', async () => {
    const { club, tom, createNote, getNotes } = await createFixture();
    for (const id of ['first', 'second', 'third']) {
      club.clock.advance(1);
      await createNote(id === 'second', id);
    }
    expect(getNotes(tom).map(({ id }) => id)).toEqual(['third', 'second', 'first']);
  });

  it('remain as those of a "Former member" after their author leaves', async () => {
    const { club, tom, createNote, getNotes } = await createFixture();
    await createNote(false);
    await tom.actions.leaveClub(club.id);
    await club.syncAll();
    const [{ authorId }] = getNotes(club.owner);
    expect(toPerson(club.owner.getRecords(club.id).member.get(authorId)).name).toBe(
      'Former member',
    );
  });
});

describe('prompts', () => {
  async function createPrompts() {
    const { club, tom, bookId } = await createFixture();
    for (const id of ['first', 'second']) {
      club.clock.advance(1);
      await tom.actions.createPrompt(club.id, bookId, id, id);
    }
    await club.syncAll();
    async function listTexts() {
      await club.syncAll();
      const { prompt, promptOrder } = club.owner.getRecords(club.id);
      return listPrompts(prompt.get(bookId), promptOrder.get(bookId)?.promptIds).map(
        ({ text }) => text,
      );
    }
    return { club, tom, bookId, listTexts };
  }

  it('are listed oldest first until they are reordered', async () => {
    expect(await (await createPrompts()).listTexts()).toEqual(['first', 'second']);
  });

  it("retain another member's concurrent edit and addition when reordered", async () => {
    const { club, tom, bookId, listTexts } = await createPrompts();
    await tom.goOffline();
    await tom.actions.updatePrompt(club.id, bookId, 'first', 'edited');
    await tom.actions.createPrompt(club.id, bookId, 'third', 'third');
    await club.owner.actions.reorderPrompts(club.id, bookId, ['second', 'first']);
    await tom.goOnline();
    expect(await listTexts()).toEqual(['second', 'edited', 'third']);
  });

  it('omit a deleted prompt that is in the saved order', async () => {
    const { club, tom, bookId, listTexts } = await createPrompts();
    await tom.actions.reorderPrompts(club.id, bookId, ['second', 'first']);
    await tom.actions.deletePrompt(club.id, bookId, 'second');
    expect(await listTexts()).toEqual(['first']);
  });
});
