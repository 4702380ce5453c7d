import fc from 'fast-check';

import { parseDecimal, parseDecimalCandidates } from './parseDecimal';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['0', 0],
  ['-0', 0],
  ['007', 7],
  ['  12 ', 12],
  ['\u00A012,5\u00A0', 12.5],
  ['.5', 0.5],
  [',5', 0.5],
  ['12.', 12],
  ['12,', 12],
  ['0,125', 0.125],
  ['0.125', 0.125],
  ['1,25', 1.25],
  ['1.0625', 1.0625],
  ['1200,500', 1200.5],
  ['1 200', 1200],
  ['1\u00A0200', 1200],
  ['1\u202F200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1,200,000', 1_200_000],
  ['-3', -3],
  ['−3', -3],
  ['+3', 3],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['1,200', '1.200', '12,500', '-1,000'])('returns null for the ambiguous %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  '',
  ' ',
  '.',
  '-',
  '12abc',
  '1e3',
  '0x10',
  'Infinity',
  'NaN',
  '1 2',
  '12, 5',
  '1.2.3',
  '1,2,3',
  '1,20.5',
  '1,200 000',
  '--3',
  '12½',
  '1\n200',
])('returns null for the non-number %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('returns null for digits that overflow a number', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test('lists both values of ambiguous text', () => {
  expect(parseDecimalCandidates('1,200')).toEqual([1.2, 1200]);
});

test('gives the same result when every point and comma are swapped', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'00112., '), maxLength: 9 });
  const swapSeparators = (text) => text.replace(/[.,]/g, (mark) => ({ '.': ',', ',': '.' })[mark]);

  fc.assert(
    fc.property(textArbitrary, (text) => parseDecimal(text) === parseDecimal(swapSeparators(text))),
    { numRuns: 2000 },
  );
});
