import { parseTemplate } from 'url-template';
import type { BookLookup } from './BookLookup';
import { feedSchema } from './opdsSchemas';
import { parseOpdsFeed } from './parseOpdsFeed';
import { resolveHttpUrl } from './resolveHttpUrl';

export const MAX_RESPONSE_BYTES = 5_000_000;

const QUERY_VARIABLE = /\{[^}]*\bquery\b[^}]*\}/;

type SearchLink = { template: string; baseUrl: string };

/** Searches the OPDS 2.0 catalog whose root feed is at `catalogUrl`. */
export function createOpdsBookLookup(catalogUrl: string): BookLookup {
  let cachedLink: SearchLink | null = null;
  return {
    async search(query, signal) {
      try {
        const link = (cachedLink ??= await fetchSearchLink(catalogUrl, signal));
        const { feed, feedUrl } = await fetchFeed(expandSearchLink(link, query), signal);
        return parseOpdsFeed(feed, feedUrl);
      } catch (error) {
        // The catalog may have moved its search link, so the next search reads it again.
        if (!signal.aborted) cachedLink = null;
        throw error;
      }
    },
  };
}

async function fetchSearchLink(catalogUrl: string, signal: AbortSignal): Promise<SearchLink> {
  const { feed, feedUrl } = await fetchFeed(catalogUrl, signal);
  const link = feedSchema
    .safeParse(feed)
    .data?.links.find(
      ({ rel, templated, href }) =>
        rel.includes('search') && templated && QUERY_VARIABLE.test(href),
    );
  if (link === undefined) throw new Error(`The feed at ${feedUrl} has no templated search link.`);
  return { template: link.href, baseUrl: feedUrl };
}

function expandSearchLink({ template, baseUrl }: SearchLink, query: string): string {
  const url = resolveHttpUrl(parseTemplate(template).expand({ query }), baseUrl);
  if (url === null) throw new Error(`The search template ${template} is not an http or https URL.`);
  return url;
}

/** `feedUrl` is the address after redirects, which is the base of the feed's relative links. */
async function fetchFeed(
  url: string,
  signal: AbortSignal,
): Promise<{ feed: unknown; feedUrl: string }> {
  const response = await fetch(url, {
    headers: { Accept: 'application/opds+json, application/json;q=0.9' },
    credentials: 'omit',
    signal,
  });
  if (!response.ok) throw new Error(`The catalog responded with HTTP status ${response.status}.`);
  // React Native's fetch does not stream: it buffers the body natively until it ends or `signal`
  // aborts. Measuring the blob keeps an oversized body out of the JavaScript heap, also when the
  // response is chunked or compressed.
  const body = await response.blob();
  if (body.size > MAX_RESPONSE_BYTES) {
    throw new Error(`The response has ${body.size} bytes; the limit is ${MAX_RESPONSE_BYTES}.`);
  }
  return { feed: await new Response(body).json(), feedUrl: response.url || url };
}
