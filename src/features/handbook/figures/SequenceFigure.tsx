import { useState, type ReactNode } from 'react';

import { StepSlider } from '../../../components/StepSlider';
import { createIndexes } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { FigureControls } from './FigureControls';
import { FigureDrawing } from './FigureDrawing';
import type { FigureProps } from './FigureProps';
import type { Sequence } from './sequences';

interface SequenceFigureProps extends FigureProps {
  sequence: Sequence;
  /** progress is from 0 to 1. */
  getIllustration: (progress: number) => Illustration;
}

export function SequenceFigure({
  sequence,
  getIllustration,
  description,
  width,
}: SequenceFigureProps): ReactNode {
  const { label, lastStep, stages } = sequence;
  const [step, setStep] = useState(0);
  const stage = stages.findLast(({ firstStep }) => firstStep <= step) ?? stages[0];

  return (
    <>
      <FigureDrawing
        illustration={getIllustration(step / lastStep)}
        description={description}
        width={width}
      />
      <FigureControls>
        <StepSlider
          label={label}
          value={step}
          valueText={stage.name}
          steps={createIndexes(lastStep + 1)}
          accessibilitySteps={stages.map(({ firstStep }) => firstStep)}
          isStacked
          onValueChange={setStep}
        />
      </FigureControls>
    </>
  );
}
