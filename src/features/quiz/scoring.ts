import type { Question } from './questions';
import type { TestAttempt } from './testAttempt';

export function listCorrectQuestions(
  questions: readonly Question[],
  answers: TestAttempt['answers'],
): Question[] {
  return questions.filter(
    ({ bundledIndex, correctIndex }) => answers[bundledIndex] === correctIndex,
  );
}

export interface IncorrectAnswer {
  question: Question;
  /** A bundled option index. */
  chosenOptionIndex: number;
}

export function listIncorrectAnswers(
  questions: readonly Question[],
  answers: TestAttempt['answers'],
): IncorrectAnswer[] {
  return answers.flatMap((chosenOptionIndex, answerIndex) => {
    const question = questions.find(({ bundledIndex }) => bundledIndex === answerIndex);
    return question && chosenOptionIndex !== question.correctIndex
      ? [{ question, chosenOptionIndex }]
      : [];
  });
}
