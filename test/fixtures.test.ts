import { getCollections } from '../src/features/backup/serializeBackup';
import { STORAGE_KEYS } from '../src/shared/persistence/storageKeys';
import { loadStores } from '../src/stores';
import { BACKUP_V1_TEXT, launchApp, restoreText } from './backupHarness';
import storageV1 from './fixtures/storage-v1.json';
import { serializeValues } from './memoryStorage';

const DEVICE_KEYS = ['calibration', 'activeProof', 'backupStatus'];
const FIXTURE_KEYS = [...STORAGE_KEYS, 'quarantine.logEntries.0'];

/** Maps each key in FIXTURE_KEYS to its value in memory. */
function getLoadedValues(stores) {
  const { lastBackupAt, quarantine } = stores.backup.getState();
  return {
    ...getCollections(stores),
    currentDesign: stores.bench.getState().params,
    settings: stores.settings.getState().settings,
    calibration: stores.calibration.getState().calibration,
    activeProof: stores.activeProof.getState().activeProof,
    unsavedLogForm: stores.log.getState().unsavedForms,
    readingProgress: stores.reading.getState().progress,
    backupStatus: { lastBackupAt },
    'quarantine.logEntries.0': quarantine.logEntries[0],
  };
}

describe('version 1 storage', () => {
  test.each(FIXTURE_KEYS)('opens with all of %s', async (key) => {
    const { stores } = await launchApp(storageV1);

    expect(getLoadedValues(stores)).toHaveProperty([key], storageV1[key]);
  });

  test('is unchanged by opening', async () => {
    const { storage } = await launchApp(storageV1);

    expect([...storage.values]).toEqual(serializeValues(storageV1));
  });
});

describe('a version 1 backup', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await restoreText(app.stores, BACKUP_V1_TEXT);
  });

  test.each(FIXTURE_KEYS.filter((key) => !DEVICE_KEYS.includes(key)))(
    'restores all of %s',
    async (key) => {
      expect(getLoadedValues(await loadStores(app))).toHaveProperty([key], storageV1[key]);
    },
  );

  test.each(DEVICE_KEYS)('does not restore %s', (key) => {
    expect(app.storage.readJson(key)).toBeNull();
  });
});
