import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import type { AtlasEntry } from './atlasEntries';
import { AtlasThumbnail } from './AtlasThumbnail';

const THUMBNAIL_SIZE = 56;

interface AtlasRowProps {
  entry: AtlasEntry;
  onPress: (entryId: string) => void;
}

/** A row for a ListCard. */
export function AtlasRow({ entry, onPress }: AtlasRowProps): ReactNode {
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.summary}
      leading={<AtlasThumbnail entry={entry} size={THUMBNAIL_SIZE} />}
      onPress={() => onPress(entry.id)}
    />
  );
}
