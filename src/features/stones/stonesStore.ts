import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCollectionSlice,
  type CollectionSlice,
} from '../../shared/persistence/collectionSlice';
import type { StoreDependencies } from '../../shared/persistence/persistence';
import { stoneSchema, type Stone } from './stone';

type StonesState = CollectionSlice<Stone>;

export type StonesStore = StoreApi<StonesState>;

export async function createStonesStore({ persistence }: StoreDependencies): Promise<StonesStore> {
  const records = await persistence.loadCollection('stones', stoneSchema);

  return createStore<StonesState>((set, get) =>
    createCollectionSlice({ key: 'stones', records, persistence, set, get }),
  );
}
