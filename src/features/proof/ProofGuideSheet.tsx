import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingLabel } from '../../components/drawing/DrawingLabel';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { RADII, SPACING } from '../../shared/theme/layout';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../dress/designParams';
import { StoneFace } from '../dress/StoneFace';
import { paintChalkMark } from './drawing/paintFaceMarks';
import { paintPhone } from './drawing/paintPhone';
import { calculateFacePoint } from './faceLayout';
import { NumberedSteps } from './NumberedSteps';
import { POSITIONS } from './proofSession';

const FACE_SIZE = 220;

const STEPS = [
  'Brush the face clean and chalk a mark on the rim. That mark is N, wherever north may be.',
  'Lay the phone screen up on the skirt, on a land, with its top edge to the mark. The face is hollowed nearer the eye, so it reads wrong there.',
  'Record a reading, then work round clockwise. Slide the phone without turning it, so that it points the same way all eight times.',
];

function paintPhones(canvas: SkCanvas, _params: DesignParams, size: number): void {
  paintChalkMark(canvas, size);
  for (const position of POSITIONS) {
    paintPhone(canvas, calculateFacePoint(position, size, size * 0.37), size * 0.16);
  }
}

export function ProofGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="How to take a proof" onClose={onClose}>
      <Panel style={styles.figure}>
        <StoneFace
          params={DEFAULT_DESIGN_PARAMS}
          size={FACE_SIZE}
          description="A phone at eight places round the skirt, pointing the same way at each"
          paintOverlay={paintPhones}
        >
          <DrawingLabel text="Chalk mark, N" x={FACE_SIZE / 2} y={-13} variant="footnoteStrong" />
        </StoneFace>
      </Panel>
      <NumberedSteps steps={STEPS} />
      <Notice message="Flat is 0.3° or less, and Near is up to 1°. The stone passes if all eight readings are Flat. Tap a reading to take it again." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'center',
    paddingTop: SPACING.xxxl,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.card,
  },
});
