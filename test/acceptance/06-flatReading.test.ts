import { screen } from '@testing-library/react-native';

import { installFakeTimers, openProof, takeReadings } from '../flows/proof';

installFakeTimers();

test('a phone on a level table reads Flat', async () => {
  await openProof('flat');

  expect(screen.getByText('Flat')).toBeOnTheScreen();
});

test('the haptic fires once during a whole proof on a level table', async () => {
  const { haptics } = await openProof('flat');

  await takeReadings(8);

  expect(haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('eight readings on a level table pass', async () => {
  await openProof('flat');

  await takeReadings(8);

  expect(screen.getByText('Pass')).toBeOnTheScreen();
});
