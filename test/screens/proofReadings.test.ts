import { screen } from '@testing-library/react-native';

import { buildActiveProof, buildReadings } from '../builders/proofs';
import {
  createProofValues,
  installFakeTimers,
  openProof,
  takeReading,
  takeReadings,
} from '../flows/proof';
import { restartApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

installFakeTimers();

const leaningReadings = buildReadings([0.42, 0.43]);
const partialProof = createProofValues(leaningReadings.slice(0, 3));
const leaningProof = createProofValues(leaningReadings);

test('first use explains the chalk mark, the skirt and the heading', async () => {
  await openProof('flat');

  expect(screen.getByText(/Chalk a mark.*on the skirt.*Keep that heading/)).toBeOnTheScreen();
});

test('a partial proof resumes at its next position after a tab switch', async () => {
  await openProof('flat');
  await takeReading();

  await openTab('Bench');
  await openTab('Proof');

  expect(screen.getByRole('button', { name: 'NE: not taken' })).toBeSelected();
});

test('a partial proof survives a restart', async () => {
  const services = await openProof('flat');
  await takeReadings(2);

  await restartApp(services);
  await openTab('Proof');

  expect(screen.getByText('2 of 8 taken')).toBeOnTheScreen();
});

test('a retake replaces the reading at the tapped position', async () => {
  await openProof('flat', partialProof);

  await pressButton('NE: 0.60°, Near');
  await takeReading();

  expect(screen.getByRole('button', { name: 'NE: 0.14°, Flat' })).toBeOnTheScreen();
});

test('retaking the only failing reading of a finished proof makes it pass', async () => {
  await openProof('flat', createProofValues(buildReadings([0, 0], { S: [2, 0] })));

  await pressButton('S: 2.00°, Off');
  await takeReading();

  expect(screen.getByText('Pass')).toBeOnTheScreen();
});

test('canceling a retake returns to the summary', async () => {
  await openProof('flat', leaningProof);
  await pressButton('S: 0.60°, Near');

  await pressButton('Cancel retake');

  expect(screen.getByRole('heading', { name: 'Out of level' })).toBeOnTheScreen();
});

test.each([
  { isConfirmed: true, expected: '0 of 8 taken' },
  { isConfirmed: false, expected: '3 of 8 taken' },
])(
  'Start again leaves $expected if the confirmation is $isConfirmed',
  async ({ isConfirmed, expected }) => {
    const { confirmAction } = await openProof('flat', partialProof);
    confirmAction.mockResolvedValue(isConfirmed);

    await pressButton('Start again');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('the summary of a lean names its high side', async () => {
  await openProof('flat', leaningProof);

  expect(screen.getByLabelText('High side: NE')).toBeOnTheScreen();
});

test.each([
  { unitSystem: 'inches', expected: 'Rise: about ⅛ in per foot' },
  { unitSystem: 'millimeters', expected: 'Rise: about 10 mm per metre' },
])('the rise is given in $unitSystem', async ({ unitSystem, expected }) => {
  await openProof('flat', { ...leaningProof, settings: { unitSystem, appearance: 'system' } });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('the summary of an uneven stone names the position', async () => {
  await openProof('flat', createProofValues(buildReadings([0, 0], { SE: [0.8, 0] })));

  expect(screen.getByLabelText('Most uneven at: SE')).toBeOnTheScreen();
});

test('an uncalibrated summary gives the maximum tilt but no high side or rise', async () => {
  const activeProof = buildActiveProof({ readings: leaningReadings, calibratedAt: null });

  await openProof('flat', { activeProof });

  expect(screen.getByLabelText('Maximum tilt: 0.60° at N')).toBeOnTheScreen();
  expect(screen.queryByText(/High|Rise/)).not.toBeOnTheScreen();
});
