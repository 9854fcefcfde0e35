import { isSameAuthor, splitAuthorName } from './isSameAuthor';
import { normalizeIsbn } from './normalizeIsbn';
import { normalizeText } from './normalizeText';

export type BookIdentity = {
  title: string;
  authors: readonly string[];
  isbn?: string | null | undefined;
};

type ComparisonKeys = {
  title: string;
  titleWithoutArticle: string;
  /** Computed on first use, because most comparisons end at the title. */
  authors?: string[][];
  isbn: string | null;
};

const LEADING_ARTICLE = /^(?:the|an?|l|le|la|les|une?|el|los|las|una|il|der|die|das|eine?) /;
const ELIDED_ARTICLE = /^\s*l['’]/i;
const TRAILING_ARTICLE = /^(.+),\s*(the|an?)\s*$/i;
/** Subtitles that never identify a volume: "X: A Novel" and "X; or, The Y". */
const GENERIC_SUBTITLE = /[:(]\s*a (?:novel|memoir)\)?\s*$|[;:,]\s*or,\s.*$/i;

const keysByBook = new WeakMap<BookIdentity, ComparisonKeys>();

/**
 * Whether the books have the same ISBN, or the same title and a common author. Editions have
 * different ISBNs, so a mismatch decides nothing. A book without authors matches by title alone.
 * Keys are cached per object, so neither argument may be mutated afterwards.
 */
export function isSameBook(first: BookIdentity, second: BookIdentity): boolean {
  const firstKeys = getComparisonKeys(first);
  const secondKeys = getComparisonKeys(second);
  if (firstKeys.isbn !== null && firstKeys.isbn === secondKeys.isbn) return true;
  if (!isSameTitle(firstKeys, secondKeys)) return false;

  const firstAuthors = (firstKeys.authors ??= splitAuthorNames(first));
  const secondAuthors = (secondKeys.authors ??= splitAuthorNames(second));
  if (firstAuthors.length === 0 || secondAuthors.length === 0) return true;
  return firstAuthors.some((author) => secondAuthors.some((other) => isSameAuthor(author, other)));
}

/** Both forms are compared because an apparent article may be a word, as in "A.B.C. Murders". */
function isSameTitle(first: ComparisonKeys, second: ComparisonKeys): boolean {
  return (
    first.title !== '' &&
    (first.title === second.title ||
      first.title === second.titleWithoutArticle ||
      first.titleWithoutArticle === second.title ||
      first.titleWithoutArticle === second.titleWithoutArticle)
  );
}

function getComparisonKeys(book: BookIdentity): ComparisonKeys {
  let keys = keysByBook.get(book);
  if (keys === undefined) {
    // A title that consists of punctuation is compared literally.
    const title = normalizeTitle(book.title) || book.title.trim();
    keys = {
      title: joinWords(title),
      titleWithoutArticle: joinWords(title.replace(LEADING_ARTICLE, '')),
      isbn: book.isbn ? normalizeIsbn(book.isbn) : null,
    };
    keysByBook.set(book, keys);
  }
  return keys;
}

function normalizeTitle(title: string): string {
  return normalizeText(
    title
      .replace(GENERIC_SUBTITLE, '')
      .replace(TRAILING_ARTICLE, '$2 $1')
      .replace(ELIDED_ARTICLE, 'l ')
      .replace(/(\d),(?=\d{3})/g, '$1'),
  );
}

/** Removes spaces except between digits, so that volume "1.5" differs from volume "15". */
function joinWords(title: string): string {
  return title.replace(/(\d) (?=\d)/g, '$1.').replace(/ /g, '');
}

function splitAuthorNames(book: BookIdentity): string[][] {
  return book.authors.map(splitAuthorName).filter((words) => words.length > 0);
}
