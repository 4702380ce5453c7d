import { buildAttemptHistory, buildTestAttempt } from '../../../test/builders/testAttempts';
import { sortNewestFirst, summarizeHistory } from './attemptHistory';

test('attempts are sorted by timestamp, whatever their insertion order', () => {
  const attempts = buildAttemptHistory([5, 9, 7]).reverse();

  expect(sortNewestFirst(attempts).map(({ score }) => score)).toEqual([7, 9, 5]);
});

test('of two attempts with one timestamp, the later insertion is newer', () => {
  const attempts = [buildTestAttempt({ id: 'first' }), buildTestAttempt({ id: 'second' })];

  expect(sortNewestFirst(attempts).map(({ id }) => id)).toEqual(['second', 'first']);
});

test('an empty history has no summary', () => {
  expect(summarizeHistory([])).toBeNull();
});

test('the summary holds the best, latest and mean scores', () => {
  expect(summarizeHistory(buildAttemptHistory([6, 14, 13]))).toMatchObject({
    bestAttempt: { score: 14 },
    latestScore: 13,
    meanScore: 11,
    attemptCount: 3,
  });
});

test('the earliest of two equal scores is the best attempt', () => {
  expect(summarizeHistory(buildAttemptHistory([9, 14, 14]))?.bestAttempt.id).toBe('attempt-1');
});
