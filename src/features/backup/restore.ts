import { sumValues } from '../../shared/math';
import { filterNewTexts } from '../../shared/persistence/quarantine';
import { countBytes, MAX_VALUE_BYTES } from '../../shared/persistence/valueSize';
import type { BackedUpStores } from './BackedUpStores';
import { QUARANTINE_KEYS, type Backup } from './backup';
import { hasChanges, planCollectionMerges, type CollectionMerge } from './planCollectionMerges';
import { planValueUpdates, type ValueUpdate } from './planValueUpdates';
import { getCollections } from './serializeBackup';

export type RestoreErrorCode = 'collectionTooLarge' | 'capacityExceeded' | 'writeFailed';

export interface RestorePlan {
  backup: Backup;
  valueUpdates: ValueUpdate[];
  /** Only the collections that change. */
  merges: CollectionMerge[];
  /** The number of records in backup whose current version is equal or newer. */
  unchangedCount: number;
  /** The number of quarantined texts in backup that this phone does not have. */
  newQuarantineCount: number;
}

/** Returns what restoring backup would change, or the limit that it would exceed. Writes nothing. */
export function planRestore(
  stores: BackedUpStores,
  backup: Backup,
  capacityBytes: number,
): { plan: RestorePlan } | { errorCode: RestoreErrorCode } {
  const merges = planCollectionMerges(stores, backup.collections);
  const collectionSizes = merges.map(({ sizeBytes }) => sizeBytes);
  if (Math.max(...collectionSizes) > MAX_VALUE_BYTES) return { errorCode: 'collectionTooLarge' };

  const { quarantine } = stores.backup.getState();
  const newTexts = QUARANTINE_KEYS.flatMap((key) =>
    filterNewTexts(backup.quarantine[key] ?? [], quarantine[key] ?? []),
  );
  const quarantineSizes = [...Object.values(quarantine).flat(), ...newTexts].map(countBytes);
  if (sumValues([...collectionSizes, ...quarantineSizes]) > capacityBytes) {
    return { errorCode: 'capacityExceeded' };
  }

  // On an app in use, a default value is the user's choice too, and an unsaved form may be stale.
  const isAppEmpty = Object.values(getCollections(stores)).flat().length === 0;
  const valueUpdates = planValueUpdates(stores, backup).filter(
    ({ key }) => isAppEmpty || key === 'readingProgress',
  );

  return {
    plan: {
      backup,
      valueUpdates,
      merges: merges.filter(hasChanges),
      unchangedCount: sumValues(merges.map(({ unchangedCount }) => unchangedCount)),
      newQuarantineCount: newTexts.length,
    },
  };
}

/**
 * Writes one key at a time, and resolves to false at the first failure. Single values go first,
 * because a second run would skip them once the app had a record.
 */
async function applyPlan(stores: BackedUpStores, plan: RestorePlan): Promise<boolean> {
  const { flushWrites, hasFailedWrites } = stores.persistence;

  // A key that an earlier run failed to write is already merged in memory, so plan omits it.
  await flushWrites();
  if (hasFailedWrites()) return false;

  for (const { updateStore } of [...plan.valueUpdates, ...plan.merges]) {
    updateStore();
    await flushWrites();
    if (hasFailedWrites()) return false;
  }
  try {
    await stores.backup.getState().importQuarantine(plan.backup.quarantine);
    return true;
  } catch {
    return false;
  }
}

/** Merges backup into the current state. A second run completes one that was interrupted. */
export async function restoreBackup(
  stores: BackedUpStores,
  backup: Backup,
  capacityBytes: number,
): Promise<'restored' | RestoreErrorCode> {
  const result = planRestore(stores, backup, capacityBytes);
  if ('errorCode' in result) return result.errorCode;
  return (await applyPlan(stores, result.plan)) ? 'restored' : 'writeFailed';
}
