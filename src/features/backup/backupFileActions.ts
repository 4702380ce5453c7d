import { format } from 'date-fns/format';

import { createTimestamp } from '../../shared/dates';
import type { BackupFiles } from '../../shared/services/BackupFiles';
import type { BackedUpStores } from './BackedUpStores';
import { parseBackup, type ParseResult } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const MAX_FILE_BYTES = 20_000_000;

export type FileErrorCode = 'saveFailed' | 'readFailed' | 'fileTooLarge';

/** Saves a backup in a directory that the user picks. Resolves to null if the user cancels. */
export async function saveBackup(
  stores: BackedUpStores,
  backupFiles: BackupFiles,
): Promise<{ fileName: string } | { errorCode: FileErrorCode } | null> {
  const createdAt = createTimestamp();
  // iOS refuses an existing name, so the name includes the seconds.
  const fileName = `raddle-backup-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.json`;
  try {
    if (!(await backupFiles.saveFile(fileName, serializeBackup(stores, createdAt)))) return null;
  } catch {
    return { errorCode: 'saveFailed' };
  }
  await stores.backup.getState().saveLastBackupAt(createdAt);
  return { fileName };
}

/** Parses a file that the user picks. Resolves to null if the user cancels. */
export async function pickBackup(
  backupFiles: BackupFiles,
): Promise<ParseResult | { errorCode: FileErrorCode } | null> {
  try {
    const file = await backupFiles.pickFile();
    if (file === null) return null;
    if (file.sizeBytes > MAX_FILE_BYTES) return { errorCode: 'fileTooLarge' };
    return parseBackup(await file.readText());
  } catch {
    return { errorCode: 'readFailed' };
  }
}
