import { screen } from '@testing-library/react-native';

import { pickDate, renderLog } from '../flows/log';
import { enterText, pressButton } from '../userActions';

test('an empty Log shows the empty state', async () => {
  await renderLog();

  expect(screen.getByText('No dressings yet')).toBeOnTheScreen();
});

describe('saving an entry with a future date', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderLog());
    await pressButton('Add dressing');
    await enterText('Stone', 'Wheat runner');
    await pickDate('2999-03-09');
    await pressButton('Save');
  });

  test('shows an error', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent('The date cannot be in the future.');
  });

  test('stores no entry', () => {
    expect(storage.readJson('logEntries')).toBeNull();
  });

  test('lists the entry once the date is fixed', async () => {
    await pickDate('2025-03-09');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', {
        name: 'Wheat runner, 9 Mar 2025 · Full dress, No proof',
      }),
    ).toBeOnTheScreen();
  });
});
