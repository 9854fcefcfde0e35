import { URL } from 'whatwg-url-minimum';

/**
 * The URL parser repairs missing or extra slashes, backslashes, whitespace and invisible
 * characters. A link that needs such a repair is rejected before parsing.
 */
const WEB_LINK = /^[Hh][Tt][Tt][Pp][Ss]?:\/\/(?!\/)[^\s\\\p{Cc}\p{Cf}]+$/u;

/** Returns the canonical form of an http or https link, or `null` if `text` is anything else. */
export function parseMeetingLink(text: string): string | null {
  const link = text.trim();
  return WEB_LINK.test(link) ? (URL.parse(link)?.href ?? null) : null;
}
