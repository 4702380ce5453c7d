import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '../../components/drawing/Thumbnail';
import { Panel } from '../../components/Panel';
import { RADII } from '../../shared/theme/layout';
import type { AtlasEntry } from './atlasEntries';
import { getIllustration } from './drawing/illustrations';
import { paintThumbnail } from './drawing/paintIllustration';

interface AtlasThumbnailProps {
  entry: AtlasEntry;
  size: number;
  /** Shows an empty tile and postpones rasterization. */
  isPending?: boolean;
}

export function AtlasThumbnail({ entry, size, isPending = false }: AtlasThumbnailProps): ReactNode {
  // Rasterization runs in an interruptible render, after the list has appeared with empty tiles.
  const isImageVisible = useDeferredValue(!isPending, false);

  return (
    <Panel style={[styles.tile, { width: size, height: size }]}>
      {isImageVisible && (
        <Thumbnail
          cacheKey={`atlas/${entry.id}`}
          size={size}
          paintCanvas={(canvas) => paintThumbnail(canvas, getIllustration(entry), size)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.control, overflow: 'hidden' },
});
