import { formatDisplayDateTime } from '../../shared/dates';
import { clearCorruptKeys, readCorruptKeys } from '../../shared/persistence/corruptKeys';
import { writeSchemaVersion } from '../../shared/persistence/schemaVersion';
import { STORAGE_KEYS, type StorageKey } from '../../shared/persistence/storageKeys';
import { MAX_VALUE_BYTES } from '../../shared/persistence/valueSize';
import type { BackupFiles } from '../../shared/services/BackupFiles';
import type { Services } from '../../shared/services/Services';
import type { BackedUpStores } from './BackedUpStores';
import type { Quarantine } from './backup';
import { loadSnapshot } from './loadSnapshot';
import { hasChanges, planCollectionMerges } from './planCollectionMerges';
import { planValueUpdates } from './planValueUpdates';

/** The snapshot holds no value for these keys. */
const UNRECOVERABLE_KEYS: StorageKey[] = ['calibration', 'activeProof', 'backupStatus'];

export interface Recovery {
  /** Retries what is unfinished. Resolves to true once the snapshot can safely be overwritten. */
  finishRecovery: () => Promise<boolean>;
}

interface RecoveryOptions {
  hasSchemaVersion: boolean;
  /** Archives the snapshot without reading it. */
  shouldSkipSnapshot: boolean;
}

interface RemainingWork {
  /** True if the snapshot may hold data that is not in the stores. */
  shouldArchiveSnapshot: boolean;
  quarantine?: Quarantine;
}

/** Merges the snapshot's values for keys, and no others, into stores, and reports it in a toast. */
async function restoreKeys(
  stores: BackedUpStores,
  backupFiles: BackupFiles,
  keys: readonly StorageKey[],
): Promise<RemainingWork> {
  const { showToast } = stores.toasts.getState();
  const isSnapshotNeeded = keys.some((key) => !UNRECOVERABLE_KEYS.includes(key));
  const snapshot = isSnapshotNeeded ? await loadSnapshot(backupFiles) : null;
  if (snapshot === null) return { shouldArchiveSnapshot: false };
  if ('errorCode' in snapshot) {
    showToast({
      message:
        'Some records are missing, and Raddle’s safety copy is damaged. If you have a backup, restore it in Settings.',
      isError: true,
    });
    return { shouldArchiveSnapshot: true };
  }

  const { backup } = snapshot;
  const isLost = ({ key }: { key: StorageKey }): boolean => keys.includes(key);
  const merges = planCollectionMerges(stores, backup.collections).filter(hasChanges).filter(isLost);
  const updates = [...planValueUpdates(stores, backup).filter(isLost), ...merges];
  // Every key reaches memory even if a write fails, so the user can read it and save a backup.
  for (const { updateStore } of updates) updateStore();

  const isPartial =
    backup.invalidCount > 0 || merges.some(({ sizeBytes }) => sizeBytes > MAX_VALUE_BYTES);
  if (updates.length > 0 || isPartial) {
    const source = `its safety copy of ${formatDisplayDateTime(backup.createdAt)}`;
    showToast({
      message: isPartial
        ? `Some records were missing. Raddle could not restore all of them from ${source}.`
        : `Some records were missing. Raddle has restored them from ${source}.`,
      isError: true,
    });
  }
  return { shouldArchiveSnapshot: isPartial, quarantine: backup.quarantine };
}

/**
 * Restores every key if storage has no schemaVersion, and otherwise only the corrupt keys. Both
 * markers are cleared last, so the next launch resumes a recovery that was interrupted.
 */
export async function startRecovery(
  stores: BackedUpStores,
  { storage, backupFiles }: Pick<Services, 'storage' | 'backupFiles'>,
  { hasSchemaVersion, shouldSkipSnapshot }: RecoveryOptions,
): Promise<Recovery> {
  const lostKeys = hasSchemaVersion ? await readCorruptKeys(storage) : STORAGE_KEYS;
  const work: RemainingWork = shouldSkipSnapshot
    ? { shouldArchiveSnapshot: true }
    : await restoreKeys(stores, backupFiles, lostKeys);
  let isFinished = lostKeys.length === 0;

  async function finishRecovery(): Promise<boolean> {
    if (isFinished) return true;

    await stores.persistence.flushWrites();
    if (stores.persistence.hasFailedWrites()) return false;
    try {
      if (work.quarantine) await stores.backup.getState().importQuarantine(work.quarantine);
      if (work.shouldArchiveSnapshot) await backupFiles.archiveSnapshot();
      await clearCorruptKeys(storage);
      await writeSchemaVersion(storage);
    } catch {
      return false;
    }
    isFinished = true;
    return true;
  }

  await finishRecovery();
  return { finishRecovery };
}
