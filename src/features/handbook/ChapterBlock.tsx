import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../shared/theme/layout';
import { AtlasExcerpt } from './AtlasExcerpt';
import { CaptionedFigure } from './CaptionedFigure';
import type { StructuredBlock } from './chapters';
import { SayingCard } from './SayingCard';
import type { ViewportStore } from './viewport';

interface ChapterBlockProps {
  block: StructuredBlock;
  viewportStore: ViewportStore;
  isScreenActive: boolean;
  onEntryPress: (entryId: string) => void;
}

export function ChapterBlock({
  block,
  viewportStore,
  isScreenActive,
  onEntryPress,
}: ChapterBlockProps): ReactElement {
  switch (block.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="title" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'figure':
      return (
        <CaptionedFigure
          block={block}
          viewportStore={viewportStore}
          isScreenActive={isScreenActive}
        />
      );
    case 'atlas':
      return <AtlasExcerpt entryIds={block.entryIds} onEntryPress={onEntryPress} />;
    case 'warning':
      return <Notice tone="warning" title={block.title} message={block.text} />;
    case 'saying':
      return <SayingCard saying={block} />;
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.sm },
});
