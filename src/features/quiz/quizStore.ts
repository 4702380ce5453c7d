import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCollectionSlice,
  type CollectionSlice,
} from '../../shared/persistence/collectionSlice';
import type { StoreDependencies } from '../../shared/persistence/persistence';
import { testAttemptSchema, type TestAttempt } from './testAttempt';

type QuizState = CollectionSlice<TestAttempt>;

export type QuizStore = StoreApi<QuizState>;

export async function createQuizStore({ persistence }: StoreDependencies): Promise<QuizStore> {
  const records = await persistence.loadCollection('testAttempts', testAttemptSchema);

  return createStore<QuizState>((set, get) =>
    createCollectionSlice({ key: 'testAttempts', records, persistence, set, get }),
  );
}
