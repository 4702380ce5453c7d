import { convertToTestAttempt, createActiveAttempt, recordAnswer } from './activeAttempt';
import { questionContent } from './questions';
import { listIncorrectAnswers } from './scoring';
import { testAttemptSchema } from './testAttempt';

function answerAllCorrectly(questions) {
  let attempt = createActiveAttempt(questions);
  for (const { correctIndex } of attempt.questions) {
    attempt = recordAnswer({ ...attempt, selectedOptionIndex: correctIndex });
  }
  return convertToTestAttempt(attempt, 'attempt-1');
}

describe('with a random source that reverses each list', () => {
  let randomSpy;
  beforeEach(() => {
    randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
  });
  afterEach(() => randomSpy.mockRestore());

  test('the questions are shuffled', () => {
    const { questions } = createActiveAttempt(questionContent.records.slice(0, 3));

    expect(questions.map(({ bundledIndex }) => bundledIndex)).toEqual([2, 1, 0]);
  });

  test('the options are shuffled and keep their bundled indexes', () => {
    const { questions } = createActiveAttempt(questionContent.records.slice(0, 1));

    expect(questions[0]?.shuffledOptions).toEqual([
      { label: 'The fly furrow', bundledIndex: 3 },
      { label: 'The prentice furrow', bundledIndex: 2 },
      { label: 'The journeyman furrow', bundledIndex: 1 },
      { label: 'The master furrow', bundledIndex: 0 },
    ]);
  });

  test('answers are recorded in bundled question order', () => {
    const { answers } = answerAllCorrectly(questionContent.records);

    expect(answers).toEqual([2, 0, 3, 1, 0, 2, 1, 3, 2, 0, 1, 3, 0, 2, 1, 3]);
  });
});

// The first question's correctIndex is 2, and the second's is 0: the value stored for both.
describe('with the first two questions skipped as invalid', () => {
  const questions = questionContent.records.slice(2);

  test('the other answers keep their indexes', () => {
    expect(answerAllCorrectly(questions).answers).toEqual([
      0, 0, 3, 1, 0, 2, 1, 3, 2, 0, 1, 3, 0, 2, 1, 3,
    ]);
  });

  test('the attempt passes the schema', () => {
    expect(testAttemptSchema.safeParse(answerAllCorrectly(questions)).success).toBe(true);
  });

  test('the skipped questions are not scored', () => {
    expect(answerAllCorrectly(questions).score).toBe(14);
  });

  test('the skipped questions are not reviewed', () => {
    expect(listIncorrectAnswers(questions, answerAllCorrectly(questions).answers)).toEqual([]);
  });
});
