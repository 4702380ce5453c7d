import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { PinnedFooter } from '../../components/PinnedFooter';
import { TabHeader } from '../../components/TabHeader';
import { summarizeHistory } from '../../features/quiz/attemptHistory';
import { AttemptList } from '../../features/quiz/AttemptList';
import { questionContent } from '../../features/quiz/questions';
import { TestIntroduction } from '../../features/quiz/TestIntroduction';
import { useStores } from '../../stores';
import type { TestScreenProps } from '../navigation/routes';
import { PanelStatusBar } from '../PanelStatusBar';

export function TestScreen({ navigation }: TestScreenProps<'Test'>): ReactNode {
  const { quiz } = useStores();
  const attempts = useStore(quiz, (state) => state.records);
  const summary = summarizeHistory(attempts);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function startTest(): void {
    // The second press of a double tap arrives after this screen has lost focus.
    if (!navigation.isFocused()) return;
    quiz.getState().startAttempt();
    navigation.navigate('Question');
  }

  return (
    <>
      <PanelStatusBar />
      <Panel>
        <TabHeader title="The Dresser’s Test" variant="title" />
      </Panel>
      {summary ? (
        <AttemptList
          ref={listRef}
          attempts={attempts}
          summary={summary}
          onAttemptPress={(attemptId) => navigation.navigate('TestResult', { attemptId })}
        />
      ) : (
        <TestIntroduction />
      )}
      <PinnedFooter>
        <Button
          label="Start"
          isDisabled={questionContent.records.length === 0}
          onPress={startTest}
        />
      </PinnedFooter>
    </>
  );
}
