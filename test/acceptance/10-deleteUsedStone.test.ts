import { screen } from '@testing-library/react-native';

import { buildLogEntry } from '../builders/logEntries';
import { buildStone } from '../builders/stones';
import { pressBack, renderLog } from '../flows/log';
import { pressButton } from '../userActions';

describe('deleting a stone that an entry uses', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderLog({
      stones: [buildStone()],
      logEntries: [buildLogEntry({ stoneId: 'stone-1' })],
    }));
    await pressButton('Stones');
    await pressButton(/^Wheat runner,/);
    await pressButton('Edit');
    await pressButton('Delete stone');
  });

  test('returns to an empty Stones list', async () => {
    expect(await screen.findByText('No stones yet')).toBeOnTheScreen();
  });

  test('leaves the name of the stone on the entry', async () => {
    await pressBack();

    expect(screen.getByRole('button', { name: /^Wheat runner, 1 Mar 2026/ })).toBeOnTheScreen();
  });

  test('sets the stoneId of the entry to null', () => {
    expect(storage.readJson('logEntries')).toMatchObject([{ stoneId: null }]);
  });
});
