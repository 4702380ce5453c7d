import { screen } from '@testing-library/react-native';

import { buildLogEntry } from '../builders/logEntries';
import { buildProofSession } from '../builders/proofs';
import { deleteRow, renderLog } from '../flows/log';

const proofSessions = [
  buildProofSession({ id: 'pass' }),
  buildProofSession({ id: 'fail', result: 'fail' }),
  buildProofSession({ id: 'uncalibrated', isCalibrated: false }),
];

test.each([
  [{ proofId: 'pass', hoursSinceLast: 410 }, '410 hours since last, Pass'],
  [{ proofId: 'fail', hoursSinceLast: 0 }, '0 hours since last, Fail'],
  [{ proofId: 'uncalibrated' }, 'Pass, Not calibrated'],
  [{ proofId: 'deleted', stoneId: 'deleted' }, 'No proof'],
])('the row of an entry with %j ends with %j', async (overrides, expected) => {
  await renderLog({ proofSessions, logEntries: [buildLogEntry(overrides)] });

  expect(
    screen.getByRole('button', { name: `Wheat runner, 1 Mar 2026 · Full dress, ${expected}` }),
  ).toBeOnTheScreen();
});

test('each of two deleted entries has its own Undo', async () => {
  await renderLog({
    logEntries: [buildLogEntry(), buildLogEntry({ id: 'entry-2', stoneName: 'Wheat bed' })],
  });

  await deleteRow(/^Wheat runner,/);
  await deleteRow(/^Wheat bed,/);

  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(2);
});
