import { sortNewestFirst } from './attemptHistory';
import { QUESTION_COUNT, type TestAttempt } from './testAttempt';

const NUMBER_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

export function formatScore(score: number): string {
  return `${score} out of ${QUESTION_COUNT}`;
}

function describeScore(
  score: number,
  earlierAttempts: readonly TestAttempt[],
  laterAttempts: readonly TestAttempt[],
): string {
  if (score === QUESTION_COUNT) return 'Full marks';
  if (earlierAttempts.length === 0) return 'Your first score';
  if (earlierAttempts.every((attempt) => attempt.score < score)) {
    const isExceeded = laterAttempts.some((attempt) => attempt.score > score);
    return isExceeded ? 'Your best at the time' : 'Your best so far';
  }
  if (score >= QUESTION_COUNT * 0.75) return 'Just a touch-up needed';
  return score >= QUESTION_COUNT * 0.5 ? 'A few high spots left' : 'Time for a full dress';
}

function describeScoreChange(change: number, isLatest: boolean): string {
  const reference = isLatest ? 'last time' : 'the time before';
  if (change === 0) return `The same as ${reference}`;
  const amount = NUMBER_WORDS[Math.abs(change) - 1] ?? Math.abs(change);
  return `${amount} ${change > 0 ? 'more' : 'fewer'} than ${reference}`;
}

interface AttemptDescription {
  title: string;
  /** Null for the first attempt. */
  comparison: string | null;
}

/** Describes attempt relative to the other elements of attempts, which must contain it. */
export function describeAttempt(
  attempt: TestAttempt,
  attempts: readonly TestAttempt[],
): AttemptDescription {
  const sortedAttempts = sortNewestFirst(attempts);
  const index = sortedAttempts.findIndex(({ id }) => id === attempt.id);
  const earlierAttempts = sortedAttempts.slice(index + 1);
  const [previousAttempt] = earlierAttempts;

  return {
    title: describeScore(attempt.score, earlierAttempts, sortedAttempts.slice(0, index)),
    comparison: previousAttempt
      ? describeScoreChange(attempt.score - previousAttempt.score, index === 0)
      : null,
  };
}
