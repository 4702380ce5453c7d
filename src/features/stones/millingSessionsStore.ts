import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCollectionSlice,
  type CollectionSlice,
} from '../../shared/persistence/collectionSlice';
import type { StoreDependencies } from '../../shared/persistence/persistence';
import { millingSessionSchema, type MillingSession } from './millingSession';

type MillingSessionsState = CollectionSlice<MillingSession>;

export type MillingSessionsStore = StoreApi<MillingSessionsState>;

export async function createMillingSessionsStore({
  persistence,
}: StoreDependencies): Promise<MillingSessionsStore> {
  const records = await persistence.loadCollection('millingSessions', millingSessionSchema);

  return createStore<MillingSessionsState>((set, get) =>
    createCollectionSlice({ key: 'millingSessions', records, persistence, set, get }),
  );
}
