import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import type { RotationDirection } from '../../dress/designParams';
import { ROTATION_LABELS } from '../../dress/designText';
import { createDirectionIllustration } from '../drawing/direction';
import { FigureControls } from './FigureControls';
import { FigureDrawing } from './FigureDrawing';
import type { FigureProps } from './FigureProps';

const DIRECTION_OPTIONS: SegmentOption<RotationDirection>[] = [
  { value: 'counterclockwise', label: ROTATION_LABELS.counterclockwise },
  { value: 'clockwise', label: ROTATION_LABELS.clockwise },
];

export function DirectionFigure({ description, width }: FigureProps): ReactNode {
  const [direction, setDirection] = useState<RotationDirection>('clockwise');
  const side = direction === 'clockwise' ? 'right' : 'left';

  return (
    <>
      <FigureDrawing
        illustration={createDirectionIllustration(direction)}
        description={description}
        width={width}
      />
      <FigureControls>
        <SegmentedControl
          label="The runner turns"
          options={DIRECTION_OPTIONS}
          value={direction}
          onValueChange={setDirection}
        />
        <AppText align="center">{`The master passes ${side} of the centre.`}</AppText>
      </FigureControls>
    </>
  );
}
