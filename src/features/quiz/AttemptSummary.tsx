import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatDisplayDateTime } from '../../shared/dates';
import { SPACING } from '../../shared/theme/layout';
import { describeAttempt } from './attemptText';
import { ScoreRing } from './ScoreRing';
import { QUESTION_COUNT, type TestAttempt } from './testAttempt';
import { useQuizLayout } from './useQuizLayout';

interface AttemptSummaryProps {
  attempt: TestAttempt;
  /** Every stored attempt, including attempt. */
  attempts: readonly TestAttempt[];
}

export function AttemptSummary({ attempt, attempts }: AttemptSummaryProps): ReactNode {
  const { ringSize, fullMarksRingSize } = useQuizLayout();
  const { title, comparison } = describeAttempt(attempt, attempts);
  const hasFullMarks = attempt.score === QUESTION_COUNT;

  return (
    <View style={styles.summary}>
      <ScoreRing attempt={attempt} size={hasFullMarks ? fullMarksRingSize : ringSize} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={hasFullMarks ? 'largeTitle' : 'title'}
          color={hasFullMarks ? 'success' : 'text'}
          align="center"
        >
          {title}
        </AppText>
        {comparison !== null && (
          <AppText color="textMuted" align="center">
            {comparison}
          </AppText>
        )}
        <AppText variant="footnote" color="textMuted" align="center">
          {formatDisplayDateTime(attempt.at)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  text: { alignSelf: 'stretch', gap: 2 },
});
