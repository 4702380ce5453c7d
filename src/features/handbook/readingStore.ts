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
  /** Also dismisses the Bench's link, because the reader has found the Handbook. */
  markChapterOpened: (chapterId: string) => void;
  markChapterRead: (chapterId: string) => void;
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
    markChapterOpened: (chapterId) => {
      void get().updateProgress({ lastOpenedChapterId: chapterId, isWelcomeDismissed: true });
    },
    markChapterRead: (chapterId) => {
      const { readChapterIds } = get().progress;
      if (readChapterIds.includes(chapterId)) return;
      void get().updateProgress({ readChapterIds: [...readChapterIds, chapterId] });
    },
  }));
}
