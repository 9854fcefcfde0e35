/** Whitespace, dashes, minus signs, dots, and invisible characters such as direction marks. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212\u30fc.]/gu;

/** An optional label, the number, and an optional qualifier such as "(pbk)", without separators. */
const ISBN_PATTERN = /^(?:(?:urn:|e)?isbn(?:1[03])?:?)?(\d{9}[\dx]|97[89]\d{10})(?:\([^\d()]*\))?$/;
const NORMALIZED_ISBN = /^97[89]\d{10}$/;

/** Converts a pasted ISBN-10 or ISBN-13 to 13 digits. Returns `null` if `text` is not a valid ISBN. */
export function normalizeIsbn(text: string): string | null {
  const digits = extractDigits(text);
  if (digits === null || !hasValidCheckDigit(digits)) return null;
  if (digits.length === 13) return digits;
  const prefix = `978${digits.slice(0, 9)}`;
  return prefix + computeIsbn13CheckDigit(prefix);
}

/** Returns `null` if `text` is a valid ISBN or is blank, because the ISBN is an optional field. */
export function getIsbnProblem(text: string): 'format' | 'checkDigit' | null {
  if (text.trim() === '') return null;
  const digits = extractDigits(text);
  if (digits === null) return 'format';
  return hasValidCheckDigit(digits) ? null : 'checkDigit';
}

function extractDigits(text: string): string | null {
  // Stored ISBNs skip Unicode normalization, which Hermes delegates to the platform.
  if (NORMALIZED_ISBN.test(text)) return text;
  const compactText = text.normalize('NFKC').toLowerCase().replace(SEPARATORS, '');
  return ISBN_PATTERN.exec(compactText)?.[1] ?? null;
}

function hasValidCheckDigit(digits: string): boolean {
  const computeCheckDigit =
    digits.length === 10 ? computeIsbn10CheckDigit : computeIsbn13CheckDigit;
  return digits.endsWith(computeCheckDigit(digits.slice(0, -1)));
}

function computeIsbn10CheckDigit(prefix: string): string {
  const remainder = sumWeightedDigits(prefix, (index) => index + 1) % 11;
  return remainder === 10 ? 'x' : String(remainder);
}

function computeIsbn13CheckDigit(prefix: string): string {
  const remainder = sumWeightedDigits(prefix, (index) => (index % 2 === 0 ? 1 : 3)) % 10;
  return String((10 - remainder) % 10);
}

function sumWeightedDigits(digits: string, getWeight: (index: number) => number): number {
  return [...digits].reduce((sum, digit, index) => sum + Number(digit) * getWeight(index), 0);
}
