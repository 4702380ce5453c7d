import { questionContent } from '../../src/features/quiz/questions';
import {
  OPTION_COUNT,
  QUESTION_COUNT,
  type TestAttempt,
} from '../../src/features/quiz/testAttempt';

export function buildTestAttempt(overrides: Partial<TestAttempt> = {}): TestAttempt {
  return {
    id: 'attempt-1',
    answers: Array<number>(QUESTION_COUNT).fill(0),
    score: 4,
    at: '2026-03-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Answers correctly, except that each question on incorrectAtlasIds gets the following option. */
export function buildScoredAttempt(
  incorrectAtlasIds: readonly string[],
  overrides: Partial<TestAttempt> = {},
): TestAttempt {
  return buildTestAttempt({
    answers: questionContent.records.map(({ atlasId, correctIndex }) =>
      incorrectAtlasIds.includes(atlasId) ? (correctIndex + 1) % OPTION_COUNT : correctIndex,
    ),
    score: QUESTION_COUNT - incorrectAtlasIds.length,
    ...overrides,
  });
}

/** Returns one attempt for each of scores, on consecutive days. The ids start at attempt-0. */
export function buildAttemptHistory(scores: readonly number[]): TestAttempt[] {
  return scores.map((score, index) =>
    buildScoredAttempt(
      questionContent.records.slice(score).map(({ atlasId }) => atlasId),
      { id: `attempt-${index}`, at: new Date(2026, 2, 1 + index, 12).toISOString() },
    ),
  );
}
