import { formatLength } from './units';

test.each([
  [48, '48 in'],
  [18.369, '18⅜ in'],
  [0.25, '¼ in'],
  [20.66, '20¹¹⁄₁₆ in'],
  [1.98, '2 in'],
  [0.01, '0 in'],
])('formats %f in as the tape reading %s', (lengthIn, expected) => {
  expect(formatLength(lengthIn, 'inches')).toBe(expected);
});

test.each([
  [18.369, '467 mm'],
  [48, '1,219 mm'],
  [1200 / 25.4, '1,200 mm'],
])('formats %f in as %s', (lengthIn, expected) => {
  expect(formatLength(lengthIn, 'millimeters')).toBe(expected);
});
