import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCollectionSlice,
  type CollectionSlice,
} from '../../shared/persistence/collectionSlice';
import type { StoreDependencies } from '../../shared/persistence/persistence';
import { proofSessionSchema, type ProofSession } from './proofSession';

type ProofState = CollectionSlice<ProofSession>;

export type ProofStore = StoreApi<ProofState>;

export async function createProofStore({ persistence }: StoreDependencies): Promise<ProofStore> {
  const records = await persistence.loadCollection('proofSessions', proofSessionSchema);

  return createStore<ProofState>((set, get) =>
    createCollectionSlice({ key: 'proofSessions', records, persistence, set, get }),
  );
}
