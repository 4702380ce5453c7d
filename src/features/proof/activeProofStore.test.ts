import {
  buildActiveProof,
  buildCalibration,
  buildReading,
  buildReadings,
} from '../../../test/builders/proofs';
import { createTestServices } from '../../../test/testServices';
import { loadStores } from '../../stores';
import { findNextPosition } from './activeProof';

const levelReadings = buildReadings([0, 0]);
const laterCalibration = buildCalibration({ at: '2026-04-01T12:00:00.000Z' });

function loadWithReadings(readings, calibration = buildCalibration()) {
  return loadStores(
    createTestServices({ calibration, activeProof: buildActiveProof({ readings }) }),
  );
}

test('seven readings store no session', async () => {
  const stores = await loadWithReadings(levelReadings.slice(0, 6));

  stores.activeProof.getState().addReading(buildReading('W', [0, 0]));

  expect(stores.proof.getState().records).toEqual([]);
});

test('the eighth reading stores a session', async () => {
  const stores = await loadWithReadings(levelReadings.slice(0, 7));

  stores.activeProof.getState().addReading(buildReading('NW', [0.3, 0.4]));

  expect(stores.proof.getState().records).toMatchObject([
    { result: 'fail', maxTiltDeg: 0.5, isCalibrated: true },
  ]);
});

test('a complete proof whose session was not written is stored at launch', async () => {
  const stores = await loadWithReadings(levelReadings);

  expect(stores.proof.getState().records).toMatchObject([{ id: 'active-proof', result: 'pass' }]);
});

test('a retake after completion adds a session and leaves the first unchanged', async () => {
  const stores = await loadWithReadings(levelReadings);

  stores.activeProof.getState().addReading(buildReading('E', [2, 0]));

  expect(stores.proof.getState().records).toMatchObject([
    { id: 'active-proof', result: 'pass', readings: levelReadings },
    { result: 'fail' },
  ]);
});

test.each([
  { change: 'a new calibration', calibration: laterCalibration },
  { change: 'a reset', calibration: null },
])('$change clears the readings', async ({ calibration }) => {
  const stores = await loadWithReadings(levelReadings.slice(0, 3));

  await stores.calibration.getState().saveCalibration(calibration);

  expect(stores.activeProof.getState().activeProof.readings).toEqual([]);
});

test('readings from another calibration are not resumed at launch', async () => {
  const stores = await loadWithReadings(levelReadings.slice(0, 3), laterCalibration);

  expect(stores.activeProof.getState().activeProof.readings).toEqual([]);
});

test.each([
  { takenPositions: [], expected: 'N' },
  { takenPositions: ['S'], expected: 'SW' },
  { takenPositions: ['N', 'NW'], expected: 'NE' },
  { takenPositions: ['NE', 'E', 'N'], expected: 'SE' },
])('the position after $takenPositions is $expected', ({ takenPositions, expected }) => {
  const readings = takenPositions.map((position) => buildReading(position, [0, 0]));

  expect(findNextPosition(readings)).toBe(expected);
});
