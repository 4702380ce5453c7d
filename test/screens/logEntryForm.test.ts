import { fireEvent, screen } from '@testing-library/react-native';

import { buildLogEntry } from '../builders/logEntries';
import { buildStone } from '../builders/stones';
import { pickDate, pressSaveTwice, renderLog, startEntry } from '../flows/log';
import { enterText, pressButton, selectOption } from '../userActions';

test('stores what was entered', async () => {
  const { storage } = await renderLog();
  await startEntry('  Wheat bed ');
  await pickDate('2025-11-14');
  await enterText('Hours since last', '12,5');
  await selectOption('Cracking');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Mill bill' }));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Thrift' }));
  await enterText('Notes', 'Glazed <skirt>\n"north"');

  await pressButton('Save');

  expect(storage.readJson('logEntries')).toMatchObject([
    {
      stoneName: 'Wheat bed',
      date: '2025-11-14',
      hoursSinceLast: 12.5,
      kind: 'cracking',
      tools: ['Mill bill', 'Thrift'],
      notes: 'Glazed <skirt>\n"north"',
    },
  ]);
});

test.each([
  { label: 'Stone', text: ' ', message: 'Enter a name.' },
  { label: 'Stone', text: 'x'.repeat(61), message: 'Keep the name to 60 characters or fewer.' },
  {
    label: 'Hours since last',
    text: '1,200',
    message: '“1,200” could mean 1.2 or 1200. Type one of those.',
  },
  {
    label: 'Notes',
    text: 'x'.repeat(2001),
    message: 'Keep the notes to 2000 characters or fewer.',
  },
])('refuses $label with the message $message', async ({ label, text, message }) => {
  await renderLog();
  await startEntry('Wheat bed');
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('clears an error as soon as its field is corrected', async () => {
  await renderLog();
  await startEntry('');
  await pressButton('Save');

  await enterText('Stone', 'W');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a double tap on Save makes one entry', async () => {
  const { storage } = await renderLog();
  await startEntry('Wheat bed');

  await pressSaveTwice();

  expect(storage.readJson('logEntries')).toHaveLength(1);
});

test('an edit changes no other field', async () => {
  const entry = buildLogEntry({ hoursSinceLast: 1200, tools: ['Chisel'], proofId: 'deleted' });
  const { storage } = await renderLog({ logEntries: [entry] });
  await pressButton(/^Wheat runner,/);
  await enterText('Notes', 'Edited');

  await pressButton('Save');

  expect(storage.readJson('logEntries')).toEqual([
    { ...entry, notes: 'Edited', updatedAt: expect.any(String) },
  ]);
});

test('the delete button returns to the list without the entry', async () => {
  await renderLog({ logEntries: [buildLogEntry()] });
  await pressButton(/^Wheat runner,/);

  await pressButton('Delete dressing');

  expect(screen.getByText('No dressings yet')).toBeOnTheScreen();
});

test('a save over the size limit keeps the form open with its text', async () => {
  await renderLog({ logEntries: [buildLogEntry({ tools: ['x'.repeat(1_900_000)] })] });
  await startEntry('Wheat bed');

  await pressButton('Save');

  expect(screen.getByLabelText('Stone')).toHaveDisplayValue('Wheat bed');
});

test('a failed write lists the entry', async () => {
  const { storage } = await renderLog();
  await startEntry('Wheat bed');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Wheat bed,/ })).toBeOnTheScreen();
});

describe('the stone of an entry', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderLog({ stones: [buildStone()] }));
    await pressButton('New dressing');
  });

  test('is linked by picking a saved stone', async () => {
    await pressButton('Saved stones');
    await pressButton(/^Wheat runner,/);

    await pressButton('Save');

    expect(storage.readJson('logEntries')).toMatchObject([
      { stoneId: 'stone-1', stoneName: 'Wheat runner' },
    ]);
  });

  test('is linked by typing the name of a saved stone', async () => {
    await enterText('Stone', 'wheat  RUNNER ');

    await pressButton('Save');

    expect(storage.readJson('logEntries')).toMatchObject([
      { stoneId: 'stone-1', stoneName: 'Wheat runner' },
    ]);
  });

  test('is unlinked by typing another name', async () => {
    await enterText('Stone', 'Wheat runner');
    await enterText('Stone', 'Wheat runner 2');

    await pressButton('Save');

    expect(storage.readJson('logEntries')).toMatchObject([
      { stoneId: null, stoneName: 'Wheat runner 2' },
    ]);
  });

  test('can be created without losing the form', async () => {
    await enterText('Stone', 'Rye bed');
    await enterText('Notes', 'Typed first');
    await pressButton('Saved stones');
    await pressButton('New stone');
    await enterText('Diameter', '42');
    await pressButton('Save');

    await pressButton('Save');

    expect(storage.readJson('logEntries')).toMatchObject([
      { stoneId: storage.readJson('stones')[1].id, stoneName: 'Rye bed', notes: 'Typed first' },
    ]);
  });
});
