import type { CollectionSlice } from '../../shared/persistence/collectionSlice';
import type { CollectionKey } from '../../shared/persistence/storageKeys';
import { countBytes } from '../../shared/persistence/valueSize';
import type { BackedUpStores } from './BackedUpStores';
import type { Collections } from './backup';
import { mergeCollections } from './mergeCollections';
import { getCollections } from './serializeBackup';

export interface CollectionMerge {
  key: CollectionKey;
  addedCount: number;
  updatedCount: number;
  /** The number of incoming records whose current version is equal or newer. */
  unchangedCount: number;
  /** The stored size of the merged collection. */
  sizeBytes: number;
  /** Updates memory and starts the write. */
  updateStore: () => void;
}

export function hasChanges({ addedCount, updatedCount }: CollectionMerge): boolean {
  return addedCount + updatedCount > 0;
}

/** Returns one merge per collection, with each collection before those that link to it. */
export function planCollectionMerges(
  stores: BackedUpStores,
  incoming: Collections,
): CollectionMerge[] {
  const merged = mergeCollections(getCollections(stores), incoming);

  function planMerge<T extends { id: string }>(
    key: CollectionKey,
    { records, replaceRecords }: CollectionSlice<T>,
    mergedRecords: T[],
  ): CollectionMerge {
    const currentById = new Map(records.map((record) => [record.id, record]));
    const changes = mergedRecords.filter((record) => record !== currentById.get(record.id));
    const changedIds = new Set(changes.map(({ id }) => id));
    const updatedCount = changes.filter(({ id }) => currentById.has(id)).length;
    return {
      key,
      addedCount: changes.length - updatedCount,
      updatedCount,
      unchangedCount: incoming[key].filter(({ id }) => !changedIds.has(id)).length,
      sizeBytes: countBytes(JSON.stringify(mergedRecords)),
      updateStore: () => void replaceRecords(mergedRecords),
    };
  }

  return [
    planMerge('stones', stores.stones.getState(), merged.stones),
    planMerge('proofSessions', stores.proof.getState(), merged.proofSessions),
    planMerge('logEntries', stores.log.getState(), merged.logEntries),
    planMerge('millingSessions', stores.millingSessions.getState(), merged.millingSessions),
    planMerge('designs', stores.designs.getState(), merged.designs),
    planMerge('testAttempts', stores.quiz.getState(), merged.testAttempts),
  ];
}
