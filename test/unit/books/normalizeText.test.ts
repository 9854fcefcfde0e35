import fc from 'fast-check';
import { normalizeText } from '@/domain/books/normalizeText';

it.each([
  ['  Moby-Dick;  or, The WHALE! ', 'moby dick or the whale'],
  ['Les Misérables', 'les miserables'],
  ['The Handmaid’s Tale', 'the handmaids tale'],
  ["The Handmaid's Tale", 'the handmaids tale'],
  ['Pride&Préjudice', 'pride and prejudice'],
  ['Stanisław Nesbø, Straße', 'stanislaw nesbo strasse'],
  ['İSTANBUL', 'istanbul'],
  ['Οδυσσεύς', 'οδυσσευσ'],
  ['שָׁלוֹם', 'שלום'],
  ['「１Ｑ８４」', '1q84'],
  ['\u200eDune\u00a0Mes\u00adsiah', 'dune messiah'],
  ['?!', ''],
])('folds %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

it.each(['がらす', '채식주의자', 'गोदान', '三体', '🐋'])('preserves %s', (text) => {
  expect(normalizeText(text)).toBe(text);
});

it('folds ASCII text identically with and without a non-ASCII character', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(normalizeText(`\u200e${text}`)).toBe(normalizeText(text));
    }),
    { numRuns: 1000 },
  );
});
