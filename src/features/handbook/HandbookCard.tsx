import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, useIsLargeText } from '../../shared/theme/layout';
import { StoneFace } from '../dress/StoneFace';
import { findChapter, summarizeReading } from './chapters';
import { FACE_PARAMS } from './drawing/faceRegions';
import type { ReadingProgress } from './readingProgress';

const STONE_SIZE = 172;
const VISIBLE_STONE_WIDTH = 124;

interface HandbookCardProps {
  progress: ReadingProgress;
  onContinue: (chapterId: string) => void;
  /** Called instead of onContinue if no chapter has been opened. */
  onStart: () => void;
}

export function HandbookCard({ progress, onContinue, onStart }: HandbookCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const lastChapter = findChapter(progress.lastOpenedChapterId);
  const summary = summarizeReading(progress.readChapterIds);
  const subtitle = lastChapter
    ? `Continue: ${lastChapter.title}`
    : 'The craft in eight short chapters';

  return (
    <Touchable
      aria-label={`The Handbook. ${subtitle}. ${summary.text}`}
      onPress={() => (lastChapter ? onContinue(lastChapter.id) : onStart())}
    >
      <Panel aria-hidden style={styles.card}>
        {!isLargeText && (
          <View style={styles.stone}>
            <StoneFace params={FACE_PARAMS} size={STONE_SIZE} />
          </View>
        )}
        <View style={!isLargeText && styles.besideStone}>
          <AppText variant="title">The Handbook</AppText>
          <AppText variant="footnote" color="textMuted" style={styles.subtitle}>
            {subtitle}
          </AppText>
          <ProgressBar label="Chapters read" fraction={summary.fraction} />
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 112,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  stone: { position: 'absolute', top: -SPACING.xs, right: VISIBLE_STONE_WIDTH - STONE_SIZE },
  besideStone: { marginRight: VISIBLE_STONE_WIDTH - SPACING.sm },
  subtitle: { marginTop: 2, marginBottom: SPACING.sm },
});
