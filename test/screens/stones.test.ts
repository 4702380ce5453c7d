import { screen } from '@testing-library/react-native';

import { buildLogEntry } from '../builders/logEntries';
import { buildMillingSession, buildStone } from '../builders/stones';
import { addStone, pressBack, pressSaveTwice, renderLog } from '../flows/log';
import { enterText, pressButton, selectOption } from '../userActions';

async function selectUnits(name) {
  await pressButton('Settings');
  await selectOption(name);
  await pressBack();
}

async function openStoneForm(name) {
  await pressButton('Stones');
  await pressButton(name);
  await pressButton('Edit');
}

describe('a new stone', () => {
  let services;

  beforeEach(async () => {
    services = await renderLog();
    await pressButton('Stones');
    await pressButton('Add stone');
    await enterText('Name', 'Hand quern');
    await enterText('Diameter', '14,5');
  });

  test('is stored with every field', async () => {
    await selectOption('Bed');
    await selectOption('Peak grit');

    await pressButton('Save');

    expect(services.storage.readJson('stones')).toMatchObject([
      { name: 'Hand quern', role: 'bed', stoneType: 'peakGrit', diameterIn: 14.5 },
    ]);
  });

  test('is listed once after a double tap on Save', async () => {
    await pressSaveTwice();

    expect(screen.getAllByText('Hand quern')).toHaveLength(1);
  });

  test('is not discarded without a question', async () => {
    services.confirmAction.mockResolvedValue(false);

    await pressBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hand quern');
  });
});

describe('a 1,200 mm stone that is opened in inches', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderLog());
    await selectUnits('Millimetres');
    await pressButton('Stones');
    await addStone('Wheat runner', '1,200');
    await pressBack();
    await selectUnits('Inches');
    await openStoneForm(/^Wheat runner,/);
  });

  test('shows its diameter in inches', () => {
    expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('47.24');
  });

  test('is still exactly 1,200 mm after it is renamed', async () => {
    await enterText('Name', 'Rye runner');

    await pressButton('Save');

    expect(storage.readJson('stones')).toMatchObject([
      { name: 'Rye runner', diameterIn: 1200 / 25.4 },
    ]);
  });

  test('takes an edited diameter in inches', async () => {
    await enterText('Diameter', '47.25');

    await pressButton('Save');

    expect(storage.readJson('stones')).toMatchObject([{ diameterIn: 47.25 }]);
  });
});

describe('the confirmation of a deletion', () => {
  let services;

  beforeEach(async () => {
    services = await renderLog({
      stones: [buildStone(), buildStone({ id: 'stone-2', name: 'Wheat bed' })],
      logEntries: ['a', 'b'].map((id) => buildLogEntry({ id, stoneId: 'stone-1' })),
      millingSessions: [
        buildMillingSession({ id: 'unshared', hours: 6.5 }),
        buildMillingSession({ id: 'shared', hours: 40, stoneIds: ['stone-1', 'stone-2'] }),
      ],
    });
    services.confirmAction.mockResolvedValue(false);
    await openStoneForm(/^Wheat runner,/);
    await pressButton('Delete stone');
  });

  test('says what is kept and what is deleted', () => {
    expect(services.confirmAction.mock.lastCall[0].message).toBe(
      '2 dressings in the Log will keep its name. The 6.5 hours recorded for this stone alone will be deleted with it. Stones that ran with it keep their hours. This cannot be undone.',
    );
  });

  test('keeps the stone if it is cancelled', () => {
    expect(services.storage.readJson('stones')).toHaveLength(2);
  });
});
