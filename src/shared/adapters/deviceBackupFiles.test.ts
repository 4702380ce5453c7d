import { Platform } from 'react-native';

import { Directory, File, fileSystem, PICKED_DIRECTORY_URI } from '../../../test/mockFileSystem';
import { deviceBackupFiles } from './deviceBackupFiles';

const { saveFile, pickFile, readSnapshot, writeSnapshot, archiveSnapshot } = deviceBackupFiles;
const BACKUP_URI = `${PICKED_DIRECTORY_URI}/backup.json`;

function rejectDirectoryPicker(code) {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

async function interruptSnapshotWrite(text, changeCount) {
  fileSystem.remainingChangeCount = changeCount;
  await Promise.allSettled([writeSnapshot(text)]);
  fileSystem.remainingChangeCount = Infinity;
}

beforeEach(() => fileSystem.files.clear());

describe('saveFile', () => {
  test('writes a new file in the picked directory', async () => {
    await saveFile('backup.json', 'text');

    expect([...fileSystem.files]).toEqual([[BACKUP_URI, 'text']]);
  });

  test('resolves to true after the file is read back', async () => {
    expect(await saveFile('backup.json', 'text')).toBe(true);
  });

  test('resolves to false for the cancellation code of the platform', async () => {
    rejectDirectoryPicker(
      Platform.select({ android: 'ERR_PICKER_CANCELLED', ios: 'ERR_FILE_PICKING_CANCELLED' }),
    );

    expect(await saveFile('backup.json', 'text')).toBe(false);
  });

  test('rejects for any other picker error', async () => {
    rejectDirectoryPicker('ERR_PICKING_IN_PROGRESS');

    await expect(saveFile('backup.json', 'text')).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });

  test('leaves an existing file with the same name unchanged', async () => {
    fileSystem.files.set(BACKUP_URI, 'earlier');

    await Promise.allSettled([saveFile('backup.json', 'text')]);

    expect(fileSystem.files.get(BACKUP_URI)).toBe('earlier');
  });

  test('rejects if the file reads back differently', async () => {
    jest.spyOn(File.prototype, 'text').mockResolvedValueOnce('te');

    await expect(saveFile('backup.json', 'text')).rejects.toThrow('differs from the text');
  });

  test('deletes the incomplete file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space'));

    await Promise.allSettled([saveFile('backup.json', 'text')]);

    expect(fileSystem.files.size).toBe(0);
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    fileSystem.files.set(BACKUP_URI, 'Ferté');
    File.pickFileAsync.mockResolvedValue({ result: new File(BACKUP_URI), canceled: false });
  });

  test('resolves to null when the picker is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

    expect(await pickFile()).toBeNull();
  });

  test('reports the size in bytes', async () => {
    expect((await pickFile()).sizeBytes).toBe(6);
  });

  test('reads the file only when readText is called', async () => {
    const { readText } = await pickFile();
    fileSystem.files.set(BACKUP_URI, 'changed');

    expect(await readText()).toBe('changed');
  });
});

describe('the snapshot', () => {
  test('is the only file left after two writes', async () => {
    await writeSnapshot('old');

    await writeSnapshot('new');

    expect([...fileSystem.files]).toEqual([['file:///documents/snapshot.json', 'new']]);
  });

  test.each([0, 1, 2])('is absent if its first write stops after %i changes', async (count) => {
    await interruptSnapshotWrite('new', count);

    expect(await readSnapshot()).toBeNull();
  });

  describe.each([
    { changeCount: 1, expected: 'old' },
    { changeCount: 2, expected: 'old' },
    { changeCount: 3, expected: 'old' },
    { changeCount: 4, expected: 'new' },
  ])('after a write that stops after $changeCount changes', ({ changeCount, expected }) => {
    beforeEach(async () => {
      await writeSnapshot('old');
      await interruptSnapshotWrite('new', changeCount);
    });

    test('is complete', async () => {
      expect(await readSnapshot()).toBe(expected);
    });

    test('survives a second interrupted write', async () => {
      await interruptSnapshotWrite('newest', 1);

      expect(await readSnapshot()).toBe(expected);
    });

    test('is replaced by the next write', async () => {
      await writeSnapshot('newest');

      expect([...fileSystem.files.values()]).toEqual(['newest']);
    });

    test('is not read after it is archived', async () => {
      await archiveSnapshot();

      expect(await readSnapshot()).toBeNull();
    });

    test('is not overwritten after it is archived', async () => {
      await archiveSnapshot();

      await writeSnapshot('newest');

      expect([...fileSystem.files.values()]).toContain(expected);
    });
  });
});
