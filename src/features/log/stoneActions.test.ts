import { buildLogEntry } from '../../../test/builders/logEntries';
import { buildMillingSession, buildStone } from '../../../test/builders/stones';
import { loadLogStores } from '../../../test/logStores';
import { deleteStone, saveStone } from './stoneActions';

const NOW = '2026-06-01T09:00:00.000Z';
const runner = buildStone({ id: 'runner' });
const bed = buildStone({ id: 'bed' });
const runnerEntry = buildLogEntry({ id: 'runner-entry', stoneId: 'runner' });
const bedEntry = buildLogEntry({ id: 'bed-entry', stoneId: 'bed' });
const runnerSession = buildMillingSession({ id: 'runner-session', stoneIds: ['runner'] });
const bedSession = buildMillingSession({ id: 'bed-session', stoneIds: ['bed'] });
const pairSession = buildMillingSession({ id: 'pair-session', stoneIds: ['bed', 'runner'] });

let stores, storage;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  ({ stores, storage } = await loadLogStores({
    stones: [runner, bed],
    logEntries: [runnerEntry, bedEntry],
    millingSessions: [runnerSession, bedSession, pairSession],
  }));
});
afterEach(() => jest.useRealTimers());

test('renaming a stone renames its entries', async () => {
  await saveStone(stores, 'runner', { ...runner, name: 'Rye runner' });

  expect(storage.readJson('logEntries')).toEqual([
    { ...runnerEntry, stoneName: 'Rye runner', updatedAt: NOW },
    bedEntry,
  ]);
});

test('editing a stone keeps createdAt and sets updatedAt', async () => {
  await saveStone(stores, 'runner', { ...runner, diameterIn: 50 });

  expect(storage.readJson('stones')).toEqual([{ ...runner, diameterIn: 50, updatedAt: NOW }, bed]);
});

describe('deleting a stone', () => {
  test('unlinks its entries', async () => {
    await deleteStone(stores, 'runner');

    expect(storage.readJson('logEntries')).toEqual([
      { ...runnerEntry, stoneId: null, updatedAt: NOW },
      bedEntry,
    ]);
  });

  test('keeps only the hours of other stones', async () => {
    await deleteStone(stores, 'runner');

    expect(storage.readJson('millingSessions')).toEqual([
      bedSession,
      { ...pairSession, stoneIds: ['bed'], updatedAt: NOW },
    ]);
  });

  test('writes the stones last', async () => {
    const setItem = jest.spyOn(storage, 'setItem');

    await deleteStone(stores, 'runner');

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'logEntries',
      'millingSessions',
      'stones',
    ]);
  });

  test('keeps the stone if its entries cannot be written', async () => {
    storage.failNextCall('setItem');

    await deleteStone(stores, 'runner');

    expect(storage.readJson('stones')).toEqual([runner, bed]);
  });

  test('unlinks the stored entries on a second attempt after a failed write', async () => {
    storage.failNextCall('setItem');
    await deleteStone(stores, 'runner');

    await deleteStone(stores, 'runner');

    expect(storage.readJson('logEntries').map(({ stoneId }) => stoneId)).toEqual([null, 'bed']);
  });
});
