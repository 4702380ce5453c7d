import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../shared/theme/layout';

/** Applies the screen margin and the gap between sections. Place it inside a scroll view. */
export function PageContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
