import { launchApp } from '../../../test/backupHarness';
import { buildBackupText } from '../../../test/builders/backups';
import { buildCalibration } from '../../../test/builders/proofs';
import { buildStone } from '../../../test/builders/stones';
import { setTimeZone } from '../../../test/timeZones';
import { pickBackup, saveBackup } from './backupFileActions';

afterEach(() => jest.useRealTimers());

describe('saveBackup', () => {
  test('names the file after the local date and time', async () => {
    const { stores, backupFiles } = await launchApp();
    setTimeZone('America/New_York');
    jest.useFakeTimers({ now: Date.parse('2027-01-09T01:02:03Z') });

    await saveBackup(stores, backupFiles);

    expect(backupFiles.files[0].name).toBe('raddle-backup-2027-01-08-200203.json');
  });

  test('includes data that was quarantined at this launch', async () => {
    const { stores, backupFiles } = await launchApp({ stones: [{ id: 7 }] });

    await saveBackup(stores, backupFiles);

    expect(JSON.parse(backupFiles.files[0].text).quarantine).toEqual({ stones: ['[{"id":7}]'] });
  });

  test('includes a record whose write failed', async () => {
    const { stores, storage, backupFiles } = await launchApp();
    storage.limitWrites(0);
    await stores.stones.getState().upsertRecord(buildStone());

    await saveBackup(stores, backupFiles);

    expect(JSON.parse(backupFiles.files[0].text).collections.stones).toEqual([buildStone()]);
  });

  test('excludes the calibration, valid or quarantined', async () => {
    const { stores, backupFiles } = await launchApp({
      calibration: buildCalibration(),
      'quarantine.calibration.0': '{"bias":',
    });

    await saveBackup(stores, backupFiles);

    expect(backupFiles.files[0].text).not.toContain('bias');
  });

  describe.each([
    { outcome: 'is cancelled', saveFile: async () => false, expected: null },
    {
      outcome: 'fails',
      saveFile: () => Promise.reject(new Error('No space')),
      expected: { errorCode: 'saveFailed' },
    },
  ])('when the save $outcome', ({ saveFile, expected }) => {
    test('reports the outcome', async () => {
      const { stores } = await launchApp();

      expect(await saveBackup(stores, { saveFile })).toEqual(expected);
    });

    test('records no backup date', async () => {
      const { stores } = await launchApp();

      await saveBackup(stores, { saveFile });

      expect(stores.backup.getState().lastBackupAt).toBeNull();
    });
  });
});

describe('pickBackup', () => {
  const failRead = () => Promise.reject(new Error('Read failed'));

  test('resolves to null when the picker is cancelled', async () => {
    expect(await pickBackup({ pickFile: async () => null })).toBeNull();
  });

  test('accepts a file of exactly 20 MB', async () => {
    const file = { sizeBytes: 20_000_000, readText: async () => buildBackupText() };

    expect(await pickBackup({ pickFile: async () => file })).toHaveProperty('backup');
  });

  test('refuses a larger file before reading it', async () => {
    const file = { sizeBytes: 20_000_001, readText: failRead };

    expect(await pickBackup({ pickFile: async () => file })).toEqual({ errorCode: 'fileTooLarge' });
  });

  test('reports a failed read', async () => {
    const file = { sizeBytes: 100, readText: failRead };

    expect(await pickBackup({ pickFile: async () => file })).toEqual({ errorCode: 'readFailed' });
  });
});
