import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../shared/theme/layout';

/** Holds a screen's main action. Place it after the scroll view, so that it stays in view. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
