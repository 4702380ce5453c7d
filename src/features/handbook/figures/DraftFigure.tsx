import { useState, type ReactNode } from 'react';

import { DrawingLabel } from '../../../components/drawing/DrawingLabel';
import { StepSlider } from '../../../components/StepSlider';
import { SPACING } from '../../../shared/theme/layout';
import { formatLength } from '../../../shared/units';
import { useUnitSystem } from '../../../shared/useUnitSystem';
import { calculateCrossingAngleDeg } from '../../dress/geometry';
import { createDraftIllustration } from '../drawing/draft';
import { DRAFT_STEPS_IN, RADIUS_STEPS_IN } from './draftSteps';
import { FigureControls } from './FigureControls';
import { FigureDrawing } from './FigureDrawing';
import type { FigureProps } from './FigureProps';

export function DraftFigure({ description, width }: FigureProps): ReactNode {
  const unitSystem = useUnitSystem();
  const [draftIn, setDraftIn] = useState(4);
  const [radiusIn, setRadiusIn] = useState(12);
  const angleText = `${Math.round(calculateCrossingAngleDeg(draftIn, radiusIn))}°`;

  return (
    <>
      <FigureDrawing
        illustration={createDraftIllustration(draftIn, radiusIn)}
        description={`Crossing angle ${angleText}. ${description}`}
        width={width}
      >
        <DrawingLabel
          text={angleText}
          x={SPACING.lg}
          y={44}
          anchor="start"
          variant="measurement"
          color="warning"
        />
        <DrawingLabel text="Crossing angle" x={SPACING.lg} y={19} anchor="start" />
      </FigureDrawing>
      <FigureControls>
        <StepSlider
          label="Draft"
          value={draftIn}
          valueText={formatLength(draftIn, unitSystem)}
          steps={DRAFT_STEPS_IN[unitSystem]}
          isStacked
          onValueChange={setDraftIn}
        />
        <StepSlider
          label="Distance from the centre"
          value={radiusIn}
          valueText={formatLength(radiusIn, unitSystem)}
          steps={RADIUS_STEPS_IN[unitSystem]}
          isStacked
          onValueChange={setRadiusIn}
        />
      </FigureControls>
    </>
  );
}
