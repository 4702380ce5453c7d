import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SCREEN_MARGIN, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { Divider } from './Divider';

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A cell of a virtualized list. Adjacent cells look like one ListCard inside the screen margin. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps): ReactNode {
  const colors = useColors();

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { paddingHorizontal: SPACING.lg },
});
