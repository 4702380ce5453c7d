import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Drawing } from '../../components/drawing/Drawing';
import { Thumbnail } from '../../components/drawing/Thumbnail';
import { Panel } from '../../components/Panel';
import { RADII, SPACING } from '../../shared/theme/layout';
import { AtlasDrawing } from '../atlas/AtlasDrawing';
import { AtlasThumbnail } from '../atlas/AtlasThumbnail';
import { DESIGN_BOX } from '../atlas/drawing/illustration';
import { paintMarkedStone } from './drawing/paintMarkedStone';
import type { Question } from './questions';

interface QuestionDrawingProps {
  question: Question;
  height: number;
}

export function QuestionDrawing({ question, height }: QuestionDrawingProps): ReactNode {
  const { atlasId, drawingDescription, markedFurrowIndex } = question;
  const stoneSize = height - 2 * SPACING.sm;

  return (
    <Panel style={[styles.panel, { height, borderRadius: RADII.card }]}>
      {markedFurrowIndex === undefined ? (
        <AtlasDrawing
          entryId={atlasId}
          width={Math.floor((height * DESIGN_BOX.width) / DESIGN_BOX.height)}
          hasLabels={false}
          description={drawingDescription}
        />
      ) : (
        <Drawing
          description={drawingDescription}
          width={stoneSize}
          height={stoneSize}
          paintCanvas={(canvas) => paintMarkedStone(canvas, markedFurrowIndex, stoneSize)}
        />
      )}
    </Panel>
  );
}

interface QuestionThumbnailProps {
  question: Question;
  size: number;
}

export function QuestionThumbnail({ question, size }: QuestionThumbnailProps): ReactNode {
  const { entry, markedFurrowIndex } = question;
  if (markedFurrowIndex === undefined) return <AtlasThumbnail entry={entry} size={size} />;

  const stoneSize = size - 2 * SPACING.xs;
  return (
    <Panel style={[styles.panel, { width: size, height: size, borderRadius: RADII.control }]}>
      <Thumbnail
        cacheKey={`markedStone/${markedFurrowIndex}`}
        size={stoneSize}
        paintCanvas={(canvas) => paintMarkedStone(canvas, markedFurrowIndex, stoneSize)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
});
