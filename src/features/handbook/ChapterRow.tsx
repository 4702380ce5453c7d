import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '../../components/drawing/Thumbnail';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { RADII } from '../../shared/theme/layout';
import { paintThumbnail } from '../atlas/drawing/paintIllustration';
import { getChapterCover } from './chapterCovers';
import { getChapterNumber, type Chapter } from './chapters';

const COVER_SIZE = 56;

function ChapterCover({ chapterId }: { chapterId: string }): ReactNode {
  // Rasterization runs in an interruptible render, after the screen has appeared.
  const isImageVisible = useDeferredValue(true, false);

  return (
    <Panel style={styles.cover}>
      {isImageVisible && (
        <Thumbnail
          cacheKey={`handbook/${chapterId}`}
          size={COVER_SIZE}
          paintCanvas={(canvas) => paintThumbnail(canvas, getChapterCover(chapterId), COVER_SIZE)}
        />
      )}
    </Panel>
  );
}

interface ChapterRowProps {
  chapter: Chapter;
  isRead?: boolean;
  onPress: (chapterId: string) => void;
}

/** A row for a ListCard. */
export function ChapterRow({ chapter, isRead = false, onPress }: ChapterRowProps): ReactNode {
  const title = `${getChapterNumber(chapter)}. ${chapter.title}`;

  return (
    <ListRow
      title={title}
      subtitle={chapter.summary}
      accessibilityLabel={`${title}. ${chapter.summary}${isRead ? '. Finished' : ''}`}
      leading={<ChapterCover chapterId={chapter.id} />}
      trailing={isRead ? <Icon name="check-circle" color="success" /> : undefined}
      onPress={() => onPress(chapter.id)}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADII.control, overflow: 'hidden' },
});
