import { screen } from '@testing-library/react-native';

import { createAcceleration } from '../../dev/fakes/sensorScripts';
import { buildCalibration, buildReadings } from '../builders/proofs';
import { renderLog } from '../flows/log';
import {
  advanceTime,
  completeCalibration,
  createProofValues,
  installFakeTimers,
  openProof,
  takeReading,
  takeReadings,
} from '../flows/proof';
import { pressButton } from '../userActions';

installFakeTimers();

const partialProof = createProofValues(buildReadings([0, 0]).slice(0, 3));

test('a level stone passes under a camera bump if the first choice is followed', async () => {
  const { storage } = await openProof('cameraBump');

  await takeReading();
  await pressButton('Calibrate now');
  await completeCalibration();
  await takeReadings(8);

  expect(storage.readJson('proofSessions')).toMatchObject([{ result: 'pass', isCalibrated: true }]);
});

test('a last reading that is recorded anyway completes an uncalibrated proof', async () => {
  const { accelerometer, storage } = await openProof('flat');
  await takeReadings(7);
  accelerometer.playScript(() => createAcceleration(0.5, 0));

  await takeReading();
  await pressButton('Record anyway');

  expect(storage.readJson('proofSessions')).toMatchObject([
    { result: 'fail', isCalibrated: false },
  ]);
});

test('the offer disappears once the phone is calibrated', async () => {
  await openProof('cameraBump');

  await pressButton('Calibrate this phone first');
  await completeCalibration();

  expect(screen.getByRole('button', { name: 'Record reading' })).toBeOnTheScreen();
  expect(screen.queryByText('Calibrate this phone first')).not.toBeOnTheScreen();
});

test('stores the mean of the two readings with its date', async () => {
  jest.setSystemTime(new Date('2026-05-04T12:00:00Z'));
  const { accelerometer, storage } = await openProof('flat');
  await pressButton('Calibrate');

  accelerometer.playScript(() => createAcceleration(2.3, 0.6));
  await takeReading('Take first reading');
  accelerometer.playScript(() => createAcceleration(1.3, 0.2));
  await takeReading('Take second reading');

  expect(storage.readJson('calibration')).toEqual({
    bias: { pitchDeg: expect.closeTo(1.8), rollDeg: expect.closeTo(0.4) },
    at: expect.stringMatching(/^2026-05-04T12:00/),
  });
});

test('a steep first reading is refused', async () => {
  await openProof('steep');
  await pressButton('Calibrate');

  await takeReading('Take first reading');

  expect(screen.getByRole('alert')).toHaveTextContent(/slopes too much/);
});

test.each([
  { name: 'face-down', acceleration: { x: 0, y: 0, z: -1 }, message: /face down/ },
  { name: 'implausible', acceleration: createAcceleration(8, 0), message: /too large/ },
])(
  'a second reading that is $name keeps the old calibration',
  async ({ acceleration, message }) => {
    const { accelerometer, storage } = await openProof('flat', { calibration: buildCalibration() });
    await pressButton('Calibrate');
    accelerometer.playScript(() => createAcceleration(5, 0));
    await takeReading('Take first reading');

    accelerometer.playScript(() => acceleration);
    await takeReading('Take second reading');
    await advanceTime();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(storage.readJson('calibration')).toEqual(buildCalibration());
  },
);

test('calibrating during a proof restarts its readings', async () => {
  await openProof('flat', partialProof);

  await pressButton('Calibrate');
  await completeCalibration();

  expect(screen.getByText('0 of 8 taken')).toBeOnTheScreen();
});

test('declining to restart the readings stays on the proof', async () => {
  const { confirmAction } = await openProof('flat', partialProof);
  confirmAction.mockResolvedValue(false);

  await pressButton('Calibrate');

  expect(screen.getByText('3 of 8 taken')).toBeOnTheScreen();
});

describe('in Settings', () => {
  async function renderSettings(storedValues) {
    const services = await renderLog(storedValues);
    await pressButton('Settings');
    return services;
  }

  test('calibrating shows its date', async () => {
    jest.setSystemTime(new Date(2026, 4, 4, 12));
    await renderSettings({});

    await pressButton('Calibrate the level, Not calibrated');
    await completeCalibration();

    expect(screen.getByText('Calibrated on 4 May 2026')).toBeOnTheScreen();
  });

  test.each([
    { name: 'a confirmed reset removes', isConfirmed: true, expected: null },
    { name: 'a canceled reset keeps', isConfirmed: false, expected: buildCalibration() },
  ])('$name the calibration', async ({ isConfirmed, expected }) => {
    const { confirmAction, storage } = await renderSettings({ calibration: buildCalibration() });
    confirmAction.mockResolvedValue(isConfirmed);

    await pressButton('Reset calibration');

    expect(storage.readJson('calibration')).toEqual(expected);
  });

  test('a reset during a proof warns that its readings will be cleared', async () => {
    const { confirmAction } = await renderSettings(partialProof);

    await pressButton('Reset calibration');

    expect(confirmAction.mock.lastCall[0].message).toContain('The 3 readings');
  });
});
