import fc from 'fast-check';
import { parseOpdsFeed } from '@/services/bookLookup/parseOpdsFeed';

const FEED_URL = 'https://catalog.example/opds/search?query=dune';

const buildPublication = (title) => ({ metadata: { title } });
const parseTitles = (feed) => parseOpdsFeed(feed, FEED_URL).map((result) => result.title);

function parsePublication(metadata, images?) {
  const publications = [{ metadata: { title: 'Dune', ...metadata }, images }];
  return parseOpdsFeed({ publications }, FEED_URL)[0];
}

it('converts a complete publication', () => {
  const metadata = {
    author: 'Frank Herbert',
    identifier: 'urn:isbn:9780441013593',
    published: '1965-01-01T00:00:00Z',
    numberOfPages: 412,
  };
  expect(parsePublication(metadata, [{ href: '../covers/dune.jpg' }])).toEqual({
    title: 'Dune',
    authors: ['Frank Herbert'],
    year: 1965,
    pageCount: 412,
    isbn: '9780441013593',
    coverUrl: 'https://catalog.example/covers/dune.jpg',
  });
});

it.each([undefined, null, '', -1, {}, [null]])(
  'treats %j in optional fields as absent',
  (value) => {
    const metadata = { author: value, identifier: value, published: value, numberOfPages: value };
    expect(parsePublication(metadata, value)).toEqual({
      title: 'Dune',
      authors: [],
      year: null,
      pageCount: null,
      isbn: null,
      coverUrl: null,
    });
  },
);

it('uses the first non-blank translation of a title', () => {
  expect(parsePublication({ title: { de: ' ', fr: ' La\nPeste' } })?.title).toBe('La Peste');
});

it.each([
  [{ author: { name: 'Ana' } }, ['Ana']],
  [{ author: ['Ana', { name: { ru: 'Борис' } }, 7, 'Ana'] }, ['Ana', 'Борис']],
  [{ contributor: [{ name: 'Cy' }] }, ['Cy']],
  [{ author: 'Ana', contributor: 'Cy' }, ['Ana']],
])('reads the authors of %j', (metadata, expectedAuthors) => {
  expect(parsePublication(metadata)?.authors).toEqual(expectedAuthors);
});

it.each([
  [{ identifier: 'URN:ISBN:2-253-00269-0' }, '9782253002697'],
  [{ identifier: 'urn:uuid:1', altIdentifier: ['urn:isbn:2253002690'] }, '9782253002697'],
  [{ altIdentifier: [{ value: 'urn:isbn:2253002690' }] }, '9782253002697'],
  [{ identifier: 'urn:isbn:2253002691' }, null],
])('reads the ISBN of %j', (metadata, expectedIsbn) => {
  expect(parsePublication(metadata)?.isbn).toBe(expectedIsbn);
});

it('selects the cover closest to the displayed size', () => {
  const images = [1400, 90, 400].map((width) => ({ href: `/${width}.jpg`, width }));
  expect(parsePublication({}, images)?.coverUrl).toBe('https://catalog.example/400.jpg');
});

it.each([
  { href: 'file:///cover.jpg' },
  { href: 'data:image/png;base64,AAAA' },
  { href: '/cover.svg', type: 'image/svg+xml' },
  { href: '' },
])('ignores the cover %j', (image) => {
  expect(parsePublication({}, [image])?.coverUrl).toBeNull();
});

it('combines top-level and grouped publications without repeats', () => {
  const groups = [{ navigation: [] }, null, { publications: ['A', 'B'].map(buildPublication) }];
  expect(parseTitles({ publications: [buildPublication('A')], groups })).toEqual(['A', 'B']);
});

it('skips unreadable publications', () => {
  const publications = [null, {}, ...[' ', 7, {}, 'Dune'].map(buildPublication)];
  expect(parseTitles({ publications })).toEqual(['Dune']);
});

it('returns at most 20 results', () => {
  const publications = Array.from({ length: 30 }, (_, index) => buildPublication(`Book ${index}`));
  expect(parseTitles({ publications })).toHaveLength(20);
});

it.each([null, 'text', [], {}, { publications: null }])('finds no results in %j', (feed) => {
  expect(parseTitles(feed)).toEqual([]);
});

it('keeps a titled publication whatever its other fields contain', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const metadata = { author: value, altIdentifier: value, published: value };
      expect(parsePublication(metadata, [value, { href: value }])?.title).toBe('Dune');
    }),
  );
});
