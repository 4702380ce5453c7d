import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../shared/theme/layout';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** A modal bottom sheet, visible while mounted. It scrolls and stays above the keyboard. */
export function Sheet({ children, ...frameProps }: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
