import { buildLogEntry } from '../../../test/builders/logEntries';
import { buildMillingSession } from '../../../test/builders/stones';
import { buildStoneHistory, countHoursRun, countHoursUntil } from './stoneHistory';

const dressing = buildLogEntry({
  stoneId: 'stone-1',
  date: '2026-03-01',
  createdAt: '2026-03-01T12:00:00.000Z',
});
const sessions = [
  buildMillingSession({ date: '2026-02-01', hours: 100 }),
  buildMillingSession({ date: '2026-04-01', hours: 20 }),
  buildMillingSession({ date: '2026-05-01', hours: 3, stoneIds: ['stone-2', 'stone-1'] }),
  buildMillingSession({ date: '2026-05-01', hours: 500, stoneIds: ['stone-2'] }),
];

test('counts the hours of one stone since its latest dressing', () => {
  expect(countHoursRun(buildStoneHistory('stone-1', [dressing], sessions))).toBe(23);
});

test('counts every hour of a stone with no dressing of its own', () => {
  const entries = [{ ...dressing, stoneId: 'stone-2' }];

  expect(countHoursRun(buildStoneHistory('stone-1', entries, sessions))).toBe(123);
});

test('an old dressing that is logged later does not reset the count', () => {
  const oldDressing = { ...dressing, date: '2020-01-01', createdAt: '2026-06-01T12:00:00.000Z' };

  expect(countHoursRun(buildStoneHistory('stone-1', [dressing, oldDressing], sessions))).toBe(23);
});

test('on the date of a dressing, counts only the sessions created after it', () => {
  const sameDaySessions = [
    buildMillingSession({ date: '2026-03-01', hours: 4, createdAt: '2026-03-01T11:00:00.000Z' }),
    buildMillingSession({ date: '2026-03-01', hours: 2, createdAt: '2026-03-01T13:00:00.000Z' }),
  ];

  expect(countHoursRun(buildStoneHistory('stone-1', [dressing], sameDaySessions))).toBe(2);
});

test.each([
  ['2026-01-31', null],
  ['2026-02-15', 100],
  ['2026-03-01', null],
  ['2026-04-01', 20],
  ['2026-06-01', 23],
])('counts the hours before a new dressing on %s as %j', (date, expected) => {
  expect(countHoursUntil(buildStoneHistory('stone-1', [dressing], sessions), date)).toBe(expected);
});
