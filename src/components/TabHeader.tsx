import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../shared/theme/layout';
import { AppText } from './AppText';

/** Excludes the top safe area inset. */
export const TAB_HEADER_HEIGHT = 52;

interface TabHeaderProps {
  title: string;
  /** title on a Panel, largeTitle on a page. */
  variant?: 'largeTitle' | 'title';
  /** Controls, distributed after the title. */
  children?: ReactNode;
}

/** The header of a tab's first screen. It includes the top safe area inset. */
export function TabHeader({ title, variant = 'largeTitle', children }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <AppText role="heading" variant={variant} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
