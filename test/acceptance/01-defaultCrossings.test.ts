import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

test('10 harps of 3 furrows show 900 crossings per turn', async () => {
  await renderApp();

  await pressButton('Increase Harps');
  await pressButton('Increase Harps');
  await pressButton('Decrease Furrows per harp');

  expect(screen.getByRole('button', { name: 'Crossings: 900 per turn' })).toBeOnTheScreen();
});
