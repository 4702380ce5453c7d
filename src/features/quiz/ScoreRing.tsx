import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Drawing } from '../../components/drawing/Drawing';
import { Thumbnail } from '../../components/drawing/Thumbnail';
import { useColors } from '../../shared/theme/useColors';
import { formatScore } from './attemptText';
import { paintScoreRing } from './drawing/paintScoreRing';
import { questionContent } from './questions';
import { listCorrectQuestions } from './scoring';
import { QUESTION_COUNT, type TestAttempt } from './testAttempt';

// The ring has a fixed size, so the text inside it cannot follow the full font scale.
const MAX_RING_FONT_SCALE = 1.2;

interface ScoreRingProps {
  attempt: TestAttempt;
  size: number;
}

function listCorrectIndexes({ answers }: TestAttempt): number[] {
  return listCorrectQuestions(questionContent.records, answers).map(
    ({ bundledIndex }) => bundledIndex,
  );
}

export function ScoreRing({ attempt, size }: ScoreRingProps): ReactNode {
  const colors = useColors();

  return (
    <Drawing
      description={`Score: ${formatScore(attempt.score)}`}
      width={size}
      height={size}
      paintCanvas={(canvas) => paintScoreRing(canvas, listCorrectIndexes(attempt), size, colors)}
    >
      <View style={[StyleSheet.absoluteFill, styles.score]}>
        <AppText variant="display" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
          {attempt.score}
        </AppText>
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_RING_FONT_SCALE} style={styles.total}>
          out of {QUESTION_COUNT}
        </AppText>
      </View>
    </Drawing>
  );
}

export function ScoreRingThumbnail({ attempt, size }: ScoreRingProps): ReactNode {
  const colors = useColors();
  const correctIndexes = listCorrectIndexes(attempt);

  return (
    <Thumbnail
      cacheKey={`scoreRing/${colors.success}/${correctIndexes.join()}`}
      size={size}
      paintCanvas={(canvas) => paintScoreRing(canvas, correctIndexes, size, colors)}
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', justifyContent: 'center', paddingBottom: 6 },
  total: { marginTop: -4 },
});
