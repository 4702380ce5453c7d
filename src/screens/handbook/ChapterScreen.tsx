import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { ChapterArticle } from '../../features/handbook/ChapterArticle';
import { chapterContent, findChapter, getChapterNumber } from '../../features/handbook/chapters';
import { useStores } from '../../stores';
import type { AtlasScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../ScreenHeader';
import { useIsScreenActive } from '../useIsScreenActive';
import { createDestinationRoute } from './destinationRoutes';

export function ChapterScreen({ navigation, route }: AtlasScreenProps<'Chapter'>): ReactNode {
  const { reading } = useStores();
  const markChapterOpened = useStore(reading, (state) => state.markChapterOpened);
  const markChapterRead = useStore(reading, (state) => state.markChapterRead);
  const isScreenActive = useIsScreenActive();
  const chapter = findChapter(route.params.chapterId);

  useEffect(() => {
    if (chapter) markChapterOpened(chapter.id);
  }, [chapter, markChapterOpened]);

  if (!chapter) {
    return (
      <EmptyState
        illustration={<IconDisc icon="book-open-page-variant-outline" />}
        title="This chapter could not be opened"
        message="The rest of the Handbook is still there to read."
        action={{ label: 'Show the contents', onPress: () => navigation.popTo('Handbook') }}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={`Chapter ${getChapterNumber(chapter)} of ${chapterContent.records.length}`}
      >
        <IconButton
          label="Contents"
          icon="format-list-numbered"
          onPress={() => navigation.popTo('Handbook')}
        />
      </ScreenHeader>
      {/* The key resets the scroll position and the figures when the next chapter opens. */}
      <ChapterArticle
        key={chapter.id}
        chapter={chapter}
        isScreenActive={isScreenActive}
        onEndReached={markChapterRead}
        onEntryPress={(entryId) => navigation.navigate('AtlasEntry', { entryId })}
        onChapterPress={(chapterId) => navigation.setParams({ chapterId })}
        onDestinationPress={(destination) =>
          navigation.navigate('Tabs', createDestinationRoute(destination))
        }
      />
    </>
  );
}
