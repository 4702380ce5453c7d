import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingLabel } from '../../components/drawing/DrawingLabel';
import { Panel } from '../../components/Panel';
import { SPACING } from '../../shared/theme/layout';
import { DEFAULT_DESIGN_PARAMS } from '../dress/designParams';
import { StoneFace } from '../dress/StoneFace';
import { describeMarkedFace } from './describeDiagnosis';
import type { Diagnosis } from './diagnoseProof';
import { paintDiagnosis } from './drawing/paintFaceMarks';
import { calculateFacePoint } from './faceLayout';
import { PositionMarkers } from './PositionMarkers';
import { getBearingDeg, type Position, type ProofReading } from './proofSession';
import { useFaceSize } from './useFaceSize';

/** The panel's padding, the finding and a table of four facts. */
const RESERVED_HEIGHT = 328;

/** Fits the label "Uneven" beside the rim at E or W. */
const LABEL_MARGIN = 60;

function getLabelAnchor(position: Position): 'start' | 'middle' | 'end' {
  const bearingDeg = getBearingDeg(position);
  if (bearingDeg % 180 === 0) return 'middle';
  return bearingDeg < 180 ? 'start' : 'end';
}

interface RimLabelProps {
  text: string;
  position: Position;
  faceSize: number;
}

function RimLabel({ text, position, faceSize }: RimLabelProps): ReactNode {
  const isBesideRim = position === 'E' || position === 'W';
  const point = calculateFacePoint(position, faceSize, faceSize / 2 + (isBesideRim ? 5 : 10));
  return (
    <DrawingLabel
      text={text}
      {...point}
      anchor={getLabelAnchor(position)}
      variant="footnoteStrong"
      color="accent"
    />
  );
}

interface ReportFaceProps {
  diagnosis: Diagnosis;
  readings: readonly ProofReading[];
  onPositionPress?: (position: Position) => void;
}

/** The stone with its readings, its high side and its most uneven position. */
export function ReportFace({ diagnosis, readings, onPositionPress }: ReportFaceProps): ReactNode {
  const size = useFaceSize(RESERVED_HEIGHT, LABEL_MARGIN);
  const { highSide, unevenPosition } = diagnosis;

  return (
    <Panel style={styles.panel}>
      <View>
        <StoneFace
          params={DEFAULT_DESIGN_PARAMS}
          size={size}
          description={describeMarkedFace(diagnosis)}
          paintOverlay={(canvas, params) => paintDiagnosis(canvas, params, size, diagnosis)}
        >
          {highSide !== null && highSide !== unevenPosition && (
            <RimLabel text="High" position={highSide} faceSize={size} />
          )}
          {unevenPosition !== null && (
            <RimLabel text="Uneven" position={unevenPosition} faceSize={size} />
          )}
        </StoneFace>
        <PositionMarkers faceSize={size} readings={readings} onPositionPress={onPositionPress} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.xxl },
});
