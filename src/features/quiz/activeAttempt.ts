import { createTimestamp } from '../../shared/dates';
import { shuffleElements } from '../../shared/shuffleElements';
import type { Question } from './questions';
import { listCorrectQuestions } from './scoring';
import { QUESTION_COUNT, type TestAttempt } from './testAttempt';

export interface ShuffledQuestion extends Question {
  /** In display order. */
  shuffledOptions: { label: string; bundledIndex: number }[];
}

/** An attempt in progress. It is never stored. */
export interface ActiveAttempt {
  /** In display order. */
  questions: ShuffledQuestion[];
  /** Also the index in questions of the current question. */
  answeredCount: number;
  /** The bundled index of the option that is selected for the current question. */
  selectedOptionIndex: number | null;
  /** As TestAttempt.answers. A question skipped as invalid keeps the value 0 and is not scored. */
  answers: number[];
}

export function createActiveAttempt(questions: readonly Question[]): ActiveAttempt {
  return {
    questions: shuffleElements(questions).map((question) => ({
      ...question,
      shuffledOptions: shuffleElements(
        question.options.map((label, bundledIndex) => ({ label, bundledIndex })),
      ),
    })),
    answeredCount: 0,
    selectedOptionIndex: null,
    answers: Array<number>(QUESTION_COUNT).fill(0),
  };
}

/** Returns undefined if every question has been answered. */
export function getCurrentQuestion(attempt: ActiveAttempt): ShuffledQuestion | undefined {
  return attempt.questions[attempt.answeredCount];
}

/** Records the selected option and advances. Returns attempt unchanged if none is selected. */
export function recordAnswer(attempt: ActiveAttempt): ActiveAttempt {
  const question = getCurrentQuestion(attempt);
  if (!question || attempt.selectedOptionIndex === null) return attempt;

  const answers = [...attempt.answers];
  answers[question.bundledIndex] = attempt.selectedOptionIndex;
  return {
    ...attempt,
    answers,
    answeredCount: attempt.answeredCount + 1,
    selectedOptionIndex: null,
  };
}

export function convertToTestAttempt(
  { questions, answers }: ActiveAttempt,
  id: string,
): TestAttempt {
  const score = listCorrectQuestions(questions, answers).length;
  return { id, answers, score, at: createTimestamp() };
}
