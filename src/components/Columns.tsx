import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsLargeText } from '../shared/theme/layout';

/** Lays out children in columns of equal width, or stacked at large text sizes. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={!isLargeText && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
