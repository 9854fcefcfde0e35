import { URL } from 'whatwg-url-minimum';

/** Resolves `href` against `baseUrl`. Returns `null` unless the result is an http or https URL. */
export function resolveHttpUrl(href: string, baseUrl: string): string | null {
  const url = URL.parse(href, baseUrl);
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url.href : null;
}
