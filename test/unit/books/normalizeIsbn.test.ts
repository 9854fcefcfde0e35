import fc from 'fast-check';
import { getIsbnProblem, normalizeIsbn } from '@/domain/books/normalizeIsbn';

it.each([
  ['2253002690', '9782253002697'],
  ['979-8-88890-450-3', '9798888904503'],
  ['0-8044-2957-x', '9780804429573'],
  ['080442957X', '9780804429573'],
  ['ISBN 978 0 441 01359 3', '9780441013593'],
  ['ISBN-10: 0441013597', '9780441013593'],
  ['ISBN-13 \u200f : \u200e 978-0441013593', '9780441013593'],
  ['\u202a978\u20110\u2013441\u221201359\u00ad3\u202c', '9780441013593'],
  ['ＩＳＢＮ９７８－０４４１０１３５９３', '9780441013593'],
  ['URN:ISBN:9780441013593', '9780441013593'],
  ['9780441013593 (pbk.)', '9780441013593'],
  ['ISBN 1338099132', '9781338099133'],
])('normalizes %j to %s', (text, expectedIsbn) => {
  expect(normalizeIsbn(text)).toBe(expectedIsbn);
  expect(getIsbnProblem(text)).toBeNull();
});

it.each([
  ['9780441013594', 'checkDigit'],
  ['044101359X', 'checkDigit'],
  ['978044101359', 'format'],
  ['978044101359X', 'format'],
  ['04410X3597', 'format'],
  ['4006381333931', 'format'],
  ['dune 9780441013593', 'format'],
])('rejects %j with the problem %s', (text, expectedProblem) => {
  expect(normalizeIsbn(text)).toBeNull();
  expect(getIsbnProblem(text)).toBe(expectedProblem);
});

it('treats blank text as an absent ISBN', () => {
  expect(normalizeIsbn(' ')).toBeNull();
  expect(getIsbnProblem(' ')).toBeNull();
});

it('accepts exactly one check digit for any ISBN-10 prefix, and its result is valid', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (prefix) => {
      const isbns = [...'0123456789X'].flatMap((digit) => normalizeIsbn(prefix + digit) ?? []);
      expect(isbns).toHaveLength(1);
      expect(isbns.map(normalizeIsbn)).toEqual(isbns);
    }),
  );
});
