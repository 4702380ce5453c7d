import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../shared/theme/layout';
import { SearchField } from './SearchField';

/** A SearchField with the screen margin, for a fixed position above a scrolling list. */
export function SearchBar(props: ComponentProps<typeof SearchField>): ReactNode {
  return (
    <View style={styles.bar}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
