import { splitAuthors, toBookInput } from '@/domain/books/bookInput';

describe('splitAuthors', () => {
  it.each([
    'Herbert, Frank',
    'Martin Luther King, Jr.',
    'King, Martin Luther, Jr.',
    'William Strunk, III',
    'Bessel van der Kolk, M.D.',
    'Le Guin, Ursula K.',
    'Tolkien, J. R. R.',
    'García Márquez, Gabriel',
    'Vargas Llosa, Mario P.',
    'de la Mare, Walter John',
    'Austen, Jane, 1775-1817',
    'Ilona and Gordon Andrews',
    'Hans Christian Andersen',
  ])('reads "%s" as one author', (text) => {
    expect(splitAuthors(text)).toEqual([text]);
  });

  it.each([
    ['Terry Pratchett, Neil Gaiman', ['Terry Pratchett', 'Neil Gaiman']],
    ['Terry Pratchett and Neil Gaiman', ['Terry Pratchett', 'Neil Gaiman']],
    ['Pratchett & Gaiman', ['Pratchett', 'Gaiman']],
    ['Ann Lee, Bo Kim, and Cy Ray', ['Ann Lee', 'Bo Kim', 'Cy Ray']],
    ['William Strunk, Jr., E. B. White', ['William Strunk, Jr.', 'E. B. White']],
    ['Ann Lee, Ivy Compton', ['Ann Lee', 'Ivy Compton']],
    ['Herbert, Brian; Anderson, Kevin J.', ['Herbert, Brian', 'Anderson, Kevin J.']],
    ['Herbert, Brian and Anderson, Kevin J.', ['Herbert, Brian', 'Anderson, Kevin J.']],
    ['Homer\r\nVirgil', ['Homer', 'Virgil']],
    ['村上春樹、柴田元幸', ['村上春樹', '柴田元幸']],
    [' , Frank   Herbert ,, ', ['Frank Herbert']],
    [' ; , ', []],
    ['', []],
  ])('splits %j', (text, expected) => {
    expect(splitAuthors(text)).toEqual(expected);
  });
});

describe('toBookInput', () => {
  it.each([
    [['Terry Pratchett', 'Neil Gaiman'], 'Terry Pratchett, Neil Gaiman'],
    [['Homer', 'Emily Wilson'], 'Homer; Emily Wilson'],
    [['Herbert, Brian', 'Anderson, Kevin J.'], 'Herbert, Brian; Anderson, Kevin J.'],
    [['Herbert, Frank'], 'Herbert, Frank'],
  ])('joins %j so that saving the form retains them', (authors, expected) => {
    expect(toBookInput({ authors }).authors).toBe(expected);
    expect(splitAuthors(expected)).toEqual(authors);
  });
});
