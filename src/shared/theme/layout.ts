import { Platform, useWindowDimensions } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.xl;
export const RADII = { control: 10, card: 14, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

/** Excludes the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 54;

const LARGE_TEXT_FONT_SCALE = 1.25;

/** Returns true at system text sizes that require rows to stack and fixed layouts to scroll. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
