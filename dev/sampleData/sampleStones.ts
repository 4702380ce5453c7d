import { buildMillingSession, buildStone } from '../../test/builders/stones';

export const WHEAT_RUNNER = buildStone({ id: 'sample-stone-wheat-runner', name: 'Wheat runner' });
export const WHEAT_BED = buildStone({
  id: 'sample-stone-wheat-bed',
  name: 'Wheat bed',
  role: 'bed',
});
export const BARLEY_RUNNER = buildStone({
  id: 'sample-stone-barley-runner',
  name: 'Barley runner',
  stoneType: 'peakGrit',
  diameterIn: 54,
});
export const BLUE_STONE = buildStone({
  id: 'sample-stone-blue',
  name: 'Old blue stone',
  role: 'bed',
  stoneType: 'cullin',
  diameterIn: 42,
});

/** With SAMPLE_ENTRIES and SAMPLE_MILLING_SESSIONS, these include a stone in every wear status. */
export const SAMPLE_STONES = [
  WHEAT_RUNNER,
  WHEAT_BED,
  BARLEY_RUNNER,
  BLUE_STONE,
  buildStone({
    id: 'sample-stone-spare',
    name: 'Spare runner',
    stoneType: 'composite',
    diameterIn: 36,
  }),
];

const WHEAT_PAIR_IDS = [WHEAT_RUNNER.id, WHEAT_BED.id];

export const SAMPLE_MILLING_SESSIONS = [
  { date: '2026-06-14', hours: 42, stoneIds: [BLUE_STONE.id] },
  { date: '2026-09-30', hours: 140, stoneIds: [BARLEY_RUNNER.id] },
  { date: '2026-11-30', hours: 115, stoneIds: [BARLEY_RUNNER.id] },
  { date: '2026-11-28', hours: 96, stoneIds: WHEAT_PAIR_IDS },
  { date: '2026-12-12', hours: 118, stoneIds: WHEAT_PAIR_IDS },
  { date: '2026-12-23', hours: 103.5, stoneIds: WHEAT_PAIR_IDS },
  { date: '2026-12-30', hours: 12.5, stoneIds: WHEAT_PAIR_IDS },
].map((fields, index) => buildMillingSession({ id: `sample-session-${index}`, ...fields }));
