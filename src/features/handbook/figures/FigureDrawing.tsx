import type { ReactNode } from 'react';

import { Drawing } from '../../../components/drawing/Drawing';
import { DrawingLabel } from '../../../components/drawing/DrawingLabel';
import { DESIGN_BOX, type Illustration } from '../../atlas/drawing/illustration';
import { paintIllustration } from '../../atlas/drawing/paintIllustration';

interface FigureDrawingProps {
  illustration: Illustration;
  description: string;
  width: number;
  /** Further DrawingLabel elements. */
  children?: ReactNode;
}

export function FigureDrawing({
  illustration,
  description,
  width,
  children,
}: FigureDrawingProps): ReactNode {
  const scale = width / DESIGN_BOX.width;

  return (
    <Drawing
      description={description}
      width={width}
      height={Math.floor(DESIGN_BOX.height * scale)}
      paintCanvas={(canvas) => paintIllustration(canvas, illustration, width)}
    >
      {/* Keyed by index, so that a label whose text changes during a drag is not remounted. */}
      {illustration.labels.map(({ text, x, y, anchor }, index) => (
        <DrawingLabel key={index} text={text} x={x * scale} y={y * scale} anchor={anchor} />
      ))}
      {children}
    </Drawing>
  );
}
