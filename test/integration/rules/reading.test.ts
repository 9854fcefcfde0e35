import { getAverageRating } from '@/domain/books/ratings';
import { getBookStatus, selectCurrentBook } from '@/domain/books/selectBooks';
import { selectFinishedBooks, selectHistoryTotals } from '@/domain/books/selectHistory';
import { ManualClock } from '../../fakes/ManualClock';
import { buildBookInput, TestClub } from '../../support/TestClub';
import { DAY, START_TIME } from '../../support/TestDevice';

/** Dune is the current read, and Circe is Tom's proposal. */
async function createFixture() {
  const club = await TestClub.create('Tom');
  const [tom] = club.members;
  const dune = await club.chooseBook('Dune', { pageCount: '412' });
  const circe = await club.proposeBook('Circe', {}, tom);
  async function syncRecords() {
    await club.syncAll();
    return tom.getRecords(club.id);
  }
  async function listStatuses() {
    const records = await syncRecords();
    return [dune, circe].map((bookId) => getBookStatus(records, bookId));
  }
  async function listHistory() {
    return selectFinishedBooks(await syncRecords()).map(
      ({ book, finishedOn }) => `${book.title} ${finishedOn}`,
    );
  }
  return {
    club,
    tom,
    actions: club.owner.actions,
    dune,
    circe,
    syncRecords,
    listStatuses,
    listHistory,
  };
}

describe('the current read', () => {
  it('returns to proposals when another book is picked', async () => {
    const { club, actions, circe, listStatuses } = await createFixture();
    await actions.chooseBook(club.id, circe);
    expect(await listStatuses()).toEqual(['proposed', 'current']);
  });

  it('can be finished while another book is picked', async () => {
    const { club, actions, circe, listStatuses } = await createFixture();
    await actions.chooseBook(club.id, circe, { finishCurrent: true });
    expect(await listStatuses()).toEqual(['finished', 'current']);
  });

  it('is current again when finishing is undone', async () => {
    const { club, actions, dune, listStatuses } = await createFixture();
    await actions.finishBook(club.id, dune);
    await actions.undoFinishBook(club.id, dune);
    expect(await listStatuses()).toEqual(['current', 'proposed']);
  });

  it('is not replaced when finishing an earlier book is undone', async () => {
    const { club, actions, dune, circe, listStatuses } = await createFixture();
    await actions.chooseBook(club.id, circe, { finishCurrent: true });
    await actions.undoFinishBook(club.id, dune);
    expect(await listStatuses()).toEqual(['proposed', 'current']);
  });

  it.each(['finishBook', 'deleteBook', 'returnBookToProposals'] as const)(
    'is not succeeded by an earlier unfinished read after %s',
    async (name) => {
      const { club, actions, circe, syncRecords } = await createFixture();
      await actions.chooseBook(club.id, circe);
      await actions[name](club.id, circe);
      expect(selectCurrentBook(await syncRecords())).toBeUndefined();
    },
  );

  it('can be picked on a device whose clock is slow', async () => {
    const { club, circe, listStatuses } = await createFixture();
    const slowDevice = await club.addDevice('maya', new ManualClock(START_TIME - DAY));
    await slowDevice.actions.chooseBook(club.id, circe);
    expect(await listStatuses()).toEqual(['proposed', 'current']);
  });

  it.each(['withdrawBook', 'deleteBook'] as const)(
    "is unaffected by its proposer's offline %s",
    async (name) => {
      const { club, tom, actions, circe, listStatuses } = await createFixture();
      await tom.goOffline();
      await actions.chooseBook(club.id, circe);
      club.clock.advance(DAY);
      await tom.actions[name](club.id, circe);
      await tom.goOnline();
      expect(await listStatuses()).toEqual(['proposed', 'current']);
    },
  );

  it('cannot be a withdrawn proposal', async () => {
    const { club, actions, circe } = await createFixture();
    await actions.withdrawBook(club.id, circe);
    await expect(actions.chooseBook(club.id, circe)).rejects.toThrow('no longer an open proposal');
  });
});

describe('history', () => {
  it('lists finished and past books, latest finish date first', async () => {
    const { club, actions, dune, listHistory } = await createFixture();
    await actions.finishBook(club.id, dune);
    await actions.addPastBook(club.id, 'emma', buildBookInput('Emma'), START_TIME - 30 * DAY);
    expect(await listHistory()).toEqual(['Dune 2027-01-11', 'Emma 2026-12-12']);
  });

  it('retains the current read when a past book is added', async () => {
    const { club, actions, listStatuses } = await createFixture();
    await actions.addPastBook(club.id, 'emma', buildBookInput('Emma'), START_TIME);
    expect(await listStatuses()).toEqual(['current', 'proposed']);
  });

  it('stores a corrected finish date as the local calendar date', async () => {
    const { club, actions, dune, listHistory } = await createFixture();
    await actions.finishBook(club.id, dune);
    await actions.setFinishDate(club.id, dune, new Date(2026, 2, 4, 23, 30).getTime());
    expect(await listHistory()).toEqual(['Dune 2026-03-04']);
  });

  it('refuses a finish date in the future', async () => {
    const { club, actions } = await createFixture();
    await expect(
      actions.addPastBook(club.id, 'emma', buildBookInput('Emma'), START_TIME + DAY),
    ).rejects.toThrow("can't be in the future");
  });

  it('gives each finished book the same weight in the totals', async () => {
    const { club, tom, actions, dune, syncRecords } = await createFixture();
    await actions.finishBook(club.id, dune);
    await actions.addPastBook(club.id, 'emma', buildBookInput('Emma'), START_TIME);
    await actions.rateBook(club.id, dune, 5);
    await tom.actions.rateBook(club.id, dune, 3);
    await actions.rateBook(club.id, 'emma', 1);
    expect(selectHistoryTotals(await syncRecords())).toEqual({
      bookCount: 2,
      pageCount: 412,
      averageRating: 2.5,
    });
  });
});

describe('a rating', () => {
  it.each([0, 6, 3.5])('cannot be %d stars', async (stars) => {
    const { club, actions, dune } = await createFixture();
    await expect(actions.rateBook(club.id, dune, stars)).rejects.toThrow('Choose 1 to 5 stars');
  });

  it.each([2, null])('is replaced by a later value of %j', async (stars) => {
    const { club, actions, dune, syncRecords } = await createFixture();
    await actions.rateBook(club.id, dune, 5);
    await actions.rateBook(club.id, dune, stars);
    expect(getAverageRating((await syncRecords()).rating.get(dune))).toBe(stars);
  });

  it('remains after its member leaves', async () => {
    const { club, tom, dune } = await createFixture();
    await tom.actions.rateBook(club.id, dune, 4);
    await tom.actions.leaveClub(club.id);
    await club.syncAll();
    expect(getAverageRating(club.owner.getRecords(club.id).rating.get(dune))).toBe(4);
  });
});
