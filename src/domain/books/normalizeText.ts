const NON_ASCII = /[^ -~]/;
const ASCII_SEPARATORS = /[ !-*,-/:-@[-`{-~]+/g;
const UNICODE_SEPARATORS = /[\s\p{P}]/gu;
const APOSTROPHES = /[‘’‛ʹʻʼ´′]/g;

/**
 * Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and Arabic. Marks that
 * distinguish words in other scripts, such as kana voicing and Indic vowel signs, are excluded.
 */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** Format characters, variation selectors and the Arabic tatweel. */
const PRESENTATION_CHARACTERS = /\p{Cf}|[\ufe00-\ufe0f]|\u0640/gu;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Folds case, accents and punctuation for comparison, and separates words with single spaces.
 * Apostrophes are removed and "&" becomes "and". Every script and emoji are preserved.
 */
export function normalizeText(text: string): string {
  // Hermes delegates Unicode normalization to the platform, so ASCII text skips it.
  const foldedText = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return foldedText
    .replace(/['`]/g, '')
    .replace(/&| \+ /g, ' and ')
    .replace(ASCII_SEPARATORS, ' ')
    .trim();
}

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(PRESENTATION_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNICODE_SEPARATORS, (separator) => (NON_ASCII.test(separator) ? ' ' : separator))
    .normalize('NFC');
}
