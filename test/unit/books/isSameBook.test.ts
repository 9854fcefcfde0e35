import { isSameBook } from '@/domain/books/isSameBook';

function compareBooks(first, second) {
  const defaults = { title: 'Dune', authors: ['Frank Herbert'] };
  const firstBook = { ...defaults, ...first };
  const secondBook = { ...defaults, ...second };
  const isSame = isSameBook(firstBook, secondBook);
  expect(isSameBook(secondBook, firstBook)).toBe(isSame);
  return isSame;
}

describe('ISBNs', () => {
  it('matches an ISBN-10 with its ISBN-13 whatever the titles', () => {
    expect(compareBooks({ isbn: '2253002690' }, { title: 'X', isbn: '9782253002697' })).toBe(true);
  });

  it('matches two editions with different ISBNs', () => {
    expect(compareBooks({ isbn: '9780441013593' }, { isbn: '9780441172719' })).toBe(true);
  });

  it.each([null, '', 'unknown'])('does not match on the ISBN %j', (isbn) => {
    expect(compareBooks({ isbn }, { title: 'Emma', isbn })).toBe(false);
  });
});

describe('titles', () => {
  it.each([
    ['The Remains of the Day', 'remains of the day'],
    ['Hobbit, The', 'The Hobbit'],
    ['Les Misérables', 'MISERABLES'],
    ['L’Étranger', 'Etranger'],
    ['Pride & Prejudice', 'Pride and Prejudice'],
    ['Moby-Dick; or, The Whale', 'Moby Dick'],
    ['Circe: A Novel', 'Circe'],
    ['A.B.C. Murders', 'The ABC Murders'],
    ['20,000 Leagues', '20000 Leagues'],
    ['Война и мир', 'ВОЙНА И МИР'],
    ['🐋', '🐋'],
    ['?', '?'],
  ])('matches %j with %j', (first, second) => {
    expect(compareBooks({ title: first }, { title: second })).toBe(true);
  });

  it.each([
    ['Dune', 'Dune Messiah'],
    ['Mistborn: The Final Empire', 'Mistborn: The Hero of Ages'],
    ['My Struggle (Book 1)', 'My Struggle (Book 2)'],
    ['Saga 1.5', 'Saga 15'],
    ['三体', '活着'],
    ['かき', 'かぎ'],
    ['🐋', '🦑'],
    ['?', '!'],
    ['The', 'A'],
    ['', ''],
  ])('distinguishes %j from %j', (first, second) => {
    expect(compareBooks({ title: first }, { title: second })).toBe(false);
  });
});

describe('authors', () => {
  it.each([
    ['Frank Herbert', 'Herbert, Frank, 1920-1986'],
    ['Frank Herbert', 'Herbert'],
    ['J.R.R. Tolkien', 'J. R. R. Tolkien'],
    ['JRR Tolkien', 'John Ronald Reuel Tolkien'],
    ['Le Guin, Ursula K.', 'Ursula Le Guin'],
    ['Ursula LeGuin', 'Ursula Le Guin'],
    ['Kurt Vonnegut, Jr.', 'Kurt Vonnegut'],
    ['Liu Cixin', 'Cixin Liu'],
    ['LIU Cixin', 'Cixin Liu'],
    ['Gabriel García Márquez', 'GABRIEL GARCIA MARQUEZ'],
    ['村上 春樹', '村上春樹'],
  ])('matches %j with %j', (first, second) => {
    expect(compareBooks({ authors: [first] }, { authors: [second] })).toBe(true);
  });

  it.each([
    ['Frank Herbert', 'Brian Herbert'],
    ['Frank Herbert', 'Frank Miller'],
    ['John Smith', 'Jane Smith'],
    ['J. K. Smith', 'J. R. Smith'],
    ['余华', '莫言'],
  ])('distinguishes %j from %j', (first, second) => {
    expect(compareBooks({ authors: [first] }, { authors: [second] })).toBe(false);
  });

  it('matches when one of several authors is common', () => {
    expect(compareBooks({}, { authors: ['Brian Herbert', 'Frank Herbert'] })).toBe(true);
  });

  it('matches by title alone when a book has no author', () => {
    expect(compareBooks({}, { authors: [] })).toBe(true);
  });
});

it('normalizes each book object once', () => {
  const getTitle = jest.fn(() => 'Dune');
  const book = Object.defineProperty({ title: '', authors: [] }, 'title', { get: getTitle });
  isSameBook(book, { title: 'Emma', authors: [] });
  isSameBook(book, { title: 'Dune', authors: [] });
  expect(getTitle).toHaveBeenCalledTimes(1);
});
