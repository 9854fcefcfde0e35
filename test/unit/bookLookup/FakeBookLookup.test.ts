import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { normalizeIsbn } from '@/domain/books/normalizeIsbn';
import books from '../../fakes/books.json';
import { FakeBookLookup } from '../../fakes/FakeBookLookup';

const { signal } = new AbortController();

it.each([
  ['dune', ['Dune', 'Dune Messiah', 'Children of Dune']],
  ['ishiguro kla', ['Klara and the Sun']],
  ['0-441-01359-7', ['Dune']],
  ['zzz', []],
])('finds the books for %j', async (query, expectedTitles) => {
  const results = await new FakeBookLookup().search(query, signal);
  expect(results.map((result) => result.title)).toEqual(expectedTitles);
});

it('rejects in refuse mode', async () => {
  const lookup = new FakeBookLookup();
  lookup.mode = 'refuse';
  await expect(lookup.search('dune', signal)).rejects.toThrow('refuse');
});

it('rejects a slow search when it is aborted', async () => {
  const lookup = new FakeBookLookup();
  lookup.mode = 'slow';
  const controller = new AbortController();
  const search = lookup.search('dune', controller.signal);
  controller.abort();
  await expect(search).rejects.toThrow('aborted');
});

it('has a valid ISBN for every book', () => {
  expect(books.filter((book) => normalizeIsbn(book.isbn) !== book.isbn)).toEqual([]);
});

it('has a cover file for every book', () => {
  const coverDirectory = join(__dirname, '../../../dev/public/covers');
  expect(books.filter((book) => !existsSync(join(coverDirectory, book.coverFile)))).toEqual([]);
});
