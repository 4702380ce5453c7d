import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Panel } from '../../components/Panel';
import { SCREEN_MARGIN, SPACING, useIsLargeText } from '../../shared/theme/layout';
import type { HistorySummary } from './attemptHistory';
import { ScoreRing } from './ScoreRing';
import { useQuizLayout } from './useQuizLayout';

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="footnote" color="textMuted">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}

export function BestScorePanel({ summary }: { summary: HistorySummary }): ReactNode {
  const { ringSize } = useQuizLayout();
  const isLargeText = useIsLargeText();

  return (
    <Panel style={[styles.panel, !isLargeText && styles.row]}>
      <View style={styles.bestScore}>
        <ScoreRing attempt={summary.bestAttempt} size={ringSize} />
        <AppText variant="headline" color="success">
          Best score
        </AppText>
      </View>
      <View style={styles.statistics}>
        <Statistic label="Latest" value={String(summary.latestScore)} />
        <Divider />
        <Statistic label="Average" value={summary.meanScore.toFixed(1)} />
        <Divider />
        <Statistic label="Attempts" value={String(summary.attemptCount)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    columnGap: SPACING.xxxl,
    rowGap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  row: { flexDirection: 'row' },
  bestScore: { alignItems: 'center', gap: SPACING.sm },
  statistics: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.xs },
});
