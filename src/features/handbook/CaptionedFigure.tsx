import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../shared/theme/layout';
import type { FigureBlock } from './chapters';
import { Figure } from './figures/Figure';
import { FigurePanel, useFigureWidth } from './figures/FigurePanel';
import { useVisibility, type ViewportStore } from './viewport';

interface CaptionedFigureProps {
  block: FigureBlock;
  viewportStore: ViewportStore;
  isScreenActive: boolean;
}

export function CaptionedFigure({
  block,
  viewportStore,
  isScreenActive,
}: CaptionedFigureProps): ReactNode {
  const width = useFigureWidth();
  const { isVisible, onLayout } = useVisibility(viewportStore);

  return (
    <View style={styles.figure} onLayout={onLayout}>
      <FigurePanel>
        <Figure
          figureId={block.figureId}
          description={block.description}
          width={width}
          isActive={isVisible && isScreenActive}
        />
      </FigurePanel>
      <AppText variant="footnote" color="textMuted">
        {block.caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.sm },
});
