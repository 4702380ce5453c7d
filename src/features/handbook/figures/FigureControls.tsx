import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../shared/theme/layout';

/** The padded area under a figure's drawing. */
export function FigureControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
