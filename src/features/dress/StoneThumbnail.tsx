import type { ReactNode } from 'react';

import { Thumbnail } from '../../components/drawing/Thumbnail';
import type { DesignParams } from './designParams';
import { paintStoneFace } from './drawing/paintStoneFace';

interface StoneThumbnailProps {
  params: DesignParams;
  size: number;
}

export function StoneThumbnail({ params, size }: StoneThumbnailProps): ReactNode {
  return (
    <Thumbnail
      cacheKey={JSON.stringify(params)}
      size={size}
      paintCanvas={(canvas) => paintStoneFace(canvas, params, size)}
    />
  );
}
