import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '../../shared/math';
import { DEFAULT_DESIGN_PARAMS } from '../dress/designParams';
import { StoneFace } from '../dress/StoneFace';
import { paintDimmedFace } from './drawing/paintFaceMarks';
import { calculateVialSize } from './faceLayout';
import type { Level } from './level';
import { PositionMarkers } from './PositionMarkers';
import type { Position, ProofReading } from './proofSession';
import { Vial } from './Vial';

interface LevelFaceProps {
  size: number;
  levelStore: Level['store'];
  bubbleOffset: SharedValue<Point>;
  readings: readonly ProofReading[];
  nextPosition: Position;
  onPositionPress: (position: Position) => void;
}

/** The stone while recording: the vial at its center and the eight positions on its skirt. */
export function LevelFace({
  size,
  levelStore,
  bubbleOffset,
  ...markerProps
}: LevelFaceProps): ReactNode {
  return (
    <View style={styles.face}>
      <StoneFace
        params={DEFAULT_DESIGN_PARAMS}
        size={size}
        description="The stone face, with the chalk mark N at the top and eight positions round the skirt"
        paintOverlay={paintDimmedFace}
      />
      <View style={styles.vial}>
        <Vial levelStore={levelStore} bubbleOffset={bubbleOffset} size={calculateVialSize(size)} />
      </View>
      <PositionMarkers faceSize={size} {...markerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  vial: { position: 'absolute' },
});
