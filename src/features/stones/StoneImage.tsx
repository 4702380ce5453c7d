import type { ReactNode } from 'react';

import { Thumbnail } from '../../components/drawing/Thumbnail';
import { IconDisc } from '../../components/IconDisc';
import { DEFAULT_DESIGN_PARAMS, type DesignParams, type StoneType } from '../dress/designParams';
import { paintStoneBody } from '../dress/drawing/paintStoneBody';
import { StoneThumbnail } from '../dress/StoneThumbnail';

interface StoneImageProps {
  params: DesignParams | null;
  stoneType?: StoneType;
  size: number;
}

/** A thumbnail of params, or else of an uncut stone of stoneType, or else an icon. */
export function StoneImage({ params, stoneType, size }: StoneImageProps): ReactNode {
  if (params !== null) return <StoneThumbnail params={params} size={size} />;
  if (stoneType === undefined) return <IconDisc icon="pickaxe" size={size} />;

  return (
    <Thumbnail
      cacheKey={`uncut ${stoneType}`}
      size={size}
      paintCanvas={(canvas) =>
        paintStoneBody(canvas, { ...DEFAULT_DESIGN_PARAMS, stoneType }, size)
      }
    />
  );
}
