import type { ReactNode } from 'react';

import { Drawing } from '../../components/drawing/Drawing';
import { DrawingLabel } from '../../components/drawing/DrawingLabel';
import { findAtlasEntry } from './atlasEntries';
import { DESIGN_BOX } from './drawing/illustration';
import { getIllustration } from './drawing/illustrations';
import { paintIllustration } from './drawing/paintIllustration';

interface AtlasDrawingProps {
  entryId: string;
  /** The height is five sixths of width. Labels need a width of at least 320. */
  width: number;
  hasLabels?: boolean;
  /** Replaces the entry's text alternative, which names the subject and its parts. */
  description?: string;
}

/** The drawing of an Atlas entry. Place it on a Panel. */
export function AtlasDrawing({
  entryId,
  width,
  hasLabels = true,
  description,
}: AtlasDrawingProps): ReactNode {
  const entry = findAtlasEntry(entryId);
  if (!entry) return null;

  const illustration = getIllustration(entry);
  const labels = hasLabels ? illustration.labels : [];
  const scale = width / DESIGN_BOX.width;

  return (
    <Drawing
      description={description ?? entry.drawingDescription}
      width={width}
      height={Math.round(DESIGN_BOX.height * scale)}
      paintCanvas={(canvas) => paintIllustration(canvas, { ...illustration, labels }, width)}
    >
      {labels.map(({ text, x, y, anchor }) => (
        <DrawingLabel key={text} text={text} x={x * scale} y={y * scale} anchor={anchor} />
      ))}
    </Drawing>
  );
}
