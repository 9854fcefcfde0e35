import { normalizeIsbn } from '../../domain/books/normalizeIsbn';
import { MAX_LOOKUP_RESULTS, type BookLookupResult } from './BookLookup';
import { feedSchema, publicationSchema, type Publication } from './opdsSchemas';
import { resolveHttpUrl } from './resolveHttpUrl';

const PREFERRED_COVER_WIDTH = 300;

/** Returns the first `MAX_LOOKUP_RESULTS` distinct, readable publications of an OPDS 2.0 feed. */
export function parseOpdsFeed(feed: unknown, feedUrl: string): BookLookupResult[] {
  const parsedFeed = feedSchema.safeParse(feed).data;
  if (parsedFeed === undefined) return [];

  // Several groups may list the same publication.
  const resultsByJson = new Map<string, BookLookupResult>();
  for (const entry of [parsedFeed, ...parsedFeed.groups].flatMap((group) => group.publications)) {
    const publication = publicationSchema.safeParse(entry).data;
    if (publication === undefined) continue;
    const result = convertPublication(publication, feedUrl);
    resultsByJson.set(JSON.stringify(result), result);
    if (resultsByJson.size === MAX_LOOKUP_RESULTS) break;
  }
  return [...resultsByJson.values()];
}

function convertPublication({ metadata, images }: Publication, feedUrl: string): BookLookupResult {
  const isbns = [...metadata.identifier, ...metadata.altIdentifier].map(normalizeIsbn);
  return {
    title: metadata.title,
    authors: [...new Set(metadata.author.length > 0 ? metadata.author : metadata.contributor)],
    year: parseYear(metadata.published),
    pageCount: metadata.numberOfPages,
    isbn: isbns.find((isbn) => isbn !== null) ?? null,
    coverUrl: selectCoverUrl(images, feedUrl),
  };
}

/** Reads the year as written, because conversion to the device's time zone could change it. */
function parseYear(published: string): number | null {
  return Number(/^(\d{4})(?:-|$)/.exec(published)?.[1]) || null;
}

/** Selects the image closest to `PREFERRED_COVER_WIDTH`. React Native's `Image` cannot show SVG. */
function selectCoverUrl(images: Publication['images'], feedUrl: string): string | null {
  const urls = images
    .filter((image) => !image.type.startsWith('image/svg'))
    .sort((first, second) => getWidthDistance(first.width) - getWidthDistance(second.width))
    .map((image) => resolveHttpUrl(image.href, feedUrl));
  return urls.find((url) => url !== null) ?? null;
}

/** An unknown `width` ranks after a close match and before a thumbnail or a very large image. */
function getWidthDistance(width: number | null): number {
  return Math.abs(Math.log2((width ?? 2 * PREFERRED_COVER_WIDTH) / PREFERRED_COVER_WIDTH));
}
