import { buildDesignParams } from '../../../test/builders/designs';
import { buildLogEntry } from '../../../test/builders/logEntries';
import { buildMillingSession } from '../../../test/builders/stones';
import { estimateWear } from './wear';
import { formatHoursLeft } from './wearText';

function estimateLife(entryOverrides) {
  const entries = entryOverrides.map((overrides) => buildLogEntry(overrides));
  return estimateWear('peakGrit', { entries, sessions: [] }).expectedLife;
}

function estimateWearAfter(hours) {
  return estimateWear('frenchBurr', {
    entries: [buildLogEntry({ hoursSinceLast: 390 })],
    sessions: [buildMillingSession({ hours })],
  });
}

describe('the expected life', () => {
  test.each([
    { intervals: [90, 1000, 300], hours: 300 },
    { intervals: [90, 1000, 300, 305], hours: 302.5 },
  ])('is the median $hours of the intervals $intervals', ({ intervals, hours }) => {
    const life = estimateLife(intervals.map((hoursSinceLast) => ({ hoursSinceLast })));

    expect(life).toEqual({ hours, source: 'intervals' });
  });

  test.each([
    { kind: 'touch-up', hoursSinceLast: 20 },
    { hoursSinceLast: 0 },
    { hoursSinceLast: null },
  ])('leaves out an entry with %j', (overrides) => {
    expect(estimateLife([overrides, { kind: 'cracking', hoursSinceLast: 300 }]).hours).toBe(300);
  });

  test('is the estimate for the last design if there is no interval', () => {
    const life = estimateLife([
      { params: null },
      { params: buildDesignParams({ skirtDepthIn: 0.5 }) },
      { params: buildDesignParams() },
    ]);

    expect(life).toEqual({ hours: 560, source: 'design' });
  });

  test('is the base hours of the grit if there is no design either', () => {
    expect(estimateLife([{}])).toEqual({ hours: 250, source: 'grit' });
  });
});

test('a stone with no dressing is never due', () => {
  const history = { entries: [], sessions: [buildMillingSession({ hours: 900 })] };

  expect(estimateWear('frenchBurr', history).status).toBe('neverDressed');
});

test.each([
  [311.99, 'sharp'],
  [312, 'dueSoon'],
  [389.99, 'dueSoon'],
  [390, 'due'],
])('after %d of 390 hours the status is %s', (hours, expected) => {
  expect(estimateWearAfter(hours).status).toBe(expected);
});

test.each([
  [330, 'About 60 hours left'],
  [389.75, 'Under an hour left'],
  [390, 'No hours left'],
  [391, '1 hour overdue'],
])('after %d of 390 hours the summary is %j', (hours, expected) => {
  expect(formatHoursLeft(estimateWearAfter(hours))).toBe(expected);
});
