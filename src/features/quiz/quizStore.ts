import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCollectionSlice,
  type CollectionSlice,
} from '../../shared/persistence/collectionSlice';
import type { StoreDependencies } from '../../shared/persistence/persistence';
import {
  convertToTestAttempt,
  createActiveAttempt,
  getCurrentQuestion,
  recordAnswer,
  type ActiveAttempt,
} from './activeAttempt';
import { questionContent } from './questions';
import { testAttemptSchema, type TestAttempt } from './testAttempt';

interface QuizState extends CollectionSlice<TestAttempt> {
  activeAttempt: ActiveAttempt | null;
  startAttempt: () => void;
  /** optionIndex is a bundled option index. */
  selectOption: (optionIndex: number) => void;
  /**
   * Has no effect unless an option is selected. After the last question it stores the attempt
   * and returns it; otherwise it returns null.
   */
  submitAnswer: () => TestAttempt | null;
  discardAttempt: () => void;
}

export type QuizStore = StoreApi<QuizState>;

export async function createQuizStore({
  persistence,
  createId,
}: StoreDependencies): Promise<QuizStore> {
  const records = await persistence.loadCollection('testAttempts', testAttemptSchema);

  return createStore<QuizState>((set, get) => ({
    ...createCollectionSlice({ key: 'testAttempts', records, persistence, set, get }),
    activeAttempt: null,
    startAttempt: () => set({ activeAttempt: createActiveAttempt(questionContent.records) }),
    selectOption: (selectedOptionIndex) => {
      const { activeAttempt } = get();
      if (activeAttempt) set({ activeAttempt: { ...activeAttempt, selectedOptionIndex } });
    },
    submitAnswer: () => {
      const { activeAttempt, upsertRecord } = get();
      if (!activeAttempt) return null;

      const updatedAttempt = recordAnswer(activeAttempt);
      if (getCurrentQuestion(updatedAttempt)) {
        set({ activeAttempt: updatedAttempt });
        return null;
      }

      const completedAttempt = convertToTestAttempt(updatedAttempt, createId());
      set({ activeAttempt: null });
      void upsertRecord(completedAttempt);
      return completedAttempt;
    },
    discardAttempt: () => set({ activeAttempt: null }),
  }));
}
