import { z } from 'zod';
import { createTextSchema } from '../validation';
import { getIsbnProblem, normalizeIsbn } from './normalizeIsbn';
import type { Book } from './selectBooks';

export const BOOK_LIMITS = { title: 200, authors: 300, pitch: 500, coverDataUri: 200_000 };

const ISBN_MESSAGES = {
  format: 'An ISBN has 10 or 13 digits, and the longer kind starts with 978 or 979',
  checkDigit: "The ISBN's check digit doesn't match. Look for a typo",
};

/** An optional integer. Thousands separators are dropped, and `pattern` must match what remains. */
function createIntegerSchema(pattern: RegExp, message: string): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) =>
      text
        .normalize('NFKC')
        .trim()
        .replace(/(\d)[ ,.'](?=\d{3}$)/, '$1'),
    )
    .refine((text) => text === '' || pattern.test(text), message)
    .transform((text) => (text === '' ? null : Number(text)));
}

const AUTHOR_SEPARATOR = /[;；、\n]/;
const CONJUNCTION = /\s(?:and|&)\s/i;
/** A comma that is not followed by a suffix, such as "Jr." or a catalog's life dates. */
const NAME_COMMA = /[,，](?!\s*(?:(?:[js]r|i{2,3}|iv|ph\.?d|m\.?d)\.?|\d{4}[-–\d]*)\s*(?:,|$))/i;
const FAMILY_NAME = /^(?:(?:d[aeiu]|de[lnr]|l[ae]|v[ao]n|st\.?) )*\S+$/i;
const GIVEN_NAMES = /^[^\s,]+(?: (?:[^\s,]\.?|(?:[^\s,]\.)+|d[aeiu]|v[ao]n))*(?:,|$)/;

function splitNames(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((name) => name.replace(/\s+/g, ' ').replace(/^[ ,]+|[ ,]+$/g, ''))
    .filter(Boolean);
}

/** "Ilona and Gordon Andrews" is not split, because its first part is an incomplete name. */
function splitAtConjunctions(text: string): string[] {
  const names = splitNames(text, CONJUNCTION);
  const fullNameCount = names.filter((name) => name.includes(' ')).length;
  return fullNameCount === 0 || fullNameCount === names.length ? names : [text];
}

/** Two parts are one inverted name, as in "Herbert, Frank", unless both are full names. */
function splitAtCommas(text: string): string[] {
  const names = splitNames(text, NAME_COMMA);
  const [first = '', second = ''] = names;
  const isInverted = names.length === 2 && (FAMILY_NAME.test(first) || GIVEN_NAMES.test(second));
  return isInverted ? [names.join(', ')] : names;
}

/** Splits a typed list of authors. If it has a semicolon or a line break, only those separate. */
export function splitAuthors(text: string): string[] {
  return AUTHOR_SEPARATOR.test(text)
    ? splitNames(text, AUTHOR_SEPARATOR)
    : splitAtConjunctions(text).flatMap(splitAtCommas);
}

/** The inverse of `splitAuthors`. Semicolons are used where commas would be ambiguous. */
function joinAuthors(authors: string[]): string {
  const text = authors.join(', ');
  const unambiguousText = authors.join('; ');
  return splitAuthors(text).join('; ') === unambiguousText ? text : unambiguousText;
}

export const bookInputSchema = z.object({
  title: createTextSchema(BOOK_LIMITS.title, "Enter the book's title").transform((title) =>
    title.replace(/\s+/g, ' '),
  ),
  authors: createTextSchema(BOOK_LIMITS.authors).transform(splitAuthors),
  year: createIntegerSchema(/^[1-9]\d{0,3}$/, 'Enter a year, like 1965'),
  pageCount: createIntegerSchema(/^[1-9]\d{0,4}$/, 'Enter a number, like 412'),
  isbn: z
    .string()
    .trim()
    .superRefine((text, context) => {
      const problem = text && getIsbnProblem(text);
      if (problem) context.addIssue(ISBN_MESSAGES[problem]);
    })
    .transform(normalizeIsbn),
  pitch: createTextSchema(BOOK_LIMITS.pitch),
  coverUrl: z.string().nullable(),
  /** A new photo, `null` to have none, or `'unchanged'` to keep the stored one. */
  coverPhoto: z
    .union([
      z.literal('unchanged'),
      z.object({
        imageId: z.string(),
        dataUri: z
          .string()
          .max(BOOK_LIMITS.coverDataUri, 'That photo is too large. Choose another'),
      }),
    ])
    .nullable(),
});

export type BookInput = z.input<typeof bookInputSchema>;

type BookDetails = Pick<
  Book,
  'title' | 'authors' | 'year' | 'pageCount' | 'isbn' | 'coverUrl' | 'pitch'
>;

export function toBookInput(book: Partial<BookDetails>): BookInput {
  return {
    title: book.title ?? '',
    authors: joinAuthors(book.authors ?? []),
    year: book.year?.toString() ?? '',
    pageCount: book.pageCount?.toString() ?? '',
    isbn: book.isbn ?? '',
    pitch: book.pitch ?? '',
    coverUrl: book.coverUrl ?? null,
    coverPhoto: 'unchanged',
  };
}
