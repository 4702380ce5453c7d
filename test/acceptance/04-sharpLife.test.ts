import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { adjustInput, selectOption } from '../userActions';

async function selectPeakGrit() {
  await selectOption('Stone');
  await selectOption('Peak grit');
}

test('the default French burr lasts 390 hours', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Sharp life: 390 hours' })).toBeOnTheScreen();
});

test('Peak grit lowers the sharp life to 250 hours', async () => {
  await renderApp();

  await selectPeakGrit();

  expect(screen.getByRole('button', { name: 'Sharp life: 250 hours' })).toBeOnTheScreen();
});

test('a deeper skirt raises the sharp life of Peak grit to 280 hours', async () => {
  await renderApp();
  await selectPeakGrit();

  await selectOption('Furrow');
  await adjustInput('Skirt depth', 1);

  expect(screen.getByRole('button', { name: 'Sharp life: 280 hours' })).toBeOnTheScreen();
});
