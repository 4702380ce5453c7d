import { createTimestamp } from '../../shared/dates';
import type { BackupFiles } from '../../shared/services/BackupFiles';
import type { BackedUpStores } from './BackedUpStores';
import type { Recovery } from './recovery';
import { serializeBackup } from './serializeBackup';

const SNAPSHOT_FAILED_GROUP = 'snapshotFailed';

/** Returns a function that writes the snapshot if it may be out of date. Calls run in order. */
export function createSnapshotWriter(
  stores: BackedUpStores,
  backupFiles: BackupFiles,
  { finishRecovery }: Recovery,
): () => Promise<void> {
  const { showToast, dismissGroup } = stores.toasts.getState();
  // Unknown at launch: the previous run may have been killed between a change and its snapshot.
  let snapshotChangeCount: number | null = null;
  let lastWrite = Promise.resolve();

  /** Resolves to true if the snapshot is up to date. */
  async function writeIfChanged(): Promise<boolean> {
    if (!(await finishRecovery())) return false;
    const changeCount = stores.persistence.getChangeCount();
    if (changeCount === snapshotChangeCount) return true;

    try {
      await backupFiles.writeSnapshot(serializeBackup(stores, createTimestamp()));
    } catch {
      return false;
    }
    snapshotChangeCount = changeCount;
    return true;
  }

  function reportResult(isUpToDate: boolean): void {
    if (isUpToDate) {
      dismissGroup(SNAPSHOT_FAILED_GROUP);
    } else {
      showToast({
        message: 'Raddle could not update its safety copy. The phone may be out of space.',
        isError: true,
        group: SNAPSHOT_FAILED_GROUP,
      });
    }
  }

  return () => {
    lastWrite = lastWrite.then(writeIfChanged).then(reportResult);
    return lastWrite;
  };
}
