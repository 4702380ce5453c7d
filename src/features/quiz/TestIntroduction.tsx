import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { createFillPaint } from '../../components/drawing/paints';
import { PageContent } from '../../components/PageContent';
import { Panel } from '../../components/Panel';
import { ScrollPage } from '../../components/ScrollPage';
import { formatCount } from '../../shared/text';
import { SPACING } from '../../shared/theme/layout';
import { CATEGORY_TITLES, findAtlasEntry } from '../atlas/atlasEntries';
import { AtlasThumbnail } from '../atlas/AtlasThumbnail';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../dress/designParams';
import { paintOnFace } from '../dress/drawing/paintStoneBody';
import { RADDLE_COLOR } from '../dress/drawing/stoneMaterials';
import { createHarpPath } from '../dress/drawing/stonePaths';
import { buildHarpGeometry } from '../dress/geometry';
import { StoneFace } from '../dress/StoneFace';
import { questionContent } from './questions';
import { QUESTION_COUNT } from './testAttempt';
import { useQuizLayout } from './useQuizLayout';

const STONE_PARAMS: DesignParams = {
  ...DEFAULT_DESIGN_PARAMS,
  harps: QUESTION_COUNT,
  furrowsPerHarp: 2,
};

/** One entry of each category, whose thumbnail represents the category. */
const TOPIC_ENTRY_IDS = ['sickle-dress', 'french-burr', 'thrift'];
const THUMBNAIL_SIZE = 56;

function paintHarpHighlight(canvas: SkCanvas, params: DesignParams, size: number): void {
  const paint = createFillPaint(RADDLE_COLOR, 0.9);
  paint.setBlendMode(BlendMode.Multiply);
  paintOnFace(canvas, params, size, () =>
    canvas.drawPath(createHarpPath(params, buildHarpGeometry(params)), paint),
  );
}

function Topic({ entryId }: { entryId: string }): ReactNode {
  const entry = findAtlasEntry(entryId);
  if (!entry) return null;
  const questions = questionContent.records.filter(
    (question) => question.entry.category === entry.category,
  );

  return (
    <View accessible style={styles.topic}>
      <AtlasThumbnail entry={entry} size={THUMBNAIL_SIZE} />
      <AppText variant="headline" style={styles.topicTitle}>
        {CATEGORY_TITLES[entry.category]}
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {formatCount(questions.length, 'question')}
      </AppText>
    </View>
  );
}

/** The content of the start screen before the first attempt. */
export function TestIntroduction(): ReactNode {
  const { introductionStoneSize, isCompact } = useQuizLayout();

  return (
    <ScrollPage bounces={false}>
      <Panel style={styles.panel}>
        <StoneFace
          params={STONE_PARAMS}
          size={introductionStoneSize}
          description="A millstone with sixteen harps, one for each question. The first is marked in red."
          paintOverlay={paintHarpHighlight}
        />
      </Panel>
      <PageContent>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            Do you know your stones?
          </AppText>
          <AppText color="textMuted">
            Sixteen questions and no clock. Every answer can be found in the Atlas.
          </AppText>
        </View>
        {!isCompact && (
          <Card>
            <Columns>
              {TOPIC_ENTRY_IDS.map((entryId) => (
                <Topic key={entryId} entryId={entryId} />
              ))}
            </Columns>
          </Card>
        )}
      </PageContent>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  text: { gap: SPACING.xs, paddingTop: SPACING.xs },
  topic: { alignItems: 'center' },
  topicTitle: { marginTop: SPACING.sm },
});
