import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { PinnedFooter } from '../../components/PinnedFooter';
import { TextButton } from '../../components/TextButton';
import { getCurrentQuestion } from '../../features/quiz/activeAttempt';
import { QuestionHeader } from '../../features/quiz/QuestionHeader';
import { QuestionPage } from '../../features/quiz/QuestionPage';
import { useQuizLayout } from '../../features/quiz/useQuizLayout';
import { useStores } from '../../stores';
import type { TestScreenProps } from '../navigation/routes';
import { useQuitGuard } from './useQuitGuard';

export function QuestionScreen({ navigation }: TestScreenProps<'Question'>): ReactNode {
  const { activeAttempt, selectOption, submitAnswer } = useStore(useStores().quiz);
  const { hasQuestionFooter } = useQuizLayout();
  useQuitGuard();

  const question = activeAttempt && getCurrentQuestion(activeAttempt);
  if (!question) return null;

  const { answeredCount, questions, selectedOptionIndex } = activeAttempt;
  const questionNumber = answeredCount + 1;

  function submitSelection(): void {
    const completedAttempt = submitAnswer();
    if (completedAttempt) navigation.replace('TestResult', { attemptId: completedAttempt.id });
  }

  const submitButtonProps = {
    label: questionNumber === questions.length ? 'Finish' : 'Next',
    isDisabled: selectedOptionIndex === null,
    onPress: submitSelection,
  };

  return (
    <>
      <QuestionHeader
        questionNumber={questionNumber}
        questionCount={questions.length}
        onQuitPress={() => navigation.goBack()}
      >
        {!hasQuestionFooter && <TextButton {...submitButtonProps} />}
      </QuestionHeader>
      <QuestionPage
        question={question}
        selectedOptionIndex={selectedOptionIndex}
        onOptionPress={selectOption}
      />
      {hasQuestionFooter && (
        <PinnedFooter>
          <Button {...submitButtonProps} />
        </PinnedFooter>
      )}
    </>
  );
}
