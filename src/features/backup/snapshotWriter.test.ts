import {
  BACKUP_V1_TEXT,
  createServicesWithSnapshot,
  launchApp,
  listToastMessages,
} from '../../../test/backupHarness';
import { buildStone } from '../../../test/builders/stones';
import { loadStores } from '../../stores';

function addStone(stores, id) {
  return stores.stones.getState().upsertRecord(buildStone({ id }));
}

function listSnapshotStoneIds(backupFiles) {
  return JSON.parse(backupFiles.snapshot).collections.stones.map(({ id }) => id);
}

afterEach(() => jest.useRealTimers());

test('writes changes that an earlier run left out of the snapshot', async () => {
  const { stores, backupFiles } = await launchApp({ stones: [buildStone({ id: 'earlier' })] });

  await stores.saveSnapshot();

  expect(listSnapshotStoneIds(backupFiles)).toEqual(['earlier']);
});

test('does not write again without a change', async () => {
  const { stores, backupFiles } = await launchApp();
  await stores.saveSnapshot();
  const writeSnapshot = jest.spyOn(backupFiles, 'writeSnapshot');

  await stores.saveSnapshot();

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('writes the newest state last when an earlier write is slow', async () => {
  const { stores, backupFiles } = await launchApp();
  jest.useFakeTimers();
  jest.spyOn(backupFiles, 'writeSnapshot').mockImplementationOnce(async (text) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    backupFiles.snapshot = text;
  });
  stores.saveSnapshot();
  await jest.advanceTimersByTimeAsync(1);
  await addStone(stores, 'new');

  stores.saveSnapshot();
  await jest.runAllTimersAsync();

  expect(listSnapshotStoneIds(backupFiles)).toEqual(['new']);
});

describe('a failed write', () => {
  let stores;
  let backupFiles;

  beforeEach(async () => {
    ({ stores, backupFiles } = await launchApp({ stones: [buildStone()] }));
    jest.spyOn(backupFiles, 'writeSnapshot').mockRejectedValueOnce(new Error('No space'));
    await stores.saveSnapshot();
  });

  test('is reported', () => {
    expect(listToastMessages(stores)).toEqual([
      'Raddle could not update its safety copy. The phone may be out of space.',
    ]);
  });

  test('is retried without a further change', async () => {
    await stores.saveSnapshot();

    expect(listSnapshotStoneIds(backupFiles)).toEqual(['stone-1']);
  });

  test('is no longer reported once a retry succeeds', async () => {
    await stores.saveSnapshot();

    expect(listToastMessages(stores)).toEqual([]);
  });
});

describe('an unfinished recovery', () => {
  let services;
  let stores;

  beforeEach(async () => {
    services = createServicesWithSnapshot(BACKUP_V1_TEXT);
    services.storage.limitWrites(3);
    stores = await loadStores(services);
    await addStone(stores, 'new');
  });

  test('keeps the snapshot from being overwritten', async () => {
    await stores.saveSnapshot();

    expect(services.backupFiles.snapshot).toBe(BACKUP_V1_TEXT);
  });

  test('lets the snapshot be updated once storage accepts writes', async () => {
    services.storage.limitWrites(Infinity);

    await stores.saveSnapshot();

    expect(listSnapshotStoneIds(services.backupFiles)).toEqual(['stone-1', 'stone-2', 'new']);
  });
});
