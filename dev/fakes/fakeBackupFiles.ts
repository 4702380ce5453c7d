import type { BackupFiles } from '../../src/shared/services/BackupFiles';

export type FakeBackupFiles = BackupFiles;

export function createFakeBackupFiles(): FakeBackupFiles {
  return { readSnapshot: () => Promise.resolve(null) };
}
