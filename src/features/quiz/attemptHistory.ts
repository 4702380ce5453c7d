import { compareIsoDescending } from '../../shared/dates';
import type { TestAttempt } from './testAttempt';

/** attempts is in insertion order, which also orders attempts with equal timestamps. */
export function sortNewestFirst(attempts: readonly TestAttempt[]): TestAttempt[] {
  return [...attempts].reverse().sort((first, second) => compareIsoDescending(first.at, second.at));
}

export interface HistorySummary {
  /** The earliest attempt with the highest score. */
  bestAttempt: TestAttempt;
  latestScore: number;
  meanScore: number;
  attemptCount: number;
}

/** Returns null if attempts is empty. */
export function summarizeHistory(attempts: readonly TestAttempt[]): HistorySummary | null {
  const sortedAttempts = sortNewestFirst(attempts);
  const [latestAttempt] = sortedAttempts;
  if (!latestAttempt) return null;

  return {
    bestAttempt: sortedAttempts.reduce((best, attempt) =>
      attempt.score >= best.score ? attempt : best,
    ),
    latestScore: latestAttempt.score,
    meanScore: attempts.reduce((sum, { score }) => sum + score, 0) / attempts.length,
    attemptCount: attempts.length,
  };
}
