import { fireEvent, screen } from '@testing-library/react-native';

import { buildDesignParams } from '../builders/designs';
import { buildLogEntry } from '../builders/logEntries';
import { buildMillingSession, buildStone } from '../builders/stones';
import { pickDate, pressSaveTwice, renderLog, startEntry } from '../flows/log';
import { enterText, pressButton } from '../userActions';

const storedValues = {
  stones: [buildStone(), buildStone({ id: 'stone-2', name: 'Wheat bed', role: 'bed' })],
  logEntries: [buildLogEntry({ stoneId: 'stone-1', date: '2025-03-01', hoursSinceLast: 390 })],
  millingSessions: [
    buildMillingSession({ id: 'april', date: '2025-04-01', hours: 300 }),
    buildMillingSession({ id: 'may', date: '2025-05-01', hours: 30 }),
  ],
};

async function renderStoneDetail(changedValues = {}) {
  const services = await renderLog({ ...storedValues, ...changedValues });
  await pressButton('Stones');
  await pressButton(/^Wheat runner,/);
  return services;
}

const getHoursInput = () => screen.getByLabelText('Hours since last');

test.each([
  /^Wheat runner, .*, About 60 hours left, Due soon$/,
  /^Wheat bed, .*, No dressing logged$/,
])('the Stones list has the row %s', async (name) => {
  await renderLog(storedValues);

  await pressButton('Stones');

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  {
    overrides: { hoursSinceLast: 390 },
    text: 'This stone usually lasts 390 hours, going by 1 logged dressing.',
  },
  {
    overrides: { params: buildDesignParams() },
    text: 'Its last design should last about 390 hours, by the Bench’s estimate.',
  },
  { overrides: {}, text: 'French burr typically lasts 400 hours.' },
])('names the source of the expected life: $text', async ({ overrides, text }) => {
  await renderStoneDetail({ logEntries: [buildLogEntry({ stoneId: 'stone-1', ...overrides })] });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('describes the chart of intervals', async () => {
  await renderStoneDetail();

  expect(screen.getByRole('img', { name: 'Bar chart: 390 hours to 1 Mar 2025' })).toBeOnTheScreen();
});

describe('milling hours', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderStoneDetail());
  });

  test('are stored for a pair in one session', async () => {
    await pressButton('Add milling hours');
    await pickDate('2025-06-01');
    await enterText('Hours run', '7,5');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Wheat bed' }));

    await pressButton('Save');

    expect(storage.readJson('millingSessions').slice(2)).toMatchObject([
      { date: '2025-06-01', hours: 7.5, stoneIds: ['stone-1', 'stone-2'] },
    ]);
  });

  test('are counted once after a double tap on Save', async () => {
    await pressButton('Add milling hours');
    await enterText('Hours run', '60');

    await pressSaveTwice();

    expect(screen.getByText('390 hours run since its last dressing.')).toBeOnTheScreen();
  });

  test('are no longer counted once deleted', async () => {
    await pressButton('Delete 30 hours on 1 May 2025');

    expect(screen.getByText('300 hours run since its last dressing.')).toBeOnTheScreen();
  });

  test('are restored unchanged by Undo', async () => {
    await pressButton('Delete 30 hours on 1 May 2025');

    await pressButton('Undo');

    expect(storage.readJson('millingSessions')).toEqual(storedValues.millingSessions);
  });
});

test('“Show earlier” lists sessions beyond the latest three', async () => {
  await renderStoneDetail({
    millingSessions: ['a', 'b', 'c', 'd'].map((id) => buildMillingSession({ id })),
  });

  await pressButton('Show earlier');

  expect(screen.getAllByText('6 hours')).toHaveLength(4);
});

describe('the hours of an entry', () => {
  test('are prefilled when it is started from its stone', async () => {
    await renderStoneDetail();

    await pressButton('Add dressing');

    expect(getHoursInput()).toHaveDisplayValue('330');
  });

  test('follow the date', async () => {
    await renderLog(storedValues);
    await startEntry('Wheat runner');

    await pickDate('2025-04-15');

    expect(getHoursInput()).toHaveDisplayValue('300');
  });

  test('are cleared when the stone changes to one with no hours', async () => {
    await renderLog(storedValues);
    await startEntry('Wheat runner');

    await enterText('Stone', 'Wheat bed');

    expect(getHoursInput()).toHaveDisplayValue('');
  });

  test('are not replaced once the user has typed them', async () => {
    await renderLog(storedValues);
    await startEntry('Wheat runner');
    await enterText('Hours since last', '345');

    await pickDate('2025-04-15');

    expect(getHoursInput()).toHaveDisplayValue('345');
  });

  test('are not prefilled in an edit', async () => {
    await renderLog({ ...storedValues, logEntries: [buildLogEntry({ stoneName: 'Unnamed' })] });
    await pressButton(/^Unnamed,/);

    await enterText('Stone', 'Wheat runner');

    expect(getHoursInput()).toHaveDisplayValue('');
  });
});
