import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../shared/theme/layout';
import { Divider } from './Divider';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface ListSheetProps<T> extends SheetFrameProps {
  items: readonly T[];
  renderRow: (item: T) => ReactElement;
}

/** A Sheet with a virtualized list of items. children scroll with the list, above it. */
export function ListSheet<T extends { id: string }>({
  items,
  renderRow,
  children,
  ...frameProps
}: ListSheetProps<T>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame {...frameProps}>
      <FlatList
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ItemSeparatorComponent={Divider}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  header: { gap: SPACING.lg, paddingVertical: SPACING.xs },
});
