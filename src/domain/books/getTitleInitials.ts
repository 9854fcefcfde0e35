const WORD_SEPARATORS = /[\s:;/\u2010-\u2015-]+/;
const ELIDED_ARTICLE = /^[ld]['’](?=.)/i;
const ARTICLE = /^[("“‘'[]*(?:the|an?|le|la|les|el|il|der|das)$/i;
const MINOR_WORD = /^(?:the|an?|and|or|of|in|on|at|to|for|de|du|des|la|le|les|et|y|und)$/i;

/**
 * The first flag, letter, digit or emoji, with its combining marks, skin tone, tag characters and
 * joined emoji. This approximates a grapheme cluster, since Hermes has no `Intl.Segmenter`.
 */
const FIRST_GRAPHEME =
  /\p{Regional_Indicator}{2}|[\p{L}\p{N}\p{ExtPict}](?:\p{M}|\p{EMod}|[\u{e0020}-\u{e007f}]|\u200d\p{ExtPict})*/u;

const ARABIC_LETTER = /^[\u0620-\u06ff]/;
const ARABIC_ARTICLE = /^\u0627\u0644(?=..)/;
const ZERO_WIDTH_NON_JOINER = '\u200c';

/** Returns at most two initials, skipping articles and minor words unless `title` has no others. */
export function getTitleInitials(title: string): string {
  const words = splitWords(title);
  const significantWords = words
    .filter((word, index) => !(index === 0 ? ARTICLE : MINOR_WORD).test(word))
    .map((word) => word.replace(ELIDED_ARTICLE, '').replace(ARABIC_ARTICLE, ''));
  // A title that consists of punctuation is represented by its first character.
  return joinInitials(significantWords) || joinInitials(words) || ([...title.trim()][0] ?? '');
}

/** Returns at most two initials of a person's `name`, in which "An" or "La" is not an article. */
export function getNameInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => FIRST_GRAPHEME.test(word));
  return joinInitials(words.filter((_, index) => index === 0 || index === words.length - 1));
}

function splitWords(text: string): string[] {
  return text.split(WORD_SEPARATORS).filter((word) => word !== '');
}

function joinInitials(words: string[]): string {
  const initials: string[] = [];
  for (const word of words) {
    const grapheme = FIRST_GRAPHEME.exec(word.normalize('NFC'))?.[0];
    if (grapheme !== undefined) initials.push(convertToUpperCase(grapheme));
    if (initials.length === 2) break;
  }
  // Adjacent Arabic letters would otherwise join and read as a word.
  const isArabic = initials.every((initial) => ARABIC_LETTER.test(initial));
  return initials.join(isArabic ? ZERO_WIDTH_NON_JOINER : '');
}

/** Preserves a letter whose upper case is several letters, such as "ß". */
function convertToUpperCase(grapheme: string): string {
  const upperCase = grapheme.toUpperCase();
  return upperCase.length === grapheme.length ? upperCase : grapheme;
}
