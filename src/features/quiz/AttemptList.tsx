import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCardCell } from '../../components/ListCardCell';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { sortNewestFirst, type HistorySummary } from './attemptHistory';
import { AttemptRow } from './AttemptRow';
import { BestScorePanel } from './BestScorePanel';
import type { TestAttempt } from './testAttempt';

interface AttemptListProps {
  ref: Ref<FlatList<TestAttempt>>;
  attempts: readonly TestAttempt[];
  summary: HistorySummary;
  onAttemptPress: (attemptId: string) => void;
}

/** The best score, followed by every attempt, newest first. */
export function AttemptList({
  ref,
  attempts,
  summary,
  onAttemptPress,
}: AttemptListProps): ReactNode {
  return (
    <FlatList
      ref={ref}
      data={sortNewestFirst(attempts)}
      // A bounce would open a gap between the screen's header and the panel.
      bounces={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <BestScorePanel summary={summary} />
          <AppText role="heading" variant="footnoteStrong" color="textMuted" style={styles.heading}>
            History
          </AppText>
        </>
      }
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === attempts.length - 1}>
          <AttemptRow
            attempt={item}
            isBest={item.id === summary.bestAttempt.id}
            onPress={() => onAttemptPress(item.id)}
          />
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.md },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
