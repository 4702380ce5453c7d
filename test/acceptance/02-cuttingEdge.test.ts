import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { adjustInput } from '../userActions';

test('a 48 in stone with a 10 in eye, 6 in draft and 10 × 3 furrows shows 1195 in of edge', async () => {
  await renderApp();

  await adjustInput('Harps', 2);
  await adjustInput('Furrows per harp', -1);
  await adjustInput('Draft', 8);

  expect(screen.getByRole('button', { name: 'Cutting edge: 1195 in' })).toBeOnTheScreen();
});
