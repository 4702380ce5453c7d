import type { CollectionKey } from './storageKeys';
import type { SaveResult, StorageWriter } from './storageWriter';

/** Each action updates records synchronously, and resolves when the write has settled. */
export interface CollectionSlice<T> {
  /** In insertion order; consumers sort for display. */
  records: T[];
  replaceRecords: (records: T[]) => Promise<SaveResult>;
  /** Replaces the record with the same id, or appends record if there is none. */
  upsertRecord: (record: T) => Promise<SaveResult>;
  removeRecord: (id: string) => Promise<SaveResult>;
}

interface CollectionSliceOptions<T> {
  key: CollectionKey;
  records: T[];
  persistence: StorageWriter;
  set: (state: { records: T[] }) => void;
  get: () => { records: T[] };
}

/** Returns the zustand state and actions common to every stored collection. */
export function createCollectionSlice<T extends { id: string }>(
  options: CollectionSliceOptions<T>,
): CollectionSlice<T> {
  const { key, persistence, set, get } = options;

  function replaceRecords(records: T[]): Promise<SaveResult> {
    return persistence.saveValue(key, records, () => set({ records }));
  }

  return {
    records: options.records,
    replaceRecords,
    upsertRecord: (record) => {
      const { records } = get();
      return replaceRecords(
        records.some(({ id }) => id === record.id)
          ? records.map((existing) => (existing.id === record.id ? record : existing))
          : [...records, record],
      );
    },
    removeRecord: (id) => replaceRecords(get().records.filter((record) => record.id !== id)),
  };
}
