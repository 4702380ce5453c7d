import { BACKUP_V1_TEXT, launchApp, restoreText } from '../../../test/backupHarness';
import { buildBackupText } from '../../../test/builders/backups';
import { buildDesign, buildDesignParams } from '../../../test/builders/designs';
import { buildStone } from '../../../test/builders/stones';
import { loadStores } from '../../stores';
import { parseBackup } from './parseBackup';
import { planRestore } from './restore';

test('counts the added, updated and unchanged records', async () => {
  const { stores } = await launchApp({
    stones: ['a', 'b', 'c', 'd'].map((id) => buildStone({ id })),
  });
  const stones = [
    buildStone({ id: 'a', updatedAt: '2026-12-01T10:00:00.000Z' }),
    ...['b', 'c', 'e', 'f', 'g'].map((id) => buildStone({ id })),
  ];

  const { plan } = planRestore(stores, parseBackup(buildBackupText({ stones })).backup, Infinity);

  expect(plan).toMatchObject({
    merges: [{ key: 'stones', addedCount: 3, updatedCount: 1 }],
    unchangedCount: 2,
  });
});

test('writes nothing on a second run', async () => {
  const { stores, storage } = await launchApp();
  await restoreText(stores, BACKUP_V1_TEXT);
  const setItem = jest.spyOn(storage, 'setItem');

  await restoreText(stores, BACKUP_V1_TEXT);

  expect(setItem).not.toHaveBeenCalled();
});

test('appends quarantined data after the data of this phone', async () => {
  const { stores } = await launchApp({ 'quarantine.designs.0': 'local' });

  await restoreText(stores, buildBackupText({}, { quarantine: { designs: ['other', 'local'] } }));

  expect(stores.backup.getState().quarantine).toEqual({ designs: ['local', 'other'] });
});

describe.each([
  { errorCode: 'collectionTooLarge', idLength: 1_000_000, capacityBytes: Infinity },
  { errorCode: 'capacityExceeded', idLength: 600_000, capacityBytes: 1_000_000 },
])('a merge that is refused as $errorCode', ({ errorCode, idLength, capacityBytes }) => {
  const storedValues = { designs: [buildDesign({ id: 'a'.repeat(idLength) })] };
  const text = buildBackupText({
    stones: [buildStone()],
    designs: [buildDesign({ id: 'b'.repeat(idLength) })],
  });

  test('reports the limit', async () => {
    const { stores } = await launchApp(storedValues);

    expect(await restoreText(stores, text, capacityBytes)).toBe(errorCode);
  });

  test('writes no key', async () => {
    const { stores, storage } = await launchApp(storedValues);
    const setItem = jest.spyOn(storage, 'setItem');

    await restoreText(stores, text, capacityBytes);

    expect(setItem).not.toHaveBeenCalled();
  });
});

// The fixture takes 11 writes: four values, six collections and one quarantine key.
describe.each([0, 1, 4, 5, 9, 10])('with writes failing after %i', (writeCount) => {
  test('reports the failure', async () => {
    const { stores, storage } = await launchApp();
    storage.limitWrites(writeCount);

    expect(await restoreText(stores, BACKUP_V1_TEXT)).toBe('writeFailed');
  });

  test('still restores the single values on a second run', async () => {
    const app = await launchApp();
    app.storage.limitWrites(writeCount);
    await restoreText(app.stores, BACKUP_V1_TEXT);
    app.storage.limitWrites(Infinity);

    await restoreText(await loadStores(app), BACKUP_V1_TEXT);

    expect([...app.storage.values.keys()]).toEqual(
      expect.arrayContaining(['settings', 'currentDesign', 'readingProgress', 'unsavedLogForm']),
    );
  });
});

test.each(['settings', 'currentDesign', 'unsavedLogForm'])(
  'leaves %s at its default on an app that has a record',
  async (key) => {
    const { stores, storage } = await launchApp({ stones: [buildStone()] });

    await restoreText(stores, BACKUP_V1_TEXT);

    expect(storage.readJson(key)).toBeNull();
  },
);

test.each([
  ['settings', { unitSystem: 'inches', appearance: 'light' }],
  ['currentDesign', buildDesignParams({ harps: 9 })],
])('keeps a changed value of %s on an app that has no record', async (key, value) => {
  const { stores, storage } = await launchApp({ [key]: value });

  await restoreText(stores, BACKUP_V1_TEXT);

  expect(storage.readJson(key)).toEqual(value);
});

test('adds read chapters and keeps the last opened chapter on an app in use', async () => {
  const { stores, storage } = await launchApp({
    stones: [buildStone()],
    readingProgress: {
      readChapterIds: ['tools', 'face'],
      lastOpenedChapterId: 'proof',
      isWelcomeDismissed: false,
    },
  });

  await restoreText(stores, BACKUP_V1_TEXT);

  expect(storage.readJson('readingProgress')).toEqual({
    readChapterIds: ['tools', 'face', 'grinding'],
    lastOpenedChapterId: 'proof',
    isWelcomeDismissed: true,
  });
});
