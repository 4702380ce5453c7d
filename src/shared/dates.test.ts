import { setTimeZone, TIME_ZONES } from '../../test/timeZones';
import {
  formatCalendarDate,
  formatDisplayDate,
  formatMonth,
  getCurrentDate,
  parseCalendarDate,
} from './dates';
import { formDateSchema } from './formDateSchema';

afterEach(() => jest.useRealTimers());

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, offsetMinutes }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('Date uses the offset of the zone', () => {
    expect(new Date('2027-01-08T12:00Z').getTimezoneOffset()).toBe(offsetMinutes);
  });

  test('a stored date is displayed as the same day', () => {
    expect(formatDisplayDate('2027-01-01')).toBe('1 Jan 2027');
  });

  test('the first day of a month is in that month', () => {
    expect(formatMonth('2027-01-01')).toBe('Jan');
  });

  test.each(['2027-01-01', '2026-12-31', '2024-02-29', '1900-01-01'])(
    '%s survives a round trip through Date',
    (date) => {
      expect(formatCalendarDate(parseCalendarDate(date))).toBe(date);
    },
  );

  test('a form accepts today just after local midnight', () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 1) });

    expect(formDateSchema.safeParse('2027-01-08').success).toBe(true);
  });

  test('a form refuses tomorrow just before local midnight', () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) });

    expect(formDateSchema.safeParse('2027-01-09').success).toBe(false);
  });
});

test.each([
  ['Pacific/Pago_Pago', '2027-01-07'],
  ['Europe/London', '2027-01-08'],
  ['Pacific/Kiritimati', '2027-01-09'],
])('at 10:30 UTC on 8 January, the current date in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date('2027-01-08T10:30Z') });

  expect(getCurrentDate()).toBe(expected);
});

test('a day whose midnight is skipped by daylight saving time survives a round trip', () => {
  setTimeZone('America/Sao_Paulo');

  expect(formatCalendarDate(parseCalendarDate('2018-11-04'))).toBe('2018-11-04');
});
