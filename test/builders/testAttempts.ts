import { QUESTION_COUNT, type TestAttempt } from '../../src/features/quiz/testAttempt';

export function buildTestAttempt(overrides: Partial<TestAttempt> = {}): TestAttempt {
  return {
    id: 'attempt-1',
    answers: Array<number>(QUESTION_COUNT).fill(0),
    score: 4,
    at: '2026-03-01T12:00:00.000Z',
    ...overrides,
  };
}
