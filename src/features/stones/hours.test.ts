import fc from 'fast-check';

import { formatHours, formatHoursInput, hoursTextSchema, sumHours } from './hours';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['0', 0],
  ['5000', 5000],
  ['1.3333', 1.33],
  ['', null],
  ['  ', null],
])('parses %j as %j', (text, expected) => {
  expect(hoursTextSchema.parse(text)).toBe(expected);
});

test.each([
  ['1,200', '“1,200” could mean 1.2 or 1200. Type one of those.'],
  ['12abc', 'That is not a number. Use digits, such as 12.5.'],
  ['-3', 'Hours must be from 0 to 5000.'],
  ['5000.5', 'Hours must be from 0 to 5000.'],
])('refuses %j with the message %j', (text, message) => {
  expect(hoursTextSchema.safeParse(text).error.issues).toMatchObject([{ message }]);
});

test('accepts the input text of any stored hours', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 5_000_000 }),
      (thousandths) => hoursTextSchema.safeParse(formatHoursInput(thousandths / 1000)).success,
    ),
  );
});

test('sums without floating-point error', () => {
  expect(sumHours([{ hours: 0.1 }, { hours: 0.2 }])).toBe(0.3);
});

test.each([
  [0, '0 hours'],
  [1, '1 hour'],
  [1200.5, '1,200.5 hours'],
])('formats %d as %j', (hours, expected) => {
  expect(formatHours(hours)).toBe(expected);
});
