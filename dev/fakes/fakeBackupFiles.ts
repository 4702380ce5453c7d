import { countBytes } from '../../src/shared/persistence/valueSize';
import type { BackupFiles } from '../../src/shared/services/BackupFiles';

export interface FakeBackupFiles extends BackupFiles {
  /** Oldest first. pickFile picks the last one, and cancels if there is none. */
  files: { name: string; text: string }[];
  snapshot: string | null;
  archivedSnapshots: string[];
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const fake: FakeBackupFiles = {
    files: [],
    snapshot: null,
    archivedSnapshots: [],
    saveFile: (name, text) => {
      fake.files.push({ name, text });
      return Promise.resolve(true);
    },
    pickFile: () => {
      const text = fake.files.at(-1)?.text;
      if (text === undefined) return Promise.resolve(null);
      return Promise.resolve({
        sizeBytes: countBytes(text),
        readText: () => Promise.resolve(text),
      });
    },
    readSnapshot: () => Promise.resolve(fake.snapshot),
    writeSnapshot: (text) => {
      fake.snapshot = text;
      return Promise.resolve();
    },
    archiveSnapshot: () => {
      if (fake.snapshot !== null) fake.archivedSnapshots.push(fake.snapshot);
      fake.snapshot = null;
      return Promise.resolve();
    },
  };
  return fake;
}
