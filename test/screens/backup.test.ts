import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildBackupText } from '../builders/backups';
import { buildLogEntry } from '../builders/logEntries';
import { buildMillingSession, buildStone } from '../builders/stones';
import { openSettings } from '../flows/settings';
import { renderApp, restartApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

async function renderSettings(storedValues) {
  const services = await renderApp(storedValues);
  await openSettings();
  return services;
}

async function pickFile({ backupFiles }, text) {
  backupFiles.files.push({ name: 'backup.json', text });
  await pressButton(/^Restore from a backup/);
}

describe('saving a backup', () => {
  test('shows the name of the file', async () => {
    const { backupFiles } = await renderSettings();

    await pressButton('Save a backup, No backup yet');

    expect(await screen.findByText(backupFiles.files[0].name)).toBeOnTheScreen();
  });

  test('shows the date of the last backup after a restart', async () => {
    const services = await renderSettings();
    await pressButton(/^Save a backup/);

    await restartApp(services);
    await openSettings();

    expect(screen.getByText(/^Last saved on \d+ \w{3} \d{4}, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('shows no error when it is cancelled', async () => {
    const { backupFiles } = await renderSettings();
    jest.spyOn(backupFiles, 'saveFile').mockResolvedValue(false);

    await pressButton(/^Save a backup/);
    await screen.findByText('No backup yet');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('opens one picker for two presses', async () => {
    const { backupFiles } = await renderSettings();
    const saveFile = jest.spyOn(backupFiles, 'saveFile').mockReturnValue(new Promise(() => {}));

    await pressButton(/^Save a backup/);
    await pressButton(/^Save a backup/);

    expect(saveFile).toHaveBeenCalledTimes(1);
  });

  test('suggests the Documents folder on Android only', async () => {
    await renderSettings();

    expect(screen.queryAllByText(/Choose the Documents folder/)).toHaveLength(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});

describe('the preview of a restore', () => {
  const stones = [buildStone({ id: 'unchanged' }), buildStone({ id: 'updated' })];
  const text = buildBackupText({
    stones: [
      buildStone({ id: 'unchanged' }),
      buildStone({ id: 'updated', updatedAt: '2026-12-01T10:00:00.000Z' }),
      buildStone({ id: 'added' }),
      { id: 'invalid' },
    ],
  });
  let services;

  beforeEach(async () => {
    services = await renderSettings({ stones });
    await pickFile(services, text);
  });

  test.each([
    'Stones: 1 new, 1 updated',
    'Already on this phone: 1 record',
    'Damaged in the file: 1 record',
  ])('shows "%s"', async (label) => {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    await pressButton('Cancel');

    expect(services.storage.readJson('stones')).toEqual(stones);
  });

  test('reports the changes when it is confirmed', async () => {
    await pressButton('Restore');

    expect(await screen.findByText('1 record added, 1 record updated.')).toBeOnTheScreen();
  });

  test('has nothing to restore the second time', async () => {
    await pressButton('Restore');

    await pickFile(services, text);

    expect(await screen.findByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
  });

  describe('after a failed write', () => {
    beforeEach(async () => {
      services.storage.limitWrites(0);
      await pressButton('Restore');
      await screen.findByText('The restore did not finish');
      services.storage.limitWrites(Infinity);
    });

    test('is completed by Try again', async () => {
      await pressButton('Try again');

      expect(services.storage.readJson('stones')).toHaveLength(3);
    });

    test('is completed by picking the file again', async () => {
      await pressButton('Cancel');

      await pickFile(services, text);

      expect(services.storage.readJson('stones')).toHaveLength(3);
    });
  });
});

test.each([
  ['That file is empty', ''],
  ['That file is cut short or damaged', buildBackupText().slice(0, 40)],
  ['That is not a Raddle backup', '{"name":"other"}'],
  ['That backup is from a newer Raddle', buildBackupText({}, { formatVersion: 2 })],
  ['That file is over 20 MB', ' '.repeat(20_000_001)],
])('a bad file is refused with "%s"', async (title, text) => {
  await pickFile(await renderSettings(), text);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a restore of more than 6 MB in total is refused on Android only', async () => {
  const quarantine = { designs: ['a', 'b', 'c', 'd'].map((letter) => letter.repeat(1_600_000)) };

  await pickFile(await renderSettings(), buildBackupText({}, { quarantine }));

  const expectedText = Platform.select({ android: /6 MB limit/, ios: 'Restore this backup?' });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('restored records that link to an absent stone and proof', () => {
  beforeEach(async () => {
    const services = await renderSettings();
    await pickFile(
      services,
      buildBackupText({
        stones: [buildStone({ name: 'Oat bed' })],
        millingSessions: [buildMillingSession({ hours: 37, stoneIds: ['absent', 'stone-1'] })],
        logEntries: [buildLogEntry({ stoneId: 'absent', proofId: 'absent', notes: 'Glazed' })],
      }),
    );
    await pressButton('Restore');
    await restartApp(services);
    await openTab('Log');
  });

  test('open in the entry form', async () => {
    await pressButton(/^Wheat runner,/);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Glazed');
  });

  test('count toward the hours of the stone that exists', async () => {
    await pressButton('Stones');
    await pressButton(/^Oat bed,/);

    expect(screen.getAllByText(/37 h/)[0]).toBeOnTheScreen();
  });
});
