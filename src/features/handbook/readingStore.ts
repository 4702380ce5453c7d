import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from '../../shared/persistence/persistence';
import type { SaveResult } from '../../shared/persistence/storageWriter';
import {
  INITIAL_READING_PROGRESS,
  readingProgressSchema,
  type ReadingProgress,
} from './readingProgress';

interface ReadingState {
  progress: ReadingProgress;
  updateProgress: (changes: Partial<ReadingProgress>) => Promise<SaveResult>;
}

export type ReadingStore = StoreApi<ReadingState>;

export async function createReadingStore({
  persistence,
}: StoreDependencies): Promise<ReadingStore> {
  const storedProgress = await persistence.loadValue('readingProgress', readingProgressSchema);

  return createStore<ReadingState>((set, get) => ({
    progress: storedProgress ?? INITIAL_READING_PROGRESS,
    updateProgress: (changes) => {
      const progress = { ...get().progress, ...changes };
      return persistence.saveValue('readingProgress', progress, () => set({ progress }));
    },
  }));
}
