import { buildAttemptHistory } from '../../../test/builders/testAttempts';
import { describeAttempt } from './attemptText';

function describeHistory(scores) {
  const attempts = buildAttemptHistory(scores);
  return attempts.map((attempt) => describeAttempt(attempt, attempts));
}

test.each([
  { scores: [16], index: 0, expected: 'Full marks' },
  { scores: [9], index: 0, expected: 'Your first score' },
  { scores: [9, 13], index: 1, expected: 'Your best so far' },
  { scores: [9, 13, 13], index: 1, expected: 'Your best so far' },
  { scores: [9, 13, 14], index: 1, expected: 'Your best at the time' },
  { scores: [12, 12], index: 1, expected: 'Just a touch-up needed' },
  { scores: [12, 11], index: 1, expected: 'A few high spots left' },
  { scores: [12, 8], index: 1, expected: 'A few high spots left' },
  { scores: [12, 7], index: 1, expected: 'Time for a full dress' },
])('attempt $index of $scores has the title "$expected"', ({ scores, index, expected }) => {
  expect(describeHistory(scores)[index]?.title).toBe(expected);
});

test.each([
  { scores: [9], index: 0, expected: null },
  { scores: [11, 13], index: 1, expected: 'Two more than last time' },
  { scores: [11, 10], index: 1, expected: 'One fewer than last time' },
  { scores: [11, 11], index: 1, expected: 'The same as last time' },
  { scores: [4, 14], index: 1, expected: '10 more than last time' },
  { scores: [11, 13, 5], index: 1, expected: 'Two more than the time before' },
])('attempt $index of $scores has the comparison "$expected"', ({ scores, index, expected }) => {
  expect(describeHistory(scores)[index]?.comparison).toBe(expected);
});
