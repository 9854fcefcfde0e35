import { splitAuthors } from '@/domain/books/bookInput';
import { describeDuplicate } from '@/domain/books/describeDuplicate';
import { listProposals, type ProposalFilter } from '@/domain/books/listProposals';
import { getBookStatus, selectBooksByStatus } from '@/domain/books/selectBooks';
import { buildBookInput, TestClub } from '../../support/TestClub';
import { createPoll } from './createPoll';

const coverPhoto = { imageId: 'image', dataUri: 'data:image/jpeg;base64,AAAA' };

describe('the proposal list', () => {
  it.each<[ProposalFilter, string[]]>([
    [{ sort: 'newest' }, ['Kindred', 'Germinal', 'Dune']],
    [{ sort: 'oldest' }, ['Dune', 'Germinal', 'Kindred']],
    [{ sort: 'shortest' }, ['Kindred', 'Dune', 'Germinal']],
    [{ sort: 'newest', proposerId: 'tom' }, ['Germinal']],
    [{ sort: 'newest', query: ' EMILE germ ' }, ['Germinal']],
    [{ sort: 'newest', proposerId: 'tom', query: 'dune' }, []],
  ])('applies the filter %j', async (filter, expected) => {
    const club = await TestClub.create('Tom');
    await club.proposeBook('Dune', { pageCount: '412' });
    await club.proposeBook('Germinal', { authors: 'Émile Zola' }, club.members[0]);
    await club.proposeBook('Kindred', { pageCount: '264' });
    const { proposed } = selectBooksByStatus(club.owner.getRecords(club.id));
    expect(listProposals(proposed, filter).map(({ title }) => title)).toEqual(expected);
  });
});

describe('a proposal', () => {
  it('can be withdrawn and restored', async () => {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    await club.owner.actions.withdrawBook(club.id, bookId);
    expect(getBookStatus(club.owner.getRecords(club.id), bookId)).toBe('withdrawn');
    await club.owner.actions.restoreBook(club.id, bookId);
    expect(getBookStatus(club.owner.getRecords(club.id), bookId)).toBe('proposed');
  });

  it('retains its proposer and photo when the owner edits it', async () => {
    const club = await TestClub.create('Tom');
    const bookId = await club.proposeBook('Dune', { coverPhoto }, club.members[0]);
    await club.owner.actions.updateBook(club.id, bookId, buildBookInput('Dune Messiah'));
    expect(club.owner.getRecords(club.id).book.get(bookId)).toMatchObject({
      title: 'Dune Messiah',
      proposerId: 'tom',
    });
    expect(await club.owner.actions.readCoverImage(club.id, bookId)).toBe(coverPhoto.dataUri);
  });

  it('loses its pitch and photo in the cloud when it is deleted', async () => {
    const club = await TestClub.create('Tom');
    const bookId = await club.proposeBook('Dune', { pitch: 'Sandworms', coverPhoto });
    await club.owner.actions.deleteBook(club.id, bookId);
    await club.syncAll();
    expect(getBookStatus(club.members[0].getRecords(club.id), bookId)).toBe('deleted');
    expect(JSON.stringify(club.cloud.zones)).not.toMatch(/Sandworms|data:image/);
  });

  it('cannot be restored after its deletion', async () => {
    const club = await TestClub.create();
    const bookId = await club.proposeBook('Dune');
    await club.owner.actions.deleteBook(club.id, bookId);
    await expect(club.owner.actions.restoreBook(club.id, bookId)).rejects.toThrow('was deleted');
  });

  it.each(['withdrawBook', 'deleteBook'] as const)(
    'refuses %s until its poll closes',
    async (name) => {
      const { club, maya, pollId, dune } = await createPoll();
      await expect(maya.actions[name](club.id, dune)).rejects.toThrow("It's in the open poll");
      await club.closePoll(pollId);
      await expect(maya.actions[name](club.id, dune)).resolves.toBeUndefined();
    },
  );
});

describe('the duplicate warning', () => {
  async function createFixture() {
    const club = await TestClub.create('Tom');
    const bookId = await club.proposeBook(
      'Dune',
      { authors: 'Frank Herbert', isbn: '9780441013593' },
      club.members[0],
    );
    const getWarning = (
      { title = 'Dune', authors = 'Frank Herbert', isbn = null, id = 'new' } = {},
      device = club.owner,
    ) =>
      describeDuplicate(
        { records: device.getRecords(club.id), userId: device.state.userId },
        { id, title, authors: splitAuthors(authors), isbn },
      );
    return { club, bookId, getWarning };
  }

  it.each([
    [{ title: 'the DÜNE!' }, 'Already proposed by Tom'],
    [{ authors: 'Herbert, Frank' }, 'Already proposed by Tom'],
    [{ authors: 'Frank Herbert, Jr.' }, 'Already proposed by Tom'],
    [{ authors: 'Frank Herbert and Brian Herbert' }, 'Already proposed by Tom'],
    [{ title: 'Der Wüstenplanet', isbn: '0441013597' }, 'Already proposed by Tom'],
    [{ authors: 'Herbert, Brian' }, null],
  ])('for %j is %j', async (candidate, expected) => {
    expect((await createFixture()).getWarning(candidate)).toBe(expected);
  });

  it('addresses the proposer as "you"', async () => {
    const { club, getWarning } = await createFixture();
    expect(getWarning({}, club.members[0])).toBe('Already proposed by you');
  });

  it('does not name a former member', async () => {
    const { club, getWarning } = await createFixture();
    await club.owner.actions.removeMember(club.id, 'tom');
    expect(getWarning()).toBe('Already proposed by a former member');
  });

  it('identifies the current read', async () => {
    const { club, bookId, getWarning } = await createFixture();
    await club.owner.actions.chooseBook(club.id, bookId);
    expect(getWarning()).toBe('Reading now');
  });

  it('gives the month in which the club last finished the book', async () => {
    const { club, getWarning } = await createFixture();
    for (const year of [2020, 2026]) {
      await club.owner.actions.addPastBook(
        club.id,
        `past${year}`,
        buildBookInput('Dune'),
        new Date(year, 2, 1).getTime(),
      );
    }
    expect(getWarning()).toBe('You read this in March 2026');
  });

  it('ignores the book being edited', async () => {
    const { bookId, getWarning } = await createFixture();
    expect(getWarning({ id: bookId })).toBeNull();
  });

  it.each(['withdrawBook', 'deleteBook'] as const)('ends after %s', async (name) => {
    const { club, bookId, getWarning } = await createFixture();
    await club.owner.actions[name](club.id, bookId);
    expect(getWarning()).toBeNull();
  });

  it('does not block the proposal', async () => {
    const { club } = await createFixture();
    await club.proposeBook('Dune', { authors: 'Frank Herbert' });
    expect(selectBooksByStatus(club.owner.getRecords(club.id)).proposed).toHaveLength(2);
  });
});
