import { screen } from '@testing-library/react-native';

import { buildDesignParams } from '../builders/designs';
import { buildLogEntry } from '../builders/logEntries';
import { deleteRow, renderLog } from '../flows/log';
import { pressButton } from '../userActions';

const entry = buildLogEntry({
  params: buildDesignParams(),
  hoursSinceLast: 410,
  tools: ['Mill bill'],
  notes: 'Glazed skirt',
});

describe('deleting the only entry', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderLog({ logEntries: [entry] }));
    await deleteRow(/^Wheat runner,/);
  });

  test('shows the empty state', () => {
    expect(screen.getByText('No dressings yet')).toBeOnTheScreen();
  });

  test('removes it from storage', () => {
    expect(storage.readJson('logEntries')).toEqual([]);
  });

  test('then Undo lists it again', async () => {
    await pressButton('Undo');

    expect(screen.getByText('Wheat runner')).toBeOnTheScreen();
  });

  test('then Undo stores it unchanged', async () => {
    await pressButton('Undo');

    expect(storage.readJson('logEntries')).toEqual([entry]);
  });
});
