import type { BackupFiles } from '../../shared/services/BackupFiles';
import { parseBackup, type ParseResult } from './parseBackup';

export type SnapshotUnavailableReason = 'readFailed' | 'newerFormat';

/** The snapshot cannot be used now, but a retry or an update of the app may open it. */
export class SnapshotUnavailableError extends Error {
  readonly reason: SnapshotUnavailableReason;

  constructor(reason: SnapshotUnavailableReason, options?: ErrorOptions) {
    super(`Snapshot is unavailable for recovery; reason is "${reason}"`, options);
    this.reason = reason;
  }
}

/** Resolves to null if there is no snapshot, and to an error code if it is permanently unusable. */
export async function loadSnapshot(backupFiles: BackupFiles): Promise<ParseResult | null> {
  const text = await backupFiles.readSnapshot().catch((cause: unknown) => {
    throw new SnapshotUnavailableError('readFailed', { cause });
  });
  if (text === null) return null;

  const result = parseBackup(text);
  if ('errorCode' in result && result.errorCode === 'newerFormat') {
    throw new SnapshotUnavailableError('newerFormat');
  }
  return result;
}
