import { buildDesign } from '../../../test/builders/designs';
import { buildLogEntry } from '../../../test/builders/logEntries';
import { buildStone } from '../../../test/builders/stones';
import { mergeCollections } from './mergeCollections';

const EMPTY = {
  designs: [],
  stones: [],
  millingSessions: [],
  logEntries: [],
  proofSessions: [],
  testAttempts: [],
};
const LATER = '2026-12-01T10:00:00.000Z';

function mergePartial(current, incoming) {
  return mergeCollections({ ...EMPTY, ...current }, { ...EMPTY, ...incoming });
}

function buildVersion(notes, time) {
  return buildLogEntry({ notes, updatedAt: `2026-03-01T${time}Z` });
}

test.each([
  { currentTime: '10:00:00.000', incomingTime: '10:00:00.001', expected: 'incoming' },
  { currentTime: '10:00:00.001', incomingTime: '10:00:00.000', expected: 'current' },
  { currentTime: '10:00:00.000', incomingTime: '10:00:00', expected: 'current' },
  { currentTime: '10:00:00.500', incomingTime: '10:00:00', expected: 'current' },
  { currentTime: '10:00:00', incomingTime: '10:00:00.5', expected: 'incoming' },
])(
  'keeps the $expected version for current $currentTime and incoming $incomingTime',
  ({ currentTime, incomingTime, expected }) => {
    const { logEntries } = mergePartial(
      { logEntries: [buildVersion('current', currentTime)] },
      { logEntries: [buildVersion('incoming', incomingTime)] },
    );

    expect(logEntries).toMatchObject([{ notes: expected }]);
  },
);

test('keeps the newest of several incoming records with one id', () => {
  const logEntries = [
    buildVersion('old', '09:00:00'),
    buildVersion('newest', '11:00:00'),
    buildVersion('older', '10:00:00'),
  ];

  expect(mergePartial({}, { logEntries }).logEntries).toMatchObject([{ notes: 'newest' }]);
});

test.each([
  { current: ['Wheat'], incoming: ['wheat'], expected: ['Wheat', 'wheat (2)'] },
  { current: [], incoming: ['Oat', 'Oat', 'Oat'], expected: ['Oat', 'Oat (2)', 'Oat (3)'] },
  { current: ['Oat'], incoming: ['Oat', 'Oat (2)'], expected: ['Oat', 'Oat (3)', 'Oat (2)'] },
])('names designs $expected when $incoming join $current', ({ current, incoming, expected }) => {
  const buildDesigns = (names, idPrefix) =>
    names.map((name, index) => buildDesign({ id: `${idPrefix}-${index}`, name }));

  const { designs } = mergePartial(
    { designs: buildDesigns(current, 'current') },
    { designs: buildDesigns(incoming, 'incoming') },
  );

  expect(designs.map(({ name }) => name)).toEqual(expected);
});

test('adds no suffix when two updated designs swap names', () => {
  const { designs } = mergePartial(
    { designs: [buildDesign({ id: 'a', name: 'Oat' }), buildDesign({ id: 'b', name: 'Rye' })] },
    {
      designs: [
        buildDesign({ id: 'a', name: 'Rye', updatedAt: LATER }),
        buildDesign({ id: 'b', name: 'Oat', updatedAt: LATER }),
      ],
    },
  );

  expect(designs.map(({ name }) => name)).toEqual(['Rye', 'Oat']);
});

describe('the new name of a stone', () => {
  const renamed = { stones: [buildStone({ name: 'North runner', updatedAt: LATER })] };
  const original = { stones: [buildStone()], logEntries: [buildLogEntry({ stoneId: 'stone-1' })] };

  test('is copied to an incoming entry', () => {
    expect(mergePartial(renamed, original).logEntries[0].stoneName).toBe('North runner');
  });

  test('is copied to a current entry', () => {
    expect(mergePartial(original, renamed).logEntries[0].stoneName).toBe('North runner');
  });
});

test('keeps links to an absent stone and proof', () => {
  const logEntries = [buildLogEntry({ stoneId: 'absent', proofId: 'absent' })];

  expect(mergePartial({}, { logEntries }).logEntries).toEqual(logEntries);
});
