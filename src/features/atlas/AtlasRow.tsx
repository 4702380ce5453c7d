import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import type { AtlasEntry } from './atlasEntries';
import { AtlasThumbnail } from './AtlasThumbnail';

const THUMBNAIL_SIZE = 56;

interface AtlasRowProps {
  entry: AtlasEntry;
  isThumbnailPending?: boolean;
  onPress: (entryId: string) => void;
}

/** A row for a ListCard. */
export function AtlasRow({ entry, isThumbnailPending, onPress }: AtlasRowProps): ReactNode {
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.summary}
      leading={
        <AtlasThumbnail entry={entry} size={THUMBNAIL_SIZE} isPending={isThumbnailPending} />
      }
      onPress={() => onPress(entry.id)}
    />
  );
}
