import {
  BACKUP_V1_TEXT,
  createServicesWithSnapshot,
  launchApp,
  listToastMessages,
  loadCollections,
} from '../../../test/backupHarness';
import { buildBackupText } from '../../../test/builders/backups';
import { buildActiveProof, buildReadings } from '../../../test/builders/proofs';
import { buildStone } from '../../../test/builders/stones';
import { createIndexes } from '../../shared/math';
import { loadStores } from '../../stores';
import { serializeBackup } from './serializeBackup';

const snapshot = JSON.parse(BACKUP_V1_TEXT);

/** Has the effect on storage of a launch that is killed after writeCount writes. */
async function interruptLaunch(services, writeCount) {
  services.storage.limitWrites(writeCount);
  await Promise.allSettled([loadStores(services)]);
  services.storage.limitWrites(Infinity);
}

test('a first launch reports nothing', async () => {
  expect(listToastMessages((await launchApp()).stores)).toEqual([]);
});

test.each([
  ['intact storage', { schemaVersion: 1 }],
  ['a corrupt calibration', { schemaVersion: 1, calibration: '{' }],
])('a launch with %s does not read the snapshot', async (_description, storedValues) => {
  const services = createServicesWithSnapshot(BACKUP_V1_TEXT, storedValues);
  const readSnapshot = jest.spyOn(services.backupFiles, 'readSnapshot');

  await loadStores(services);

  expect(readSnapshot).not.toHaveBeenCalled();
});

describe('storage with no schemaVersion', () => {
  let services;

  beforeEach(() => {
    services = createServicesWithSnapshot(BACKUP_V1_TEXT);
  });

  test('gets schemaVersion last', async () => {
    const setItem = jest.spyOn(services.storage, 'setItem');

    await loadStores(services);

    expect(setItem).toHaveBeenLastCalledWith('schemaVersion', '1');
  });

  test.each(createIndexes(14))(
    'is fully recovered after a kill at write %i',
    async (writeCount) => {
      await interruptLaunch(services, writeCount);

      const stores = await loadStores(services);

      expect(JSON.parse(serializeBackup(stores, snapshot.createdAt))).toEqual(snapshot);
    },
  );

  test('has every record in memory even if no write succeeds', async () => {
    services.storage.limitWrites(0);

    expect(await loadCollections(services)).toEqual(snapshot.collections);
  });

  test('keeps a record that was saved during an unfinished recovery', async () => {
    await services.storage.setItem('stones', JSON.stringify([buildStone({ id: 'new' })]));

    const { stones } = await loadCollections(services);

    expect(stones.map(({ id }) => id)).toEqual(['new', 'stone-1', 'stone-2']);
  });

  test('is not reported again at the next launch', async () => {
    await loadStores(services);

    expect(listToastMessages(await loadStores(services))).toEqual([]);
  });
});

describe('a collection whose whole value is corrupt', () => {
  let services;

  beforeEach(() => {
    services = createServicesWithSnapshot(BACKUP_V1_TEXT, {
      schemaVersion: 1,
      designs: [],
      proofSessions: '[{"id":"trunc',
    });
  });

  test.each(createIndexes(7))('is recovered after a kill at write %i', async (writeCount) => {
    await interruptLaunch(services, writeCount);

    await loadStores(services);

    expect(services.storage.readJson('proofSessions')).toEqual(snapshot.collections.proofSessions);
  });

  test('does not bring back records that were deleted from another collection', async () => {
    expect((await loadCollections(services)).designs).toEqual([]);
  });

  test('is recovered only once', async () => {
    const stores = await loadStores(services);

    await stores.proof.getState().replaceRecords([]);

    expect((await loadCollections(services)).proofSessions).toEqual([]);
  });

  test('keeps a record that another store adds during the load', async () => {
    const activeProof = buildActiveProof({ readings: buildReadings([0, 0]) });
    await services.storage.setItem('activeProof', JSON.stringify(activeProof));

    const { proofSessions } = await loadCollections(services);

    expect(proofSessions.map(({ id }) => id)).toEqual(['active-proof', 'proof-1', 'proof-2']);
  });
});

test('a corrupt single value is recovered', async () => {
  const services = createServicesWithSnapshot(BACKUP_V1_TEXT, { schemaVersion: 1, settings: '{' });

  await loadStores(services);

  expect(services.storage.readJson('settings')).toEqual({
    unitSystem: 'millimeters',
    appearance: 'dark',
  });
});

describe.each([
  { problem: 'is truncated', text: BACKUP_V1_TEXT.slice(0, 500), message: /copy is damaged/ },
  {
    problem: 'has an invalid record',
    text: buildBackupText({ stones: [{ id: 7 }] }),
    message: /could not restore all/,
  },
  {
    problem: 'exceeds the limit of a key',
    text: buildBackupText({ stones: [buildStone({ id: 'a'.repeat(2_000_000) })] }),
    message: /could not restore all/,
  },
])('a snapshot that $problem', ({ text, message }) => {
  test('is reported', async () => {
    const stores = await loadStores(createServicesWithSnapshot(text));

    expect(listToastMessages(stores).at(-1)).toMatch(message);
  });

  test('is archived', async () => {
    const services = createServicesWithSnapshot(text);

    await loadStores(services);

    expect(services.backupFiles.archivedSnapshots).toEqual([text]);
  });

  test('is not overwritten while it cannot be archived', async () => {
    const services = createServicesWithSnapshot(text);
    jest.spyOn(services.backupFiles, 'archiveSnapshot').mockRejectedValue(new Error('I/O error'));
    const stores = await loadStores(services);

    await stores.saveSnapshot();

    expect(services.backupFiles.snapshot).toBe(text);
  });
});
