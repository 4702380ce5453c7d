import { screen } from '@testing-library/react-native';

import {
  createProofValues,
  installFakeTimers,
  openProof,
  takeReading,
  takeReadings,
} from '../flows/proof';
import { pressButton } from '../userActions';

installFakeTimers();

test('a phone tilted by 2° reads Off', async () => {
  await openProof('tilted');

  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('a reading at 2° is recorded as Off', async () => {
  await openProof('tilted', createProofValues([]));

  await takeReading();

  expect(screen.getByRole('button', { name: 'N: 2.00°, Off' })).toBeOnTheScreen();
});

test('eight readings at 2° fail on a fresh install', async () => {
  await openProof('tilted');

  await takeReading();
  await pressButton('Record anyway');
  await takeReadings(7);

  expect(screen.getByText('Fail')).toBeOnTheScreen();
});
