import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { PageContent } from '../../components/PageContent';
import { PinnedFooter } from '../../components/PinnedFooter';
import { ScrollPage } from '../../components/ScrollPage';
import { AttemptReview } from '../../features/quiz/AttemptReview';
import { AttemptSummary } from '../../features/quiz/AttemptSummary';
import { questionContent } from '../../features/quiz/questions';
import type { TestAttempt } from '../../features/quiz/testAttempt';
import { useStores } from '../../stores';
import type { TestScreenProps } from '../navigation/routes';

/** "Try again" appears where "Finish" was, so it ignores presses this soon after an attempt. */
const RETRY_DELAY_MS = 1000;

function isWithinRetryDelay({ at }: TestAttempt): boolean {
  return Math.abs(Date.now() - Date.parse(at)) < RETRY_DELAY_MS;
}

export function TestResultScreen({ navigation, route }: TestScreenProps<'TestResult'>): ReactNode {
  const { quiz } = useStores();
  const attempts = useStore(quiz, (state) => state.records);
  const attempt = attempts.find(({ id }) => id === route.params.attemptId);

  function restartTest(previousAttempt: TestAttempt): void {
    if (!navigation.isFocused() || isWithinRetryDelay(previousAttempt)) return;
    quiz.getState().startAttempt();
    navigation.replace('Question');
  }

  function openBench(): void {
    navigation.navigate('Tabs', { screen: 'BenchTab', params: { screen: 'Bench', pop: true } });
  }

  if (!attempt) {
    return (
      <ScrollPage>
        <EmptyState
          illustration={<IconDisc icon="school-outline" />}
          title="Attempt not found"
          message="It is not among the scores saved on this phone."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollPage>
    );
  }

  return (
    <>
      <ScrollPage>
        <PageContent>
          <AttemptSummary attempt={attempt} attempts={attempts} />
          <AttemptReview
            attempt={attempt}
            onEntryPress={(entryId) => navigation.navigate('AtlasEntry', { entryId })}
            onBenchPress={openBench}
          />
        </PageContent>
      </ScrollPage>
      <PinnedFooter>
        <Button
          label="Try again"
          isDisabled={questionContent.records.length === 0}
          onPress={() => restartTest(attempt)}
        />
      </PinnedFooter>
    </>
  );
}
