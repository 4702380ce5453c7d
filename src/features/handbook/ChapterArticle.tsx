import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PageContent } from '../../components/PageContent';
import { ScrollPage } from '../../components/ScrollPage';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { ReadingText } from '../glossary/ReadingText';
import { ChapterBlock } from './ChapterBlock';
import { ChapterEnding, type ChapterEndingProps } from './ChapterEnding';
import { createViewportStore, useVisibility } from './viewport';

const SCROLL_THROTTLE_MS = 100;

interface ChapterArticleProps extends ChapterEndingProps {
  isScreenActive: boolean;
  onEntryPress: (entryId: string) => void;
  /** Called when the end of the text scrolls into view. */
  onEndReached: (chapterId: string) => void;
}

export function ChapterArticle({
  chapter,
  isScreenActive,
  onEntryPress,
  onEndReached,
  onDestinationPress,
  onChapterPress,
}: ChapterArticleProps): ReactNode {
  const [viewportStore] = useState(createViewportStore);
  const { isVisible: isEndingVisible, onLayout: onEndingLayout } = useVisibility(viewportStore);

  useEffect(() => {
    if (isEndingVisible) onEndReached(chapter.id);
  }, [isEndingVisible, onEndReached, chapter.id]);

  // The title is a block, so that the parent of each figure starts at the top of the scroll content.
  const blocks = [
    <AppText key="title" role="heading" variant="largeTitle" style={styles.title}>
      {chapter.title}
    </AppText>,
    ...chapter.blocks.map((block, index) =>
      typeof block === 'string' ? (
        block
      ) : (
        <ChapterBlock
          key={index}
          block={block}
          viewportStore={viewportStore}
          isScreenActive={isScreenActive}
          onEntryPress={onEntryPress}
        />
      ),
    ),
  ];

  return (
    <ScrollPage
      testID="Chapter scroll view"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onLayout={({ nativeEvent }) => viewportStore.setState({ height: nativeEvent.layout.height })}
      onScroll={({ nativeEvent }) =>
        viewportStore.setState({ scrollY: nativeEvent.contentOffset.y })
      }
    >
      <View style={styles.text}>
        <ReadingText blocks={blocks} />
      </View>
      <View testID="Chapter ending" onLayout={onEndingLayout}>
        <PageContent>
          <ChapterEnding
            chapter={chapter}
            onDestinationPress={onDestinationPress}
            onChapterPress={onChapterPress}
          />
        </PageContent>
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  title: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});
