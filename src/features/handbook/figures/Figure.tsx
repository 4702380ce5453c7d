import type { ReactElement } from 'react';

import type { FigureBlock } from '../chapters';
import { createCraneIllustration } from '../drawing/crane';
import { CUTAWAY } from '../drawing/cutaway';
import { getDressingIllustration } from '../drawing/dressingStages';
import { FLAT_AND_LEVEL } from '../drawing/flatAndLevel';
import { GRINDSTONE } from '../drawing/grindstone';
import { createShearIllustration } from '../drawing/shear';
import { createWearIllustration } from '../drawing/wear';
import { DirectionFigure } from './DirectionFigure';
import { DraftFigure } from './DraftFigure';
import { FacePartsFigure } from './FacePartsFigure';
import { FigureDrawing } from './FigureDrawing';
import type { FigureProps } from './FigureProps';
import { SequenceFigure } from './SequenceFigure';
import { CRANE_SEQUENCE, DRESSING_SEQUENCE, SHEAR_SEQUENCE, WEAR_SEQUENCE } from './sequences';
import { StaffFigure } from './StaffFigure';
import { TurningPairFigure } from './TurningPairFigure';

/** Each figure holds its own state, so that a drag step renders nothing else in the chapter. */
export function Figure({
  figureId,
  ...props
}: FigureProps & Pick<FigureBlock, 'figureId'>): ReactElement {
  switch (figureId) {
    case 'cutaway':
      return <FigureDrawing {...props} illustration={CUTAWAY} />;
    case 'shear':
      return (
        <SequenceFigure
          {...props}
          sequence={SHEAR_SEQUENCE}
          getIllustration={createShearIllustration}
        />
      );
    case 'turning-pair':
      return <TurningPairFigure {...props} />;
    case 'face-parts':
      return <FacePartsFigure {...props} />;
    case 'draft':
      return <DraftFigure {...props} />;
    case 'direction':
      return <DirectionFigure {...props} />;
    case 'wear':
      return (
        <SequenceFigure
          {...props}
          sequence={WEAR_SEQUENCE}
          getIllustration={createWearIllustration}
        />
      );
    case 'staff-sweep':
      return <StaffFigure {...props} />;
    case 'flat-and-level':
      return <FigureDrawing {...props} illustration={FLAT_AND_LEVEL} />;
    case 'crane':
      return (
        <SequenceFigure
          {...props}
          sequence={CRANE_SEQUENCE}
          getIllustration={createCraneIllustration}
        />
      );
    case 'dressing-stages':
      return (
        <SequenceFigure
          {...props}
          sequence={DRESSING_SEQUENCE}
          getIllustration={getDressingIllustration}
        />
      );
    case 'grindstone':
      return <FigureDrawing {...props} illustration={GRINDSTONE} />;
  }
}
